import type { Contact, ContactSummary, listContacts, Note } from '@crm/domain/contacts/contract'
import { contactName } from '@crm/domain/contacts/names'
import { actionsOnContact } from '@crm/domain/contacts/policy'
import { contactSearchWords } from '@crm/domain/contacts/search'
import { notFound } from '@crm/domain/errors'
import { SNAPSHOT_LIMITS } from '@crm/domain/offline/contract'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts, visibleNotes } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { hasEveryWord, isAnyOf } from '../../platform/database/sql.ts'

/** Any sale names the contact, or once did. */
export const isBuyer = sql<boolean>`exists (select from sale_revision_buyers where contact_id = contacts.id)`

export function findContacts(reader: Reader, query: Query<typeof listContacts>) {
  let found = summaries(reader)
  if (query.owner === 'mine') found = found.where('ownerId', '=', reader.actor.id)
  if (query.q) found = found.where(hasEveryWord(sql.ref('searchText'), contactSearchWords(query.q)))
  return paginate(reader, found, query, {
    by: [query.sort === 'name' ? 'sortName' : 'createdAt', 'id'],
    order: query.order,
    present: summarize,
  })
}

export async function getContact(reader: Reader, id: string): Promise<Contact> {
  const [contact] = await withNotes(reader, await details(reader).where('id', '=', id).execute())
  return contact ?? notFound()
}

export async function ownContactsSnapshot(reader: Reader) {
  const { contacts: limit, notesPerContact } = SNAPSHOT_LIMITS
  const rows = await details(reader)
    .where('ownerId', '=', reader.actor.id)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  return {
    contacts: await withNotes(reader, rows.slice(0, limit), notesPerContact),
    truncated: rows.length > limit,
  }
}

function details(reader: Reader) {
  return summaries(reader)
    .select(['siren', 'signatory', 'address', 'city', 'birthDate', 'birthPlace', 'maritalStatus'])
    .select(['language', 'source', 'version', isBuyer.as('buys')])
}

async function withNotes(
  reader: Reader,
  rows: InferResult<ReturnType<typeof details>>,
  maxNotes?: number,
): Promise<Contact[]> {
  const written = await notes(reader)
    .select('contactId')
    .where(
      isAnyOf(
        'contactId',
        rows.map(({ id }) => id),
      ),
    )
    .orderBy('at', 'desc')
    .orderBy('contactNotes.id', 'desc')
    .execute()
  const notesOf = Map.groupBy(written, ({ contactId }) => contactId)
  return rows.map(({ buys, ...contact }) => ({
    ...contact,
    ...summarize(contact),
    notes: (notesOf.get(contact.id) ?? []).slice(0, maxNotes).map(presentNote),
    actions: actionsOnContact(reader.actor, { ...contact, isBuyer: buys }),
  }))
}

export async function getNote(reader: Reader, id: string): Promise<Note> {
  return presentNote((await notes(reader).where('contactNotes.id', '=', id).executeTakeFirst()) ?? notFound())
}

export function summaries(reader: Reader) {
  return visibleContacts(reader)
    .select(['id', 'orgId', 'ownerId', 'firstName', 'lastName', 'companyName', 'email', 'phone'])
    .select(['postcode', 'budget', 'createdAt'])
    .select(sql<string>`(select name from users where id = contacts.owner_id)`.as('ownerName'))
}

export function summarize(row: InferResult<ReturnType<typeof summaries>>[number]): ContactSummary {
  return { ...row, name: contactName(row), createdAt: row.createdAt.toISOString() }
}

function notes(reader: Reader) {
  return visibleNotes(reader)
    .innerJoin('users', 'users.id', 'contactNotes.authorId')
    .select(['contactNotes.id', 'text', 'at', 'users.name as authorName'])
}

function presentNote({ id, text, authorName, at }: InferResult<ReturnType<typeof notes>>[number]): Note {
  return { id, text, authorName, at: at.toISOString() }
}
