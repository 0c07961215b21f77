import { contactFields } from '@crm/domain/contacts/contract'
import { searchKeys } from '@crm/domain/contacts/search'
import type { NoteKind } from '@crm/domain/prospects/stages'
import type { Tx } from '../../access/actor.ts'
import { insertMany, updateMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { announceContactChange } from './announce-change.ts'

/** What a user sets on a contact. */
export type ContactValues = Pick<Row<'contacts'>, keyof typeof contactFields.shape>

export type ContactRecord = ContactValues & { id: string }

export const BLANK_CONTACT = {
  ...Object.fromEntries(Object.keys(contactFields.shape).map((field) => [field, null])),
  firstName: '',
  lastName: '',
} as ContactValues

/** Stores new contacts of the actor's that have passed the rules. */
export async function addContacts(tx: Tx, contacts: ContactRecord[]): Promise<void> {
  const owned = { orgId: tx.actor.orgId, ownerId: tx.actor.id, createdAt: tx.now }
  await insertMany(
    tx.db,
    'contacts',
    contacts.map((contact) => Object.assign(searchKeys(contact), contact, owned)),
  )
  announceContactChange(tx, tx.actor.id)
}

/** Stores new values of locked contacts, all of one side: the team's, or one partner's. */
export async function saveContactEdits(tx: Tx, edits: { before: Row<'contacts'>; after: ContactValues }[]) {
  const rows = edits.map(({ before: { id, version }, after }) => ({
    ...after,
    ...searchKeys(after),
    id,
    version: version + 1,
  }))
  await updateMany(tx.db, 'contacts', rows)
  if (edits[0]) announceContactChange(tx, edits[0].before.ownerId)
}

export async function addNotes(
  tx: Tx,
  notes: { contactId: string; text: string; kind?: NoteKind }[],
): Promise<void> {
  const signed = { orgId: tx.actor.orgId, authorId: tx.actor.id, at: tx.now }
  await insertMany(
    tx.db,
    'contactNotes',
    notes.map((note) => ({ ...note, ...signed, id: newId() })),
  )
}

export function valuesOfContact(contact: ContactValues): ContactValues {
  return Object.fromEntries(
    Object.entries(contact).filter(([field]) => field in BLANK_CONTACT),
  ) as ContactValues
}

export function filledValues(contact: ContactValues): Partial<ContactValues> {
  return Object.fromEntries(
    Object.entries(valuesOfContact(contact)).filter(([, value]) => value !== null && value !== ''),
  )
}
