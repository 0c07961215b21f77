import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { type Language, PDF } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import { sum } from '@crm/domain/money'
import type { Project } from '@crm/domain/stock/project-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import { type Context, languageOf, today } from '../../access/actor.ts'
import type { Download } from '../../platform/files.ts'
import { asPlainText, markdownTable } from '../../platform/pdf/markdown.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import type { PdfRequest } from '../../platform/pdf/typeset.ts'
import { words } from '../documents/words.ts'
import { filteredUnits, unitSummaries } from '../stock/find-units.ts'
import { downloadPlan } from '../stock/plans.ts'
import { getProject } from '../stock/project-queries.ts'
import { getUnitRecord } from '../stock/unit-queries.ts'
import { orientationLabel, typeLabel } from './labels.ts'

const WORDING = {
  en: {
    priceList: 'Price list',
    headings: ['Type', 'Floor', 'Surface', 'Outdoor', 'Facing', 'Price'],
    building: (name: string) => `Building ${name}`,
    annexes: 'Parkings and cellars',
    delivery: (quarter: string) => `Delivery ${quarter}`,
    soldOut: 'No unit is available today.',
    soldWith: 'Sold with',
    total: 'Total',
    caveat: (day: string) => `Prices with VAT on ${day}, subject to availability. Not contractual.`,
  },
  fr: {
    priceList: 'Grille de prix',
    headings: ['Type', 'Étage', 'Surface', 'Extérieur', 'Exposition', 'Prix'],
    building: (name: string) => `Bâtiment ${name}`,
    annexes: 'Parkings et caves',
    delivery: (quarter: string) => `Livraison ${quarter}`,
    soldOut: 'Aucun lot n’est disponible aujourd’hui.',
    soldWith: 'Vendu avec',
    total: 'Total',
    caveat: (day: string) => `Prix TTC au ${day}, sous réserve de disponibilité. Document non contractuel.`,
  },
}

/** A home's price includes the annexes that are sold with it. */
export async function printPriceList(context: Context, projectId: string, language = languageOf(context)) {
  const wording = WORDING[language]
  const project = await getProject(context, projectId)
  const available = filteredUnits(context, { projectId, status: ['available'] })
  const units = await unitSummaries(context, available).orderBy('building').orderBy('lotSort').execute()
  const byHome = Map.groupBy(units, ({ homeId }) => homeId)
  const alone = (byHome.get(null) ?? []).sort((a, b) => Number(isAnnex(a.type)) - Number(isAnnex(b.type)))
  const sections = Map.groupBy(alone, ({ type, building }) =>
    isAnnex(type) ? wording.annexes : building && wording.building(building),
  )

  const blocks = Array.from(sections, ([heading, ofSection]) => {
    const rows = ofSection.map((unit) => {
      const lots = [unit, ...(byHome.get(unit.id) ?? [])]
      const price = sum(lots.map((each) => each.price))
      return [lots.map(({ lot }) => lot).join(' + '), ...describe({ ...unit, price }, language)]
    })
    return `${heading ? `## ${asPlainText(heading)}` : ''}\n\n${markdownTable(['Lot', ...wording.headings], rows)}`
  })
  const title = `${wording.priceList} - ${project.name}`
  return print(context, {
    project,
    language,
    title,
    heading: wording.priceList,
    blocks: units.length > 0 ? blocks : [wording.soldOut],
  })
}

export async function printUnitSheet(context: Context, id: string, language = languageOf(context)) {
  const [wording, { money }] = [WORDING[language], formats[language]]
  const unit = await getUnitRecord(context, id)
  const project = await getProject(context, unit.projectId)
  const blocks = [markdownTable(wording.headings, [describe(unit, language)])]
  if (unit.annexes.length > 0) {
    const annexes = unit.annexes.map((annex) => `${typeLabel(annex, language).toLowerCase()} ${annex.lot}`)
    const total = money(sum([unit, ...unit.annexes].map(({ price }) => price)))
    blocks.push(
      `${wording.soldWith} ${asPlainText(formats[language].list(annexes))} · **${wording.total} ${total}** `,
    )
  }
  // No PDF can hold a WebP picture.
  const plan = unit.planUrl && unit.planContentType !== 'image/webp' && (await downloadPlan(context, id))
  return print(context, {
    project,
    language,
    title: `Lot ${unit.lot} - ${project.name}`,
    heading: [`Lot ${unit.lot}`, unit.building && wording.building(unit.building)]
      .filter(Boolean)
      .join(' · '),
    blocks,
    picture: plan ? { ...plan, content: await buffer(Readable.from(plan.content)) } : undefined,
  })
}

function describe(unit: UnitSummary, language: Language): string[] {
  const { area, money } = formats[language]
  return [
    typeLabel(unit, language),
    unit.floor === 0 ? words[language].groundFloor : String(unit.floor ?? ''),
    unit.surfaceM2 ? area(unit.surfaceM2) : '',
    unit.outdoorM2 ? area(unit.outdoorM2) : '',
    orientationLabel(unit, language) ?? '',
    money(unit.price),
  ]
}

interface Printout extends Pick<PdfRequest, 'title' | 'picture'> {
  project: Project
  language: Language
  heading: string
  blocks: string[]
}

async function print(
  context: Context,
  { project, heading, blocks, ...request }: Printout,
): Promise<Download> {
  const [wording, format] = [WORDING[request.language], formats[request.language]]
  const author = context.actor.org.name
  const place = [project.city, wording.delivery(format.quarter(project.deliveryQuarter)), author].join(' · ')
  const content = await renderPdf({
    ...request,
    markdown: [
      `# ${asPlainText(heading)}`,
      `## ${asPlainText(project.name)}`,
      asPlainText(place),
      ...blocks,
    ].join('\n\n'),
    author,
    footer: wording.caveat(format.longDay(today(context))),
    annexes: [],
  })
  return { name: `${request.title.replace(/[/\\]/g, '-')}.pdf`, contentType: PDF, content }
}
