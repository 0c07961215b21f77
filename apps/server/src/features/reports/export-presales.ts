import { type Language, PDF } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import { percentOf } from '@crm/domain/money'
import type * as routes from '@crm/domain/reports/contract'
import type { PresaleRisk } from '@crm/domain/reports/presales'
import { againstThreshold } from '@crm/domain/reports/threshold'
import type { Query } from '@crm/domain/route'
import { type Context, languageOf } from '../../access/actor.ts'
import type { Download } from '../../platform/files.ts'
import { asPlainText, markdownColumns, markdownTable } from '../../platform/pdf/markdown.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import { safeName } from '../../platform/zip.ts'
import { type Export, exportItems, type Wording } from '../exports/export-rows.ts'
import { getProject } from '../stock/project-queries.ts'
import { presalesOf } from './presales.ts'

const STANDINGS = {
  deeded: { en: 'Deeded', fr: 'Acté' },
  secured: { en: 'Secured', fr: 'Sécurisé' },
  atRisk: { en: 'At risk', fr: 'À risque' },
  sold: { en: 'Pre-sold in all', fr: 'Total précommercialisé' },
}

const RISKS: Record<PresaleRisk, Wording> = {
  notSigned: { en: 'Not signed', fr: 'Non signé' },
  withdrawalOpen: { en: 'Withdrawal period not over', fr: 'Délai SRU non purgé' },
  loanPending: { en: 'Loan awaited', fr: 'Prêt en attente' },
  loanLate: { en: 'Loan overdue', fr: 'Prêt en retard' },
  loanRefused: { en: 'Loan refused', fr: 'Prêt refusé' },
}

const WORDING = {
  en: {
    value: 'Value of the project, with VAT',
    threshold: 'Lender’s threshold',
    reached: 'The deeded and secured sales reach the threshold.',
    endangered: 'The threshold is reached only with the sales at risk.',
    short: 'The threshold is not reached.',
    missing: 'Still to secure',
    headings: ['', 'Sales', 'Amount', 'Share'],
    endangering: ['Largest sales at risk', 'Why', 'Amount'],
    method: 'A sale is secured once its withdrawal period is over and its financing is in place.',
  },
  fr: {
    value: 'Chiffre d’affaires TTC du programme',
    threshold: 'Seuil fixé par le prêteur',
    reached: 'Les ventes actées et sécurisées atteignent le seuil.',
    endangered: 'Le seuil n’est atteint qu’avec les ventes à risque.',
    short: 'Le seuil n’est pas atteint.',
    missing: 'Reste à sécuriser',
    headings: ['', 'Ventes', 'Montant', 'Part'],
    endangering: ['Principales ventes à risque', 'Motif', 'Montant'],
    method: 'Une vente est sécurisée quand son délai SRU est purgé et son financement obtenu.',
  },
}

/** What fits on the page. */
const SALES_LISTED = 8

const sheet: Export<routes.Presales['sales'][number] & Pick<routes.Presales, 'on' | 'value' | 'threshold'>> =
  {
    name: { en: 'Pre-sales', fr: 'Précommercialisation' },
    columns: [
      { en: 'Lots', fr: 'Lots', value: (sale) => sale.lots },
      { en: 'Reserved on', fr: 'Réservé le', kind: 'day', value: (sale) => sale.approvedOn },
      { en: 'Standing', fr: 'Situation', value: (sale, language) => STANDINGS[sale.standing][language] },
      { en: 'Why', fr: 'Motif', value: risksOf },
      { en: 'Net price', fr: 'Prix net TTC', kind: 'money', value: (sale) => sale.amount },
      {
        en: 'Share (%)',
        fr: 'Part (%)',
        kind: 'number',
        value: (sale) => percentOf(sale.amount, sale.value),
      },
      { en: WORDING.en.value, fr: WORDING.fr.value, kind: 'money', value: (sale) => sale.value },
      { en: 'Threshold (%)', fr: 'Seuil (%)', kind: 'number', value: (sale) => sale.threshold },
      { en: 'As of', fr: 'Situation au', kind: 'day', value: (sale) => sale.on },
    ],
  }

function risksOf({ risks }: { risks: PresaleRisk[] }, language: Language): string {
  return risks.map((risk) => RISKS[risk][language]).join(' · ')
}

export async function exportPresales(
  context: Context,
  projectId: string,
  { on: day, format, language = languageOf(context) }: Query<typeof routes.exportPresales>,
): Promise<Download> {
  const presales = await presalesOf(context, projectId, day)
  const { on, value, threshold, sales } = presales
  if (format === 'xlsx')
    return exportItems(
      context,
      { format, language },
      sheet,
      sales.map((sale) => ({ ...sale, on, value, threshold })),
    )

  const [wording, { money, percent, longDay }] = [WORDING[language], formats[language]]
  const { name } = await getProject(context, projectId)
  const shares = (['deeded', 'secured', 'atRisk', 'sold'] as const).map((key) => {
    const share = presales[key]
    return [STANDINGS[key][language], String(share.count), money(share.amount), percent(share.percent)]
  })
  const atRisk = sales
    .filter(({ standing }) => standing === 'atRisk')
    .sort((a, b) => b.amount - a.amount)
    .slice(0, SALES_LISTED)
    .map((sale) => [sale.lots.split(', ', 1).join(), risksOf(sale, language), money(sale.amount)])
  const outcome = againstThreshold(presales)
  const blocks = [
    `# ${sheet.name[language]} · ${longDay(on)}`,
    `## ${asPlainText(name)}`,
    `${wording.value} · ${money(value)}${threshold ? `\n${wording.threshold} · ${percent(threshold)}` : ''}`,
    markdownColumns(
      wording.headings.map((heading, rank) => ({
        heading,
        cell: (row: string[]) => row[rank] ?? '',
        right: rank > 0,
      })),
      shares,
    ),
    outcome
      ? `**${wording[outcome.verdict]}**${outcome.missing > 0 ? `\n${wording.missing} · ${money(outcome.missing)}` : ''}`
      : '',
    atRisk.length > 0 ? markdownTable(wording.endangering, atRisk) : '',
    wording.method,
  ]
  const [title, author] = [safeName(`${sheet.name[language]} - ${name} - ${on}`), context.actor.org.name]
  const content = await renderPdf({
    markdown: blocks.join('\n\n'),
    language,
    title,
    author,
    footer: author,
    annexes: [],
  })
  return { name: `${title}.pdf`, contentType: PDF, content }
}
