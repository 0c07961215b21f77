import { authorize, notFound } from '@crm/domain/errors'
import type { Row } from '../../platform/database/tables.ts'

/** The contact that a write has found. An anonymized one only holds its sales together, and takes nothing new. */
export function unlessAnonymized<Found extends Pick<Row<'contacts'>, 'anonymizedOn'>>(
  found: Found | undefined,
): Found {
  const contact = found ?? notFound()
  authorize(contact.anonymizedOn === null)
  return contact
}
