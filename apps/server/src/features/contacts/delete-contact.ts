import { notFound, refuse } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { optionStatus } from '../../access/statuses.ts'
import { announceContactChange } from './announce-change.ts'
import { isBuyer } from './queries.ts'

export async function deleteContact(tx: Tx, id: string): Promise<void> {
  const contact = visibleContacts(tx).where('id', '=', id)
  const { ownerId } = (await contact.select('ownerId').forUpdate().executeTakeFirst()) ?? notFound()

  // Asked after the lock, so that an option or a sale made while waiting for it is seen.
  const holdsOption = sql<boolean>`exists (
    select from options where contact_id = contacts.id and ${optionStatus(tx.now)} = 'active'
  )`
  const links = await contact.select([isBuyer.as('sale'), holdsOption.as('option')]).executeTakeFirstOrThrow()
  if (links.sale) refuse({ code: 'contact_linked_to_sale' })
  if (links.option) refuse({ code: 'contact_linked_to_option' })
  await tx.db.deleteFrom('contacts').where('id', '=', id).execute()
  announceContactChange(tx, ownerId)
}
