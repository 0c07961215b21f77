import { sql } from 'kysely'

/** To select beside `outbox`: the mail's invitation no longer works, its request is no longer open, or its call is void. */
export const mailIsOutdated = (now: Date) => sql<boolean>`case
  when outbox.kind in ('userInvitation', 'buyerInvitation') then not exists (
    select from invitations where code = substring(outbox.path from 'code=(.*)') and expires_at > ${now}
  )
  when outbox.kind in ('fileRequested', 'fileRefused') then not exists (
    select from documents where documents.id = outbox.document_id and documents.status = 'requested'
  )
  when outbox.kind = 'fundCall' then exists (select from documents where documents.id = outbox.document_id and superseded)
  else false
end`
