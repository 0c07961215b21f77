import type { Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { unlessAnonymized } from './unless-anonymized.ts'

/** Keeps a contact from being deleted or anonymized before a new row refers to it. */
export async function holdContact(tx: Tx, id: string) {
  return unlessAnonymized(
    await visibleContacts(tx)
      .select(['ownerId', 'email', 'phone', 'anonymizedOn'])
      .where('id', '=', id)
      .forKeyShare()
      .executeTakeFirst(),
  )
}
