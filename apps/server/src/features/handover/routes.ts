import * as routes from '@crm/domain/handover/contract'
import * as snagRoutes from '@crm/domain/handover/snag-contract'
import { read, write } from '../../http/endpoint.ts'
import { getHandover, handoverEvent } from './queries.ts'
import { prepareReport, recordHandover } from './record-handover.ts'
import { bookSlot, findSlots, offerSlots, removeSlot } from './slots.ts'
import { editSnag, findSnags, getSnag, reportSnag } from './snags.ts'

export const handoverEndpoints = [
  read(routes.listSlots, (context, { params, query }) => findSlots(context, params.id, query)),
  write(routes.offerSlots, { change: (tx, { params, body }) => offerSlots(tx, params.id, body) }),
  write(routes.removeSlot, { change: (tx, { params }) => removeSlot(tx, params.id) }),
  read(routes.getHandover, (context, { params }) => getHandover(context, params.id)),
  write(routes.bookSlot, {
    change: (tx, { params, body }) => bookSlot(tx, params.id, body.slotId),
    present: getHandover,
  }),
  read(routes.getHandoverEvent, (context, { params }) => handoverEvent(context, params.id)),
  write(routes.recordHandover, {
    prepare: (context, { params, body }) => prepareReport(context, params.id, body),
    change: (tx, { params, body }, report) => recordHandover(tx, params.id, body, report),
    present: getHandover,
  }),
  read(snagRoutes.listSnags, (context, { query }) => findSnags(context, query)),
  write(snagRoutes.reportSnag, {
    change: (tx, { params, body }) => reportSnag(tx, params.id, body),
    present: getSnag,
  }),
  write(snagRoutes.editSnag, {
    change: (tx, { params, body }) => editSnag(tx, params.id, body),
    present: getSnag,
  }),
]
