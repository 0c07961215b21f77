import { notFound } from '@crm/domain/errors'
import type { Reader, Tx } from '../../access/actor.ts'
import { enteredByBuyer } from '../../access/sale-people.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { unlessAnonymized } from '../contacts/unless-anonymized.ts'
import type { SaleFacts } from '../documents/facts.ts'
import { hideDocumentsFromBuyers } from '../documents/hide-from-buyers.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { hideMessagesFromBuyers } from '../messages/hide-from-buyers.ts'
import type { SaleRecord } from './sale-record.ts'

/**
 * The contacts, in the order given. Inside a transaction they can then be neither deleted nor edited. A
 * partner may keep a buyer whom the team added to the sale, though that contact is not theirs.
 */
export async function loadBuyers(
  reader: Reader,
  ids: string[],
  sale?: SaleRecord,
): Promise<SaleFacts['buyers']> {
  const visible = visibleContacts(reader).select('contacts.id').where(isAnyOf('contacts.id', ids))
  const contacts = await reader.db
    .selectFrom('contacts')
    .selectAll()
    .select(enteredByBuyer(reader))
    .where(isAnyOf('id', ids))
    .where((eb) => eb.or([eb('id', 'in', visible), isAnyOf('id', sale?.buyerContactIds ?? [])]))
    .orderBy('id')
    .forShare()
    .execute()
  return ids
    .map((id) => contacts.find((contact) => contact.id === id) ?? notFound())
    .map((buyer) => (sale?.buyerContactIds.includes(buyer.id) ? buyer : unlessAnonymized(buyer)))
    .map((buyer) => ({ ...buyer, ...buyer.entered }))
}

/** What passed with a buyer who has left the sale is not for whoever takes their place. Gives those who left. */
export async function partWithBuyers(
  tx: Tx,
  sale: SaleRecord,
  remaining: { id: string }[],
): Promise<string[]> {
  const leavers = sale.buyerContactIds.filter((id) => !remaining.some((buyer) => buyer.id === id))
  if (leavers.length === 0) return leavers
  await tellReaders(tx, { saleId: sale.id, audience: 'buyer' })
  await hideDocumentsFromBuyers(tx, sale.id)
  await hideMessagesFromBuyers(tx, sale.id)
  return leavers
}
