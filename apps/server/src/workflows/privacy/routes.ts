import { addToDay } from '@crm/domain/calendar'
import { PROSPECT_YEARS } from '@crm/domain/privacy/consent'
import * as routes from '@crm/domain/privacy/contract'
import { endOfDay } from '@crm/domain/wall-clock'
import { sql, type SqlBool } from 'kysely'
import { type Reader, today } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { contactOrder, isBuyer, ownerOfContact, summarize, SUMMARY } from '../../features/contacts/queries.ts'
import { read, write } from '../../http/endpoint.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { anonymize } from './anonymize.ts'
import { personalData } from './personal-data.ts'
import { retentionOf } from './retention.ts'

export const privacyEndpoints = [
  read(routes.exportPersonalData, (context, { params }) => personalData(context, params.id)),
  read(routes.previewErasure, async (context, { params }) => {
    await ownerOfContact(context, params.id)
    return retentionOf(context, params.id)
  }),
  write(routes.anonymizeContact, {
    change: (tx, { params }) => anonymize(tx, params.id),
    present: retentionOf,
  }),
  read(routes.listContactsToErase, (context, { query }) => {
    const found = visibleContacts(context).select(SUMMARY).where(isDueForErasure(context))
    return paginate(context, found, query, {
      ...contactOrder({ sort: 'createdAt', order: 'asc' }),
      scattered: true,
      present: summarize,
    })
  }),
]

/** Silence is counted from the person's own last sign. A note that the team writes is none. */
function isDueForErasure(reader: Reader) {
  const since = endOfDay(addToDay(today(reader), { years: -PROSPECT_YEARS }), reader.actor.org.timeZone)
  return sql<SqlBool>`(kept_until < ${today(reader)} or (created_at < ${since} and not ${isBuyer}
    and not exists (select from contact_notes where contact_id = contacts.id and kind <> 'note' and at > ${since})
    and not exists (select from consents where contact_id = contacts.id and given_on > ${since})
    and not exists (select from options where contact_id = contacts.id and expires_at > ${since})))`
}
