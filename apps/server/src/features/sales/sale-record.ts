import { authorize, notFound, refuse } from '@crm/domain/errors'
import type { SaleRecords } from '@crm/domain/follow-up/records'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import type { Row } from '../../platform/database/tables.ts'

export interface SaleRecord extends Row<'sales'> {
  /** The main lot comes first. */
  lines: Pick<Row<'saleLines'>, 'unitId' | 'price' | 'vatRate'>[]
  buyerContactIds: string[]
  buyers: SaleRecords['buyers']
}

/** A sale as it is stored, for the verbs that change it. */
export async function getSaleRecord(reader: Reader, id: string): Promise<SaleRecord> {
  const sale = await visibleSales(reader)
    .selectAll('sales')
    .select([lines.as('lines'), standingOfBuyers.as('buyers')])
    .where('sales.id', '=', id)
    .executeTakeFirst()
  return sale ? { ...sale, buyerContactIds: sale.buyers.map((buyer) => buyer.id) } : notFound()
}

/** The pending sale that a request corrects. */
export async function getSaleToCorrect(reader: Reader, id: string): Promise<SaleRecord> {
  const sale = await getSaleRecord(reader, id)
  if (sale.step !== 'submitted') refuse({ code: 'step_not_allowed' })
  authorize(actionsOnSale(reader.actor, sale).includes('correct'))
  return sale
}

const lines = sql<SaleRecord['lines']>`(
  select json_agg(json_build_object('unitId', unit_id, 'price', price, 'vatRate', vat_rate) order by position)
  from sale_lines where sale_id = sales.id
)`

/** To select beside `sales`. */
export const standingOfBuyers = sql<SaleRecords['buyers']>`(
  select json_agg(json_build_object(
    'id', contacts.id,
    'isCompany', company_name is not null,
    'withdrawalEndsOn', (
      select ends_on from withdrawal_notices where sale_id = sales.id and contact_id = contacts.id and not superseded
    )
  ) order by position)
  from sale_buyers join contacts on contacts.id = contact_id where sale_id = sales.id
)`
