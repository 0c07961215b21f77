import * as routes from '@crm/domain/registrations/contract'
import type { Context } from '../../access/actor.ts'
import { countAttempt } from '../../http/attempts.ts'
import { read, write } from '../../http/endpoint.ts'
import { checkRegistration, findRegistrations, getRegistration, partnersHolding } from './queries.ts'
import { registerClient } from './register-client.ts'

export const registrationEndpoints = [
  read(routes.listRegistrations, (context, { query }) => findRegistrations(context, query)),
  read(routes.checkRegistration, async (context, { body }) => {
    await countCheck(context)
    return checkRegistration(context, body)
  }),
  read(routes.getRegistrationWarning, (context, { params, query }) =>
    partnersHolding(context, { contactId: params.id, projectId: query.projectId }),
  ),
  write(routes.registerClient, {
    prepare: countCheck,
    change: (tx, { body }) => registerClient(tx, body),
    present: getRegistration,
  }),
]

/** Each answer says whether a rival holds someone, so a partner must not be able to run a list through it. */
function countCheck(context: Context): Promise<void> {
  return countAttempt(context, [{ key: `registrations of ${context.actor.id}`, max: 120, minutes: 60 }])
}
