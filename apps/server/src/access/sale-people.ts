import type { Audience } from '@crm/domain/documents/contract'
import { notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Row } from '../platform/database/tables.ts'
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

/** What a buyer has entered about themselves, to select beside `contacts` and lay over its row. */
export function enteredByBuyer({ actor }: Reader) {
  const details =
    actor.role === 'partner'
      ? sql`null::jsonb`
      : sql`(select details from buyer_details where contact_id = contacts.id)`
  return details.$castTo<Row<'buyerDetails'>['details'] | null>().as('entered')
}

/** A client acts for their own contacts, and for co-buyers with no account. To select beside `contacts`. */
export function clientActsFor({ actor }: Reader) {
  if (actor.role !== 'client') return sql<boolean>`false`
  return sql<boolean>`not exists (select from client_contacts where contact_id = contacts.id and user_id <> ${actor.id})`
}
