import type * as routes from '@crm/domain/contacts/contract'
import { normalizePhone } from '@crm/domain/contacts/phone'
import { searchKeys } from '@crm/domain/contacts/search'
import type { Body, Output } from '@crm/domain/route'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { SUMMARY, summarize } from './queries.ts'

type Answer = Output<typeof routes.findDuplicates>

export async function findDuplicates(
  reader: Reader,
  typed: Body<typeof routes.findDuplicates>,
): Promise<Answer> {
  const { firstName = '', lastName = '', exceptId } = typed
  const companyName = typed.companyName || null
  const email = typed.email?.toLowerCase() || null
  const phone = normalizePhone(typed.phone ?? '')
  // A surname alone is shared by too many people to be a sign.
  const name =
    companyName || (firstName && lastName) ? searchKeys({ firstName, lastName, companyName }).sortName : null
  const same = sql<
    Answer['contacts'][number]['same']
  >`case when email = ${email} then 'email' when phone = ${phone} then 'phone' else 'name' end`
  const found = visibleContacts(reader)
    .select(SUMMARY)
    .select(same.as('same'))
    .where(({ or, eb }) => or([eb('email', '=', email), eb('phone', '=', phone), eb('sortName', '=', name)]))
    .orderBy(sql`(${same}) = 'name'`)
    .orderBy('id')
    .limit(5)
  const rows = await (exceptId ? found.where('id', '<>', exceptId) : found).execute()
  return { contacts: rows.map(summarize) }
}
