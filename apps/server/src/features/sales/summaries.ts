import { type ContactName, contactName } from '@crm/domain/contacts/names'
import type { SaleSummary } from '@crm/domain/sales/contract'
import { stepDueOn } from '@crm/domain/sales/steps'
import { endOfDay } from '@crm/domain/wall-clock'
import { type InferResult, sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'

/** The sales in scope, each with all that its summary needs. */
export function saleSummaries(reader: Reader, sales = visibleSales(reader)) {
  return sales
    .innerJoin('units', 'units.id', 'sales.unitId')
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .innerJoin('users as owner', 'owner.id', 'sales.userId')
    .selectAll('sales')
    .select(['units.lot', 'projects.name as projectName', 'projects.deliveryQuarter'])
    .select(['owner.name as userName', namesOfBuyers.as('buyers')])
}

export function presentSummary(
  { actor }: Reader,
  sale: InferResult<ReturnType<typeof saleSummaries>>[number],
): SaleSummary {
  const dueOn = stepDueOn(sale, actor.org.delays)
  return {
    id: sale.id,
    unitId: sale.unitId,
    lot: sale.lot,
    projectId: sale.projectId,
    projectName: sale.projectName,
    buyerContactIds: sale.buyers.map((buyer) => buyer.id),
    buyers: sale.buyers.map((buyer) => ({ ...buyer, name: contactName(buyer) })),
    userId: sale.userId,
    userName: sale.userName,
    price: sale.price,
    discount: sale.discount,
    netPrice: sale.price - sale.discount,
    financing: sale.financing,
    loanAmount: sale.loanAmount,
    deposit: sale.deposit,
    step: sale.step,
    stepOn: sale.stepOn,
    stepDueOn: dueOn,
    stepDueAt: dueOn && endOfDay(dueOn, actor.org.timeZone).toISOString(),
    needsCorrection: sale.correctionNote !== null,
    createdAt: sale.createdAt.toISOString(),
  }
}

/** To select beside `sales`. */
export const namesOfBuyers = sql<(ContactName & { id: string })[]>`(
  select json_agg(json_build_object(
    'id', contacts.id, 'firstName', first_name, 'lastName', last_name, 'companyName', company_name
  ) order by position)
  from sale_buyers join contacts on contacts.id = sale_buyers.contact_id where sale_buyers.sale_id = sales.id
)`
