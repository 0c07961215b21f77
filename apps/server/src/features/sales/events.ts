import type { Role } from '@crm/domain/accounts/roles'
import type { SaleEvent } from '@crm/domain/sales/contract'
import type { Reader } from '../../access/actor.ts'

/** The whole history of a sale that the caller has loaded within scope, oldest first. */
export async function saleEvents({ db }: Reader, saleId: string): Promise<SaleEvent[]> {
  const events = await db
    .selectFrom('saleEvents')
    .innerJoin('users', 'users.id', 'saleEvents.byUserId')
    .select(['saleEvents.id', 'saleId', 'fromStep', 'toStep', 'byUserId', 'users.name as byName'])
    .select(['happenedOn as on', 'at', 'reason', 'note'])
    .where('saleId', '=', saleId)
    .orderBy('position')
    .execute()
  return events.map((event) => ({ ...event, at: event.at.toISOString() }))
}

const withoutNote = (event: SaleEvent): SaleEvent => ({ ...event, note: null })
const isForTheSeller = ({ fromStep, toStep }: SaleEvent) => fromStep === 'submitted' && toStep !== 'approved'
const isApproval = ({ fromStep, toStep }: SaleEvent) => fromStep === 'submitted' && toStep === 'approved'

/** What each role reads of a history. Notes are the team's, except those that explain a send-back or a rejection. */
export const eventsShownTo: Record<Role, (events: SaleEvent[]) => SaleEvent[]> = {
  admin: (events) => events,
  staff: (events) => events,
  partner: (events) => events.map((event) => (isForTheSeller(event) ? event : withoutNote(event))),
  client: (events) => events.slice(events.findLastIndex(isApproval)).map(withoutNote),
}
