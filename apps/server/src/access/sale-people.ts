import type { Audience } from '@crm/domain/documents/contract'
import { notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Reader } from './actor.ts'
import { visibleSales } from './scopes.ts'

/** The accounts of a sale's buyers, once the sale is visible to them. To select beside `sales`. */
export const clientsOfSale = sql<string[]>`array(
  select client_contacts.user_id::text from sale_buyers join client_contacts using (contact_id)
  where sale_buyers.sale_id = sales.id and sales.approved_on is not null
)`

export async function checkSaleIsVisible(reader: Reader, id: string): Promise<void> {
  if (!(await visibleSales(reader).select('id').where('id', '=', id).executeTakeFirst())) notFound()
}

/** A row's audience, less the buyers. */
export const withoutBuyers = sql<Audience>`case audience when 'all' then 'partner' when 'buyer' then 'team' else audience end`
