import { authorize, notFound, refuse } from '@crm/domain/errors'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import type { Row } from '../../platform/database/tables.ts'

export interface SaleRecord extends Row<'sales'> {
  /** The main lot comes first. */
  lines: Pick<Row<'saleLines'>, 'unitId' | 'price' | 'vatRate'>[]
  buyerContactIds: string[]
}

/** A sale as it is stored, for the verbs that change it. */
export async function getSaleRecord(reader: Reader, id: string): Promise<SaleRecord> {
  const sale = await visibleSales(reader)
    .selectAll('sales')
    .select([lines.as('lines'), buyerContactIds.as('buyerContactIds')])
    .where('sales.id', '=', id)
    .executeTakeFirst()
  return sale ?? notFound()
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

const buyerContactIds = sql<string[]>`array(
  select contact_id::text from sale_buyers where sale_id = sales.id order by position
)`
