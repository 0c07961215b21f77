import { type Expression, sql } from 'kysely'

// Each is to select beside its own table. A later mail to the same person clears the flag.
const latestFailed = (about: Expression<unknown>) => sql<boolean>`exists (
  select from (
    select distinct on (contact_id) status from outbox where ${about} order by contact_id, id desc
  ) as latest where status = 'failed'
)`

export const mailToUserFailed = latestFailed(sql`user_id = users.id`)
export const invitationOfBuyerFailed = latestFailed(
  sql`contact_id = contacts.id and kind = 'buyerInvitation'`,
)
export const mailOfDocumentFailed = latestFailed(sql`document_id = documents.id`)
