import type { Contact, ContactSummary, listContacts, Note } from '@crm/domain/contacts/contract'
import { contactName } from '@crm/domain/contacts/names'
import { actionsOnContact } from '@crm/domain/contacts/policy'
import { notFound } from '@crm/domain/errors'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts, visibleNotes } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { contactMatches } from './search.ts'

/** Any sale names the contact, or once did. */
export const isBuyer = sql<boolean>`exists (select from sale_revision_buyers where contact_id = contacts.id)`

export function findContacts(reader: Reader, query: Query<typeof listContacts>) {
  let found = summaries(reader)
  if (query.owner === 'mine') found = found.where('ownerId', '=', reader.actor.id)
  if (query.q) found = found.where(contactMatches(query.q))
  return paginate(reader, found, query, {
    by: [query.sort === 'name' ? 'sortName' : 'createdAt', 'id'],
    order: query.order,
    present: summarize,
  })
}

export async function getContact(reader: Reader, id: string): Promise<Contact> {
  const row = await summaries(reader)
    .select(['siren', 'signatory', 'address', 'city', 'birthDate', 'birthPlace', 'maritalStatus'])
    .select(['language', 'source', 'version', isBuyer.as('buys')])
    .where('id', '=', id)
    .executeTakeFirst()
  const { buys, ...contact } = row ?? notFound()
  const written = await notes(reader)
    .where('contactId', '=', id)
    .orderBy('at', 'desc')
    .orderBy('contactNotes.id', 'desc')
    .execute()
  return {
    ...contact,
    ...summarize(contact),
    notes: written.map(presentNote),
    actions: actionsOnContact(reader.actor, { ...contact, isBuyer: buys }),
  }
}

export async function getNote(reader: Reader, id: string): Promise<Note> {
  return presentNote((await notes(reader).where('contactNotes.id', '=', id).executeTakeFirst()) ?? notFound())
}

function summaries(reader: Reader) {
  return visibleContacts(reader)
    .select(['id', 'orgId', 'ownerId', 'firstName', 'lastName', 'companyName', 'email', 'phone'])
    .select(['postcode', 'budget', 'createdAt'])
    .select(sql<string>`(select name from users where id = contacts.owner_id)`.as('ownerName'))
}

function summarize(row: InferResult<ReturnType<typeof summaries>>[number]): ContactSummary {
  return { ...row, name: contactName(row), createdAt: row.createdAt.toISOString() }
}

function notes(reader: Reader) {
  return visibleNotes(reader)
    .innerJoin('users', 'users.id', 'contactNotes.authorId')
    .select(['contactNotes.id', 'text', 'at', 'users.name as authorName'])
}

function presentNote(note: InferResult<ReturnType<typeof notes>>[number]): Note {
  return { ...note, at: note.at.toISOString() }
}
