import { sql } from 'kysely'

/** The accounts of a sale's buyers, once the sale is visible to them. To select beside `sales`. */
export const clientsOfSale = sql<string[]>`array(
  select client_contacts.user_id::text from sale_buyers join client_contacts using (contact_id)
  where sale_buyers.sale_id = sales.id and sales.approved_on is not null
)`
