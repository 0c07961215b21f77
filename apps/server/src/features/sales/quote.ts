import { contactName } from '@crm/domain/contacts/names'
import type { Named } from '@crm/domain/fields'
import type { Quote, SaleLine } from '@crm/domain/sales/contract'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { annexTypes } from '@crm/domain/stock/units'
import type { Reader } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { unitStatus } from '../../access/statuses.ts'
import type { Row } from '../../platform/database/tables.ts'
import { projectMissingLegalDetails } from '../stock/legal-details.ts'
import { convertedOptionContactId, offeredDeedDay } from './draft.ts'
import { isOurs, loadLots, type Lot, priceLots } from './lots.ts'
import { getSaleRecord, getSaleToCorrect, type SaleRecord } from './sale-record.ts'

export async function getQuote(reader: Reader, unitId: string, saleId?: string): Promise<Quote> {
  const corrected = saleId ? await getSaleToRework(reader, saleId) : undefined
  const { unit, lots } = await loadLots(reader, { unitId, annexUnitIds: [] }, corrected)
  const { projectId } = unit
  const contactId = lots[0]?.option?.contactId ?? (await convertedOptionContactId(reader, corrected))
  const annexes = await freeAnnexes(reader, unit, corrected)
  const project = await reader.db
    .selectFrom('projects')
    .select(['name', 'deliveryQuarter'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()

  return {
    projectId,
    projectName: project.name,
    deliveryQuarter: project.deliveryQuarter,
    lines: lots.map(presentLine),
    // An annex that the user optioned for another client is not on offer to this one.
    freeAnnexes: annexes.filter(({ option }) => !option || option.contactId === contactId).map(presentLine),
    optionContact: contactId ? await nameContact(reader, contactId) : null,
    plannedDeedOn: await offeredDeedDay(reader, projectId, corrected),
    missingLegalDetails: await projectMissingLegalDetails(reader, projectId),
  }
}

async function getSaleToRework(reader: Reader, id: string): Promise<SaleRecord> {
  const sale = await getSaleRecord(reader, id)
  return actionsOnSale(reader.actor, sale).includes('change') ? sale : getSaleToCorrect(reader, id)
}

async function freeAnnexes(reader: Reader, unit: Row<'units'>, corrected?: SaleRecord): Promise<Lot[]> {
  const annexes = await visibleUnits(reader)
    .selectAll()
    .select(unitStatus(reader.now).as('status'))
    .where('projectId', '=', unit.projectId)
    .where('type', 'in', annexTypes)
    .where('homeId', 'is', null)
    .where('id', '<>', unit.id)
    .orderBy('lotSort')
    .execute()
  const available = new Set(annexes.filter(({ status }) => status === 'available').map(({ id }) => id))
  const lots = await priceLots(reader, annexes, corrected)
  return lots.filter((lot) => available.has(lot.id) || isOurs(lot, corrected))
}

async function nameContact({ db }: Reader, id: string): Promise<Named> {
  const contact = await db
    .selectFrom('contacts')
    .select(['firstName', 'lastName', 'companyName'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  return { id, name: contactName(contact) }
}

export function presentLine({ id, lot, type, surfaceM2, homeId, price, vatRate }: Lot): SaleLine {
  return { unitId: id, lot, type, surfaceM2, homeId, price, vatRate }
}
