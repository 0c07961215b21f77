import { refuse, refuseField } from '@crm/domain/errors'
import { loanConditionFrom } from '@crm/domain/follow-up/check-records'
import { sum } from '@crm/domain/money'
import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/change-contract'
import { atVatRate, changedTerms, checkChangedDeposit } from '@crm/domain/sales/changed-terms'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { visibleUnits } from '../../access/scopes.ts'
import { checkVersion, isAnyOf, nextVersion } from '../../platform/database/sql.ts'
import { audit, changesOf } from '../audit/record.ts'
import { requestPapers } from '../documents/request-papers.ts'
import { convertOptions } from '../options/convert-options.ts'
import { setHolder } from '../stock/holder.ts'
import { loadBuyers, partWithBuyers } from './buyers.ts'
import { inviteBuyers, voidBuyerInvitations } from './invite-buyers.ts'
import { lockSale } from './lock-sale.ts'
import { type Lot, loadLots } from './lots.ts'
import { notifySale } from './notify-sale.ts'
import { presentLine } from './quote.ts'
import { recordLotChanges, recordRevision } from './record-draft.ts'
import { getSaleRecord, type SaleRecord } from './sale-record.ts'

type Change = Body<typeof routes.changeSale>

/** Changes an approved sale in place. A swap is thus no cancellation, and keeps the buyers, deposit and papers. */
export async function changeSale(tx: Tx, id: string, change: Change): Promise<string> {
  const wanted = visibleUnits(tx)
    .select('id')
    .where(isAnyOf('id', [change.unitId ?? [], change.annexUnitIds ?? []].flat()))
  const { sale, heldUnits } = await lockSale(
    tx,
    id,
    (await wanted.execute()).map((unit) => unit.id),
  )
  const { lots, buyers, terms } = await planChange(tx, sale, change)
  const takesLoan = terms.financing === 'loan' && sale.financing === 'cash' && sale.signedOn

  await tx.db
    .updateTable('sales')
    .set({ ...terms, unitId: change.unitId, version: nextVersion })
    .$if(Boolean(takesLoan), (update) =>
      update.set({ loanConditionUntil: loanConditionFrom(today(tx), tx.actor.org), loanRefusedOn: null }),
    )
    .where('id', '=', id)
    .execute()
  const leavers = await partWithBuyers(tx, sale, buyers)
  await recordRevision(tx, id, { lots, facts: { buyers, terms } })
  await convertOptions(
    tx,
    lots.flatMap((lot) => lot.option ?? []),
  )
  await setHolder(
    tx,
    lots.map((lot) => lot.id),
    { hold: 'reserved', saleId: id },
  )
  await recordLotChanges(tx, sale, heldUnits, lots)

  await voidBuyerInvitations(tx, leavers)
  const newcomers = buyers.filter((buyer) => !sale.buyerContactIds.includes(buyer.id))
  await inviteBuyers(
    tx,
    newcomers.map((buyer) => buyer.id),
  )
  if (newcomers.length + leavers.length > 0 || terms.financing !== sale.financing)
    await requestPapers(tx, { ...sale, ...terms }, buyers)
  const lotsOf = (units: { lot: string }[]) => units.map(({ lot }) => lot).sort()
  await audit(
    tx,
    'saleChanged',
    sale.unitId,
    changesOf({ ...sale, units: lotsOf(heldUnits) }, { ...terms, units: lotsOf(lots) }),
  )
  await notifySale(tx, id, 'saleChanged')
  return id
}

export async function previewSaleChange(reader: Reader, id: string, change: Change) {
  const { lots, terms } = await planChange(reader, await getSaleRecord(reader, id), change)
  return { lines: lots.map(presentLine), price: terms.price, discount: terms.discount }
}

async function planChange(reader: Reader, sale: SaleRecord, change: Change) {
  if (!actionsOnSale(reader.actor, sale).includes('change')) refuse({ code: 'step_not_allowed' })
  checkVersion(sale, change.version)
  const { vatRate = await grantedVatRate(reader, sale), buyerContactIds = sale.buyerContactIds } = change
  const lots = (await lotsAfter(reader, sale, change)).map((lot) => ({ ...lot, ...atVatRate(lot, vatRate) }))
  if (lots.some(({ option }) => option?.contactId && !buyerContactIds.includes(option.contactId)))
    refuse({ code: 'option_contact_not_buyer' })
  const terms = changedTerms(
    sale,
    { ...change, price: sum(lots.map((lot) => lot.price)) },
    { today: today(reader), isAdmin: reader.actor.role === 'admin' },
  )
  checkChangedDeposit(sale, terms, { legalRules: reader.actor.org.legalRules, today: today(reader) })
  if (change.expectedPrice !== undefined && change.expectedPrice !== terms.price)
    refuse({ code: 'sale_changed' })
  return { lots, terms, buyers: await loadBuyers(reader, buyerContactIds, sale) }
}

/** A rate that the buyers were given in place of their unit's own applies to the lots that they take later. */
async function grantedVatRate({ db }: Reader, { unitId, lines }: SaleRecord): Promise<number | undefined> {
  const listed = await db
    .selectFrom('units')
    .select('vatRate')
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow()
  const [rate, ...others] = new Set(lines.map((line) => line.vatRate))
  return others.length === 0 && rate !== listed.vatRate ? rate : undefined
}

/** In a swap, the annexes that were chosen follow the buyers, and those attached to the old home stay with it. */
async function lotsAfter(
  reader: Reader,
  sale: SaleRecord,
  { unitId = sale.unitId, annexUnitIds }: Change,
): Promise<Lot[]> {
  const chosen = await visibleUnits(reader)
    .select('id')
    .where(({ and }) => and({ saleId: sale.id, homeId: null }))
    .where(
      isAnyOf(
        'id',
        sale.lines
          .slice(1)
          .map((line) => line.unitId)
          .filter((id) => id !== unitId),
      ),
    )
    .execute()
  const selection = { unitId, annexUnitIds: annexUnitIds ?? chosen.map(({ id }) => id) }
  const { unit, lots } = await loadLots(reader, selection, { ...sale, unitId })
  return unit.projectId === sale.projectId ? lots : refuseField('unitId', 'invalid')
}
