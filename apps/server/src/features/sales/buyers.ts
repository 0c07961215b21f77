import { notFound } from '@crm/domain/errors'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { SaleRecord } from './sale-record.ts'

/**
 * The contacts, in the order given. Inside a transaction they can then be neither deleted nor edited. A
 * partner may keep a buyer whom the team added to the sale, though that contact is not theirs.
 */
export async function loadBuyers(
  reader: Reader,
  ids: string[],
  sale?: SaleRecord,
): Promise<Row<'contacts'>[]> {
  const visible = visibleContacts(reader).select('contacts.id').where(isAnyOf('contacts.id', ids))
  const contacts = await reader.db
    .selectFrom('contacts')
    .selectAll()
    .where(isAnyOf('id', ids))
    .where((eb) => eb.or([eb('id', 'in', visible), isAnyOf('id', sale?.buyerContactIds ?? [])]))
    .orderBy('id')
    .forShare()
    .execute()
  return ids.map((id) => contacts.find((contact) => contact.id === id) ?? notFound())
}
