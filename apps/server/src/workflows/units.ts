import { contactName } from '@crm/domain/contacts/names'
import { actionsOnUnit } from '@crm/domain/stock/policy'
import * as routes from '@crm/domain/stock/unit-contract'
import type { Reader } from '../access/actor.ts'
import { visibleSales } from '../access/scopes.ts'
import { findOption } from '../features/options/queries.ts'
import { createUnit } from '../features/stock/create-unit.ts'
import { editUnit } from '../features/stock/edit-unit.ts'
import { setPlan } from '../features/stock/plans.ts'
import { getUnitRecord } from '../features/stock/unit-queries.ts'
import { read, write } from '../http/endpoint.ts'
import { storeOpenable } from '../platform/files.ts'

/** The routes that answer with a whole unit, which shows its option or sale and so sits above both. */
export const unitEndpoints = [
  read(routes.getUnit, (context, { params }) => getUnit(context, params.id)),
  write(routes.createUnit, {
    change: (tx, { params, body }) => createUnit(tx, params.id, body),
    present: getUnit,
  }),
  write(routes.editUnit, {
    change: (tx, { params, body }) => editUnit(tx, params.id, body),
    present: getUnit,
  }),
  write(routes.setPlan, {
    prepare: (context, { file }) => storeOpenable(context, context.actor.orgId, file),
    change: (tx, { params }, file) => setPlan(tx, params.id, file),
    present: getUnit,
  }),
]

async function getUnit(reader: Reader, id: string): Promise<routes.Unit> {
  const { optionId, saleId, hasWaitingList, ...record } = await getUnitRecord(reader, id)
  const option = optionId ? await findOption(reader, optionId) : undefined
  const unit = {
    ...record,
    option: option?.status === 'active' ? option : null,
    sale: saleId ? await saleInView(reader, saleId) : null,
  }
  return { ...unit, actions: actionsOnUnit(reader.actor, { ...unit, hasWaitingList }) }
}

async function saleInView(reader: Reader, id: string): Promise<routes.Unit['sale']> {
  const buyers = await visibleSales(reader)
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .select(['step', 'contacts.id', 'firstName', 'lastName', 'companyName'])
    .where('sales.id', '=', id)
    .orderBy('position')
    .execute()
  const step = buyers[0]?.step
  return step
    ? { id, step, buyers: buyers.map((buyer) => ({ id: buyer.id, name: contactName(buyer) })) }
    : null
}
