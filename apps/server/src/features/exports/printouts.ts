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
import { asPlainText, markdownColumns, type TableColumn } from '../../platform/pdf/markdown.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import type { PdfRequest } from '../../platform/pdf/typeset.ts'
import { filteredUnits, unitSummaries } from '../stock/find-units.ts'
import { downloadPlan } from '../stock/plans.ts'
import { getProject } from '../stock/project-queries.ts'
import { getUnitRecord } from '../stock/unit-queries.ts'
import { orientationLabel, typeLabel } from './labels.ts'
import { WORDING } from './printout-wording.ts'

/** Past this many, annexes are counted instead of named, which keeps a row short and a sheet to one page. */
const MAX_ANNEXES_NAMED = 4

type Line = Pick<UnitSummary, 'lot' | 'type' | 'price'> & Partial<UnitSummary> & { includes?: string }

/** A home's price includes the annexes that are sold with it. */
export async function printPriceList(context: Context, projectId: string, language = languageOf(context)) {
  const wording = WORDING[language]
  const project = await getProject(context, projectId)
  const available = filteredUnits(context, { projectId, status: ['available'] })
  const units = await unitSummaries(context, available).orderBy('building').orderBy('lotSort').execute()
  const byHome = Map.groupBy(units, ({ homeId }) => homeId)
  const lines = (byHome.get(null) ?? []).map((unit) => {
    const annexes = byHome.get(unit.id) ?? []
    return { ...unit, price: totalOf([unit, ...annexes]), includes: annexesLabel(annexes, language) }
  })
  const homes = lines.filter(({ type }) => !isAnnex(type))
  const annexes = lines.filter(({ type }) => isAnnex(type))

  const columns = columnsFor(homes, language)
  // Homes in no building come first, or they would seem to be in the last one.
  const buildings = Map.groupBy(
    homes.toSorted((a, b) => Number(b.building === null) - Number(a.building === null)),
    ({ building }) => building,
  )
  const blocks = Array.from(buildings, ([building, rows]) =>
    section(building && buildingLabel(building, language), markdownColumns(columns, rows)),
  )
  if (annexes.length > 0)
    blocks.push(section(wording.annexes, markdownColumns(columnsFor(annexes, language), annexes)))
  return print(context, {
    project,
    language,
    title: `${wording.priceList} - ${project.name}`,
    heading: wording.priceList,
    blocks: blocks.length > 0 ? blocks : [wording.soldOut],
  })
}

export async function printUnitSheet(context: Context, id: string, language = languageOf(context)) {
  const [wording, { money }] = [WORDING[language], formats[language]]
  const unit = await getUnitRecord(context, id)
  const project = await getProject(context, unit.projectId)
  const { annexes, home } = unit
  const named = annexes.length <= MAX_ANNEXES_NAMED
  const lines = named ? [unit, ...annexes] : [unit]
  const blocks = [markdownColumns(columnsFor(lines, language), lines)]
  if (home || !named)
    blocks.push(asPlainText(`${wording.soldWith} ${annexesLabel(home ? [home] : annexes, language)}`))
  if (annexes.length > 0) blocks.push(`**${asPlainText(wording.total(money(totalOf([unit, ...annexes]))))}**`)
  // No PDF can hold a WebP picture.
  const plan = unit.planUrl && unit.planContentType !== 'image/webp' && (await downloadPlan(context, id))
  return print(context, {
    project,
    language,
    title: `Lot ${unit.lot} - ${project.name}`,
    heading: `Lot ${unit.lot}`,
    building: unit.building,
    blocks,
    picture: plan ? { ...plan, content: await buffer(Readable.from(plan.content)) } : undefined,
  })
}

/** The columns that say something of these lines. */
function columnsFor(lines: Line[], language: Language): TableColumn<Line>[] {
  const [{ headings, ground }, format] = [WORDING[language], formats[language]]
  const area = (surface?: number | null) => (surface ? format.area(surface) : '')
  const columns: TableColumn<Line>[] = [
    { heading: 'Lot', strong: true, cell: ({ lot }) => lot },
    { heading: 'Type', cell: (line) => typeLabel(line, language) },
    { heading: headings.floor, cell: ({ floor }) => (floor === 0 ? ground : String(floor ?? '')) },
    {
      heading: headings.facing,
      cell: ({ orientation = null }) => orientationLabel({ orientation }, language) ?? '',
    },
    { heading: headings.includes, cell: ({ includes = '' }) => includes },
    { heading: 'Surface', right: true, cell: ({ surfaceM2 }) => area(surfaceM2) },
    { heading: headings.outdoor, right: true, cell: ({ outdoorM2 }) => area(outdoorM2) },
    {
      heading: headings.price,
      right: true,
      strong: true,
      cell: ({ price, homeId }) =>
        price === 0 && homeId !== null ? WORDING[language].included : format.money(price),
    },
  ]
  return columns.filter(({ cell }) => lines.some(cell))
}

function annexesLabel(annexes: Line[], language: Language): string {
  if (annexes.length > MAX_ANNEXES_NAMED) return WORDING[language].annexCount(annexes.length)
  return annexes.map((annex) => `${typeLabel(annex, language)} ${annex.lot}`).join(', ')
}

/** A letter or a number needs the word before it; a name such as “Les Tilleuls” does not. */
const buildingLabel = (name: string, language: Language) =>
  name.length <= 3 ? WORDING[language].building(name) : name
const totalOf = (lines: Line[]) => sum(lines.map(({ price }) => price))
const section = (heading: string | null, table: string) =>
  heading ? `## ${asPlainText(heading)}\n\n${table}` : table

interface Printout extends Pick<PdfRequest, 'title' | 'picture'> {
  project: Project
  language: Language
  heading: string
  building?: string | null
  blocks: string[]
}

async function print(
  context: Context,
  { project, heading, building, blocks, ...request }: Printout,
): Promise<Download> {
  const [wording, format] = [WORDING[request.language], formats[request.language]]
  const author = context.actor.org.name
  const place = [
    building && buildingLabel(building, request.language),
    project.city,
    wording.delivery(format.quarter(project.deliveryQuarter)),
    author,
  ]
    .filter(Boolean)
    .join(' · ')
  const content = await renderPdf({
    ...request,
    markdown: [
      `# ${asPlainText(heading)}`,
      `## ${asPlainText(project.name)}`,
      asPlainText(place),
      ...blocks,
    ].join('\n\n'),
    author,
    footer: `${wording.caveat(format.longDay(today(context)))} ${project.name}`,
    annexes: [],
  })
  return { name: `${request.title.replace(/[/\\]/g, '-')}.pdf`, contentType: PDF, content }
}
