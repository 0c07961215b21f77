import { parseCents } from '@crm/domain/money'
import type { GridColumn } from '@crm/domain/spreadsheets/columns'
import { parseUnitStatus } from '@crm/domain/typed/stock'
import type { Part } from './find-header.ts'

const PRICES_BEFORE_VAT =
  /\b(prix|tarifs?|prices?)\b.{0,40}\b(ht|hors taxes?|(excl|excluding|before)\.? vat)\b/i
const HIGHEST_RATE = 100_00

/** Corrects what a grid's headings suggest by what its titles and cells say. */
export function reviewGridColumns(
  matches: Map<GridColumn, number[]>,
  { titles, headings, rows }: Part,
): void {
  const valuesAt = (index: number) => rows.flatMap(({ cells }) => (cells[index] ? String(cells[index]) : []))

  // Under a heading that nobody foresaw, sold homes would go on sale.
  if (!matches.has('status')) {
    const taken = new Set([...matches.values()].flat())
    const index = headings.findIndex(
      (_, each) => !taken.has(each) && mostly(valuesAt(each), (text) => parseUnitStatus(text) !== null),
    )
    if (index >= 0) matches.set('status', [index])
  }

  const isAmount = (text: string) => (parseCents(text) ?? Number(text) * 100) > HIGHEST_RATE
  const rates = matches.get('vatRate')?.filter((index) => !mostly(valuesAt(index), isAmount))
  if (rates) matches.set('vatRate', rates)

  const prices = matches.get('price')
  const saysWithVat = [...titles, ...headings].some((text) =>
    /\b(ttc|incl?|including|with vat)\b/i.test(text),
  )
  if (
    prices &&
    !matches.has('priceBeforeVat') &&
    !saysWithVat &&
    titles.some((title) => PRICES_BEFORE_VAT.test(title))
  ) {
    matches.delete('price')
    matches.set('priceBeforeVat', prices)
  }
}

function mostly(values: string[], holds: (text: string) => boolean): boolean {
  const first = values.slice(0, 50)
  return first.filter(holds).length > first.length / 2
}
