import * as routes from '@crm/domain/registrations/contract'
import { read, write } from '../../http/endpoint.ts'
import { checkRegistration, findRegistrations, getRegistration, partnersHolding } from './queries.ts'
import { registerClient } from './register-client.ts'

export const registrationEndpoints = [
  read(routes.listRegistrations, (context, { query }) => findRegistrations(context, query)),
  read(routes.checkRegistration, (context, { body }) => checkRegistration(context, body)),
  read(routes.getRegistrationWarning, (context, { params, query }) =>
    partnersHolding(context, { contactId: params.id, projectId: query.projectId }),
  ),
  write(routes.registerClient, {
    change: (tx, { body }) => registerClient(tx, body),
    present: getRegistration,
  }),
]
