import { contactName } from '@crm/domain/contacts/names'
import type { Actor } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { Recipient } from './send-mail.ts'

type Org = Pick<Actor['org'], 'language'>

export function toUser(
  { id, orgId, name, email, language }: Pick<Row<'users'>, 'id' | 'orgId' | 'name' | 'email' | 'language'>,
  org: Org,
): Recipient {
  return { orgId, name, email, language: language ?? org.language, about: { userId: id } }
}

/** Undefined for a contact who has only a phone. */
export function toContact(contact: Row<'contacts'>, org: Org, documentId?: string): Recipient | undefined {
  const { id: contactId, orgId, email, language } = contact
  if (email === null) return undefined
  return {
    orgId,
    name: contactName(contact),
    email,
    language: language ?? org.language,
    about: { contactId, documentId },
  }
}
