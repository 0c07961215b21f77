import * as routes from '@crm/domain/contacts/merge-contract'
import { contactName } from '@crm/domain/contacts/names'
import { formatPhone } from '@crm/domain/contacts/phone'
import { authorize, refuse } from '@crm/domain/errors'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import { sql } from 'kysely'
import type { Tx } from '../access/actor.ts'
import { visibleSales } from '../access/scopes.ts'
import { audit, changesOf } from '../features/audit/record.ts'
import { findDuplicatePairs, keepContactsApart, lockPair } from '../features/contacts/duplicate-pairs.ts'
import { leaveBuyerEmail } from '../features/contacts/edit-contact.ts'
import { getContact } from '../features/contacts/queries.ts'
import {
  addNotes,
  type ContactValues,
  filledValues,
  saveContactEdits,
  valuesOfContact,
} from '../features/contacts/save-contacts.ts'
import { words } from '../features/documents/words.ts'
import { read, write } from '../http/endpoint.ts'

export const mergeEndpoints = [
  read(routes.listDuplicatePairs, findDuplicatePairs),
  write(routes.keepContactsApart, {
    change: (tx, { params, body }) => keepContactsApart(tx, params.id, body.contactId),
  }),
  write(routes.mergeContacts, {
    change: (tx, { params, body }) => mergeContacts(tx, params.id, body.contactId),
    present: getContact,
  }),
]

/** Every table whose rows follow a contact into a merge. A test compares this with the database's foreign keys. */
export const HISTORY_OF_A_CONTACT = [
  'buyerDetails',
  'callBacks',
  'clientContacts',
  'consents',
  'contactNotes',
  'discountRequests',
  'documents',
  'emailChanges',
  'files',
  'options',
  'outbox',
  'prospects',
  'registrations',
  'saleBuyers',
  'saleRevisionBuyers',
  'signers',
  'waitingEntries',
  'wishedProjects',
  'withdrawalNotices',
] as const

/** Where a contact has one row at most for each value of a column, the kept contact's stays. */
const ONE_ROW_FOR_EACH = Object.entries({
  buyerDetails: 'orgId',
  clientContacts: 'orgId',
  prospects: 'orgId',
  callBacks: 'userId',
  waitingEntries: 'unitId',
  wishedProjects: 'projectId',
})

async function mergeContacts(tx: Tx, keptId: string, goneId: string): Promise<string> {
  const { db } = tx
  const [kept, gone] = await lockPair(tx, keptId, goneId)
  if (kept.partnerId !== gone.partnerId) refuse({ code: 'contacts_not_mergeable', reason: 'owners' })
  await refuseIfBothAreNeeded(tx, [keptId, goneId])

  // A person does not become a company, or the reverse, by filling a blank.
  const sameKind = Boolean(kept.companyName) === Boolean(gone.companyName)
  const after = {
    ...valuesOfContact(gone),
    ...(!sameKind && { companyName: null }),
    ...filledValues(kept),
  }
  for (const buyer of [kept, gone])
    if (buyer.isBuyer && buyer.email !== after.email) await leaveBuyerEmail(tx, buyer, after.email)

  await keepTheBestOfBoth(tx, keptId, goneId)
  for (const [table, key] of ONE_ROW_FOR_EACH) {
    await sql`delete from ${sql.table(table)} where contact_id = ${goneId}
      and ${sql.ref(key)} in (select ${sql.ref(key)} from ${sql.table(table)} where contact_id = ${keptId})`.execute(
      db,
    )
  }
  for (const table of HISTORY_OF_A_CONTACT)
    await db.updateTable(table).set({ contactId: keptId }).where('contactId', '=', goneId).execute()
  for (const table of ['notifications', 'auditEntries'] as const)
    await db
      .updateTable(table)
      .set({ targetId: keptId })
      .where('orgId', '=', kept.orgId)
      .where('targetId', '=', goneId)
      .execute()
  await db.deleteFrom('contacts').where('id', '=', goneId).execute()

  await saveContactEdits(tx, [{ before: kept, after }])
  await addNotes(tx, [{ contactId: keptId, text: whatWasLeft(gone, after, tx.actor.org.language) }])
  await audit(tx, 'contactsMerged', keptId)
  return keptId
}

/** The better place in a queue, the sooner call-back, and every wished type and detail that a buyer entered. */
async function keepTheBestOfBoth({ db }: Tx, keptId: string, goneId: string): Promise<void> {
  const pair = sql`kept.contact_id = ${keptId} and gone.contact_id = ${goneId}`
  const statements = [
    sql`delete from waiting_entries as kept using waiting_entries as gone
      where ${pair} and gone.unit_id = kept.unit_id and gone.position < kept.position`,
    sql`delete from call_backs as kept using call_backs as gone
      where ${pair} and gone.user_id = kept.user_id and gone.due_on < kept.due_on`,
    sql`update prospects as kept set types = array(select distinct unnest(kept.types || gone.types) order by 1)
      from prospects as gone where ${pair}`,
    sql`update buyer_details as kept set details = gone.details || kept.details from buyer_details as gone where ${pair}`,
  ]
  for (const statement of statements) await statement.execute(db)
}

async function refuseIfBothAreNeeded(tx: Tx, ids: string[]): Promise<void> {
  const purchases = await tx.db
    .selectFrom('saleRevisionBuyers')
    .innerJoin('saleRevisions', 'saleRevisions.id', 'revisionId')
    .distinct()
    .select((row) => [
      'saleId',
      'contactId',
      row('saleId', 'in', visibleSales(tx).select('sales.id')).as('visible'),
    ])
    .where('contactId', 'in', ids)
    .execute()
  // A merge can give one contact's account the other's purchases.
  authorize(purchases.every(({ visible }) => visible))
  if (new Set(purchases.map(({ saleId }) => saleId)).size < purchases.length)
    refuse({ code: 'contacts_not_mergeable', reason: 'sameSale' })
  const accounts = await tx.db
    .selectFrom('clientContacts')
    .select('userId')
    .distinct()
    .where('contactId', 'in', ids)
    .execute()
  if (accounts.length > 1) refuse({ code: 'contacts_not_mergeable', reason: 'twoAccounts' })
}

/** The values that the kept contact had no room for, so that a merge loses nothing. */
function whatWasLeft(gone: ContactValues, after: ContactValues, language: Language): string {
  const { firstName: _first, lastName: _last, companyName: _company, ...changes } = changesOf(gone, after)
  const shown: Record<string, unknown> = {
    ...gone,
    phone: gone.phone && formatPhone(gone.phone),
    budget: gone.budget && formats[language].money(gone.budget),
    birthDate: gone.birthDate && formats[language].longDay(gone.birthDate),
    maritalStatus: gone.maritalStatus && words[language].marital[gone.maritalStatus],
  }
  const left = Object.keys(changes).map((field) => shown[field])
  return `${{ en: 'Merged with', fr: 'Fusionné avec' }[language]} ${[contactName(gone), ...left].filter(Boolean).join(' · ')}`
}
