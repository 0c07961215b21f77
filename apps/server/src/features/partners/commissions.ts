import type { Day } from '@crm/domain/calendar'
import { buyerNames } from '@crm/domain/contacts/names'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import { formats } from '@crm/domain/format'
import type { CommissionBase, CommissionState } from '@crm/domain/partners/commission'
import type * as routes from '@crm/domain/partners/contract'
import type { Query } from '@crm/domain/route'
import { type InferResult, type NotNull, sql } from 'kysely'
import { type Context, type Reader, today, type Tx } from '../../access/actor.ts'
import { visibleSales } from '../../access/scopes.ts'
import { type Order, paginate, sorted } from '../../platform/database/paginate.ts'
import { auditEdit, changesOf } from '../audit/record.ts'
import { type Export, exportRows, type Wording } from '../exports/export-rows.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { lockSale } from '../sales/lock-sale.ts'
import { noteOnSale } from '../sales/record-follow-up.ts'
import { namesOfBuyers } from '../sales/summaries.ts'

const amount = sql<number>`round(case commission_base when 'withVat' then sales.price - discount else net_before_vat end * commission_percent / 100)`
const state = sql<CommissionState>`case when commission_paid_on is not null then 'paid' when deed_on is not null then 'earned'
  when step = 'cancelled' then 'void' else 'forecast' end`

const NEWEST_FIRST: Order = { by: ['sales.createdAt', 'sales.id'], order: 'desc' }

export function findCommissions(reader: Reader, query: Query<typeof routes.listCommissions>) {
  return paginate(reader, commissions(reader, query), query, {
    ...NEWEST_FIRST,
    present: (row): routes.Commission => ({ ...row, buyers: buyerNames(row.buyers) }),
  })
}

export async function commissionTotals(reader: Reader, filters: routes.CommissionFilters) {
  const rows = await commissioned(reader, filters)
    .select([state.as('state'), sql<number>`sum(${amount})`.as('total')])
    .groupBy('state')
    .execute()
  return {
    forecast: 0,
    earned: 0,
    paid: 0,
    void: 0,
    ...Object.fromEntries(rows.map((row) => [row.state, row.total])),
  }
}

export function exportCommissions(context: Context, query: Query<typeof routes.exportCommissions>) {
  return exportRows(context, query, sheet, sorted(commissions(context, query), NEWEST_FIRST))
}

export async function payCommission(tx: Tx, saleId: string, paidOn: Day | null): Promise<void> {
  const { sale } = await lockSale(tx, saleId)
  if (sale.commissionPercent === null) notFound()
  if (paidOn && paidOn < (sale.deedOn ?? refuse({ code: 'sale_not_deeded' })))
    refuseField('paidOn', 'date_too_early')
  if (paidOn && paidOn > today(tx)) refuseField('paidOn', 'date_in_future')
  await noteOnSale(tx, saleId, { commissionPaidOn: paidOn })
  await auditEdit(tx, 'commissionPaid', sale.unitId, changesOf({ paidOn: sale.commissionPaidOn }, { paidOn }))
  await tellReaders(tx, { saleId, audience: 'partner' })
}

function commissioned(
  reader: Reader,
  { partnerId, projectId, saleId, state: wanted }: routes.CommissionFilters,
) {
  const found = visibleSales(reader)
    .where('commissionPercent', 'is not', null)
    .where(({ and }) => and({ partnerId, projectId, id: saleId }))
  return wanted ? found.where(state, '=', wanted) : found
}

function commissions(reader: Reader, filters: routes.CommissionFilters) {
  return commissioned(reader, filters)
    .select([
      'id as saleId',
      'partnerId',
      'commissionPercent as percent',
      'commissionBase as base',
      'deedOn',
      'commissionPaidOn as paidOn',
    ])
    .select([
      amount.as('amount'),
      state.as('state'),
      namesOfBuyers.as('buyers'),
      sql<string>`(select lot from units where id = unit_id)`.as('lot'),
      sql<string>`(select name from projects where id = project_id)`.as('projectName'),
      sql<string>`(select name from users where id = partner_id)`.as('partnerName'),
    ])
    .$narrowType<{ partnerId: NotNull; percent: NotNull; base: NotNull }>()
}

const STATES: Record<CommissionState, Wording> = {
  forecast: { en: 'Forecast', fr: 'Prévue' },
  earned: { en: 'Earned', fr: 'Acquise' },
  paid: { en: 'Paid', fr: 'Payée' },
  void: { en: 'Void', fr: 'Annulée' },
}
const BASES: Record<CommissionBase, Wording> = {
  beforeVat: { en: 'Before VAT', fr: 'HT' },
  withVat: { en: 'With VAT', fr: 'TTC' },
}

const sheet: Export<InferResult<ReturnType<typeof commissions>>[number]> = {
  name: { en: 'Commissions', fr: 'Commissions' },
  columns: [
    { en: 'Partner', fr: 'Prescripteur', value: (row) => row.partnerName },
    { en: 'Project', fr: 'Programme', value: (row) => row.projectName },
    { en: 'Lot', fr: 'Lot', value: (row) => row.lot },
    {
      en: 'Buyers',
      fr: 'Acquéreurs',
      value: (row, language) => formats[language].list(buyerNames(row.buyers)),
    },
    { en: 'Rate (%)', fr: 'Taux (%)', kind: 'number', value: (row) => row.percent },
    { en: 'Of the price', fr: 'Base', value: (row, language) => BASES[row.base][language] },
    { en: 'Commission', fr: 'Commission', kind: 'money', value: (row) => row.amount },
    { en: 'Status', fr: 'État', value: (row, language) => STATES[row.state][language] },
    { en: 'Deed on', fr: 'Actée le', kind: 'day', value: (row) => row.deedOn },
    { en: 'Paid on', fr: 'Payée le', kind: 'day', value: (row) => row.paidOn },
  ],
}
