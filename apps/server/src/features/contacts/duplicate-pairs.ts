import { type DuplicatePair, PAIRS_AT_ONCE } from '@crm/domain/contacts/merge-contract'
import { refuseField } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { announceContactChange } from './announce-change.ts'
import { isBuyer, partnerOfContact, summarize, SUMMARY } from './queries.ts'
import { unlessAnonymized } from './unless-anonymized.ts'

const KEYS = { email: 'email', phone: 'phone', name: 'sortName' } as const

export async function findDuplicatePairs(reader: Reader) {
  const found = new Map<string, { ids: string[]; same: DuplicatePair['same'] }>()
  for (const same of ['email', 'phone', 'name'] as const) {
    if (found.size > PAIRS_AT_ONCE) break
    for (const ids of await pairsSharing(reader, KEYS[same]))
      if (!found.has(ids.join())) found.set(ids.join(), { ids, same })
  }
  const shown = [...found.values()].slice(0, PAIRS_AT_ONCE)
  const contacts = await visibleContacts(reader)
    .select([...SUMMARY, isBuyer.as('isBuyer')])
    .where(
      isAnyOf(
        'id',
        shown.flatMap(({ ids }) => ids),
      ),
    )
    .orderBy('isBuyer', 'desc')
    .orderBy('id')
    .execute()
  const pairs = shown.flatMap(({ ids, same }): DuplicatePair[] => {
    const [kept, other] = contacts.filter(({ id }) => ids.includes(id)).map(summarize)
    return kept && other ? [{ contacts: [kept, other], same }] : []
  })
  return { pairs, more: found.size > PAIRS_AT_ONCE }
}

/** Two different first names behind one address are a couple, and a surname alone is shared by too many. */
async function pairsSharing(
  { db, actor }: Reader,
  column: (typeof KEYS)[keyof typeof KEYS],
): Promise<string[][]> {
  const key = sql.ref(column)
  const twin = sql`(select id, first_name, company_name, sort_name, ${partnerOfContact} as partner_id
    from contacts where org_id = ${actor.orgId} and ${key} = shared.key and anonymized_on is null)`
  const alike =
    column === 'sortName'
      ? sql`a.first_name <> '' or a.company_name is not null`
      : sql`'' in (a.first_name, b.first_name) or a.sort_name = b.sort_name or a.first_name % b.first_name`
  const { rows } = await sql<{ ids: string[] }>`
    select json_build_array(a.id, b.id) as ids
    from (select ${key} as key from contacts where org_id = ${actor.orgId} group by 1 having count(*) > 1 order by 1) as shared,
      lateral ${twin} as a, lateral ${twin} as b
    where a.id < b.id and a.partner_id is not distinct from b.partner_id and (${alike})
      and not exists (select from distinct_contacts where contact_id = a.id and other_id = b.id)
    limit ${sql.lit(PAIRS_AT_ONCE + 1)}`.execute(db)
  return rows.map(({ ids }) => ids)
}

export async function keepContactsApart(tx: Tx, firstId: string, secondId: string): Promise<void> {
  await lockPair(tx, firstId, secondId)
  const [contactId, otherId] = firstId < secondId ? [firstId, secondId] : [secondId, firstId]
  await tx.db
    .insertInto('distinctContacts')
    .values({ orgId: tx.actor.orgId, contactId, otherId })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  announceContactChange(tx, tx.actor.id)
}

export async function lockPair(tx: Tx, firstId: string, secondId: string) {
  if (firstId === secondId) refuseField('contactId', 'repeated')
  const pair = visibleContacts(tx).where('id', 'in', [firstId, secondId]).orderBy('id')
  await pair.select('id').forUpdate().execute()
  // Read after the lock, so that a sale made while waiting for it is seen.
  const contacts = await pair
    .selectAll()
    .select([isBuyer.as('isBuyer'), partnerOfContact.as('partnerId')])
    .execute()
  const withId = (id: string) => unlessAnonymized(contacts.find((contact) => contact.id === id))
  return [withId(firstId), withId(secondId)] as const
}
