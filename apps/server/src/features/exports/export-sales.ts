import { buyerNames } from '@crm/domain/contacts/names'
import { formats } from '@crm/domain/format'
import { sum } from '@crm/domain/money'
import type { Query } from '@crm/domain/route'
import type { Milestone } from '@crm/domain/sales/steps'
import { vatBreakdown } from '@crm/domain/sales/terms'
import { reachedMilestones, type SaleProgress } from '@crm/domain/sales/timeline'
import type * as routes from '@crm/domain/spreadsheets/export-contract'
import { type InferResult, sql } from 'kysely'
import type { Context, Reader } from '../../access/actor.ts'
import { sorted } from '../../platform/database/paginate.ts'
import { words } from '../documents/words.ts'
import { filteredSales, saleOrder } from '../sales/find-sales.ts'
import { saleSummaries } from '../sales/summaries.ts'
import { type Export, exportRows } from './export-rows.ts'
import { stepLabels } from './labels.ts'

export function exportSales(context: Context, query: Query<typeof routes.exportSales>) {
  return exportRows(context, query, sheet, rowsOf(context, query))
}

function rowsOf(reader: Reader, query: Query<typeof routes.exportSales>) {
  const events = sql<SaleProgress['events']>`(
    select json_agg(json_build_object('toStep', to_step, 'on', happened_on) order by position)
    from sale_events where sale_id = sales.id
  )`
  const lines = sql<{ lot: string; price: number; vatRate: number }[]>`(
    select json_agg(json_build_object('lot', lot, 'price', line.price, 'vatRate', line.vat_rate) order by position)
    from sale_lines as line join units on units.id = line.unit_id where line.sale_id = sales.id
  )`
  return saleSummaries(reader, filteredSales(reader, query))
    .select([events.as('events'), lines.as('lines')])
    .select(sql<string | null>`(select name from users where id = sales.partner_id)`.as('partnerName'))
    .$call((found) => sorted(found, saleOrder(query)))
}

type Sale = InferResult<ReturnType<typeof rowsOf>>[number]

const dayOfStep = (step: Milestone) => (sale: Sale) =>
  reachedMilestones(sale).find((reached) => reached.step === step)?.on ?? null

const sheet: Export<Sale> = {
  name: { en: 'Sales', fr: 'Ventes' },
  columns: [
    { en: 'Project', fr: 'Programme', value: (sale) => sale.projectName },
    { en: 'Lots', fr: 'Lots', value: (sale) => sale.lines.map(({ lot }) => lot).join(', ') },
    {
      en: 'Buyers',
      fr: 'Acquéreurs',
      value: (sale, language) => formats[language].list(buyerNames(sale.buyers)),
    },
    { en: 'Step', fr: 'Étape', value: (sale, language) => stepLabels[sale.step][language] },
    { en: 'List price', fr: 'Prix catalogue', kind: 'money', value: (sale) => sale.price },
    { en: 'Discount', fr: 'Remise', kind: 'money', value: (sale) => sale.discount },
    { en: 'Net price', fr: 'Prix net TTC', kind: 'money', value: (sale) => sale.price - sale.discount },
    {
      en: 'Before VAT',
      fr: 'Prix net HT',
      kind: 'money',
      value: (sale) => sum(vatBreakdown(sale.lines, sale.discount).map(({ beforeVat }) => beforeVat)),
    },
    { en: 'Deposit', fr: 'Dépôt de garantie', kind: 'money', value: (sale) => sale.deposit },
    {
      en: 'Financing',
      fr: 'Financement',
      value: (sale, language) => words[language].financing[sale.financing],
    },
    { en: 'Loan', fr: 'Prêt', kind: 'money', value: (sale) => sale.loanAmount },
    { en: 'Approved on', fr: 'Validée le', kind: 'day', value: dayOfStep('approved') },
    { en: 'Signed on', fr: 'Signée le', kind: 'day', value: dayOfStep('signed') },
    { en: 'Deed planned for', fr: 'Acte prévu le', kind: 'day', value: (sale) => sale.plannedDeedOn },
    { en: 'Deed on', fr: 'Actée le', kind: 'day', value: dayOfStep('notaryDeed') },
    { en: 'Delivered on', fr: 'Livrée le', kind: 'day', value: dayOfStep('delivered') },
    {
      en: 'Cancelled on',
      fr: 'Annulée le',
      kind: 'day',
      value: (sale) => (sale.step === 'cancelled' ? sale.stepOn : null),
    },
    { en: 'Owner', fr: 'Suivie par', value: (sale) => sale.userName },
    { en: 'Partner', fr: 'Prescripteur', value: (sale) => sale.partnerName },
  ],
}
