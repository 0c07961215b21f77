import * as routes from '@crm/domain/options/contract'
import * as waitingRoutes from '@crm/domain/options/waiting-contract'
import { read, write } from '../../http/endpoint.ts'
import { extendOption } from './extend-option.ts'
import { handOverOption } from './hand-over-option.ts'
import { placeOption } from './place-option.ts'
import { findOptions, getOption, getQuota } from './queries.ts'
import { releaseOption } from './release-option.ts'
import { findWaitingEntries, getWaitingEntry, joinWaitingList, leaveWaitingList } from './waiting-list.ts'

export const optionEndpoints = [
  read(routes.listOptions, (context, { query }) => findOptions(context, query)),
  read(routes.getOption, (context, { params }) => getOption(context, params.id)),
  read(waitingRoutes.listWaitingEntries, (context, { query }) => findWaitingEntries(context, query)),
  write(waitingRoutes.joinWaitingList, {
    change: (tx, { params, body }) => joinWaitingList(tx, params.id, body.contactId),
    present: getWaitingEntry,
  }),
  write(waitingRoutes.leaveWaitingList, { change: (tx, { params }) => leaveWaitingList(tx, params.id) }),
  read(routes.getQuota, getQuota),
  write(routes.placeOption, { change: (tx, { body }) => placeOption(tx, body), present: getOption }),
  write(routes.releaseOption, {
    change: (tx, { params }) => releaseOption(tx, params.id),
    present: getOption,
  }),
  write(routes.extendOption, {
    change: (tx, { params, body }) => extendOption(tx, params.id, body.days),
    present: getOption,
  }),
  write(routes.handOverOption, {
    change: (tx, { params, body }) => handOverOption(tx, params.id, body.userId),
    present: getOption,
  }),
]
