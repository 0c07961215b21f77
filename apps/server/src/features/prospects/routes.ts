import * as routes from '@crm/domain/prospects/contract'
import { read, write } from '../../http/endpoint.ts'
import { findFittingContacts, findFittingUnits } from './matches.ts'
import { editProspect, getProspect } from './prospect.ts'
import { timelineOfContact } from './timeline.ts'

export const prospectEndpoints = [
  read(routes.getProspect, (context, { params }) => getProspect(context, params.id)),
  write(routes.editProspect, {
    change: (tx, { params, body }) => editProspect(tx, params.id, body),
    present: getProspect,
  }),
  read(routes.getTimeline, async (context, { params }) => ({
    entries: await timelineOfContact(context, params.id),
  })),
  read(routes.listFittingUnits, (context, { params, query }) => findFittingUnits(context, params.id, query)),
  read(routes.listFittingContacts, (context, { params, query }) =>
    findFittingContacts(context, params.id, query),
  ),
]
