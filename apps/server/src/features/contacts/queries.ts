import type { Contact, ContactSort, ContactSummary, listContacts, Note } from '@crm/domain/contacts/contract'
import { contactName } from '@crm/domain/contacts/names'
import { actionsOnContact } from '@crm/domain/contacts/policy'
import { contactSearchWords } from '@crm/domain/contacts/search'
import { notFound } from '@crm/domain/errors'
import { SNAPSHOT_LIMITS } from '@crm/domain/offline/contract'
import type { Query, SortOrder } from '@crm/domain/route'
import { type InferResult, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { enteredByBuyer } from '../../access/sale-people.ts'
import { visibleContacts, visibleNotes } from '../../access/scopes.ts'
import { type Order, paginate } from '../../platform/database/paginate.ts'
import { hasEveryWord, isoTime } from '../../platform/database/sql.ts'
import { isAtStage } from './stage.ts'

/** Any sale names the contact, or once did. */
export const isBuyer = sql<boolean>`exists (select from sale_revision_buyers where contact_id = contacts.id)`

type Filters = Pick<Query<typeof listContacts>, 'owner' | 'q' | 'stage'>

export function findContacts(reader: Reader, query: Query<typeof listContacts>) {
  return paginate(reader, filteredContacts(reader, query).select(SUMMARY), query, {
    ...contactOrder(query),
    scattered: Boolean(query.q ?? query.stage) && !hasOneOwner(reader, query),
    countUpTo: query.stage && 1000,
    present: summarize,
  })
}

export function contactOrder({ sort, order }: { sort: ContactSort; order: SortOrder }): Order {
  return { by: [sort === 'name' ? 'sortName' : 'contacts.createdAt', 'id'], order }
}

export function filteredContacts(reader: Reader, filters: Filters) {
  const { owner, q, stage } = filters
  // One user's contacts are read faster than the index of everyone's, which an expression cannot use.
  const text = hasOneOwner(reader, filters) ? sql`search_text || ''` : sql.ref('searchText')
  let found = visibleContacts(reader)
  if (owner === 'mine') found = found.where('ownerId', '=', reader.actor.id)
  if (stage) found = found.where(isAtStage(reader, stage))
  return q ? found.where(hasEveryWord(text, contactSearchWords(q))) : found
}

function hasOneOwner({ actor }: Reader, { owner }: Filters): boolean {
  return owner === 'mine' || actor.role === 'partner'
}

export async function getContact(reader: Reader, id: string): Promise<Contact> {
  return present(reader, (await details(reader).where('id', '=', id).executeTakeFirst()) ?? notFound())
}

export async function ownContactsSnapshot(reader: Reader) {
  const { contacts: limit, notesPerContact } = SNAPSHOT_LIMITS
  const rows = await details(reader, notesPerContact)
    .where('ownerId', '=', reader.actor.id)
    .orderBy('contacts.createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(limit + 1))
    .execute()
  return { contacts: rows.slice(0, limit).map((row) => present(reader, row)), truncated: rows.length > limit }
}

export async function getNote(reader: Reader, id: string): Promise<Note> {
  return (await notes(reader).where('id', '=', id).executeTakeFirst())?.note ?? notFound()
}

export const SUMMARY = [
  ...(['id', 'orgId', 'ownerId', 'firstName', 'lastName', 'companyName', 'email', 'phone'] as const),
  ...(['postcode', 'budget'] as const),
  isoTime('contacts.createdAt').as('createdAt'),
  sql<string>`(select name from users where id = contacts.owner_id)`.as('ownerName'),
]

export function summarize<Row extends Omit<ContactSummary, 'name'>>(row: Row) {
  return Object.assign(row, { name: contactName(row) })
}

function details(reader: Reader, maxNotes: number | null = null) {
  const written = notes(reader)
    .where(sql<SqlBool>`contact_id = contacts.id`)
    .modifyEnd(sql`order by at desc, id desc limit ${sql.lit(maxNotes)}`)
  return visibleContacts(reader)
    .select(SUMMARY)
    .select(['siren', 'signatory', 'address', 'city', 'birthDate', 'birthPlace', 'maritalStatus'])
    .select(['anonymizedOn', 'keptUntil'])
    .select(['language', 'source', 'version', isBuyer.as('isBuyer'), enteredByBuyer(reader)])
    .select(sql<Note[]>`to_json(array${written})`.as('notes'))
}

function present({ actor }: Reader, row: InferResult<ReturnType<typeof details>>[number]): Contact {
  return Object.assign<Omit<Contact, 'actions'>, Pick<Contact, 'actions'>, object>(
    summarize(row),
    { actions: actionsOnContact(actor, row) },
    { ...row.entered, entered: undefined, isBuyer: undefined },
  )
}

function notes(reader: Reader) {
  return visibleNotes(reader).select(NOTE)
}

const NOTE = sql<Note>`json_build_object(
  'id', id, 'kind', kind, 'text', text, 'at', ${isoTime('at')}, 'authorName', (select name from users where id = author_id)
)`.as('note')

/** The partner who owns a contact, or null for one of the team's. */
export const partnerOfContact = sql<
  string | null
>`(select id from users where id = contacts.owner_id and role = 'partner')`

/** Refuses a contact that the reader cannot see. */
export async function ownerOfContact(reader: Reader, id: string): Promise<string> {
  return (
    (await visibleContacts(reader).select('ownerId').where('id', '=', id).executeTakeFirst())?.ownerId ??
    notFound()
  )
}
