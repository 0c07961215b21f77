import { type ImportResult, MAX_COLUMNS } from '@crm/domain/spreadsheets/contract'
import { type Headings, matchHeadings } from '@crm/domain/spreadsheets/headings'
import { plainWords } from '@crm/domain/typed/words'
import type { Part } from './find-header.ts'

export interface Matching<Column extends string> {
  headings: Headings<Column>
  /** Corrects what the headings alone suggest. */
  review?: (matches: Map<Column, number[]>, part: Part) => void
}

/** The columns of all the sheets, listed once each, with what they hold: as the user says, or by their headings. */
export function matchColumns<Column extends string>(
  parts: Part[],
  { headings, review }: Matching<Column>,
  chosen?: string[],
) {
  const columns = new Map<string, ImportResult['columns'][number]>()
  for (const part of parts) {
    const matches = matchHeadings(part.headings, headings)
    review?.(matches, part)
    for (const [index, key] of keysOf(part).entries()) {
      const heading = part.headings[index] ?? ''
      const sample = String(part.rows.find(({ cells }) => cells[index])?.cells[index] ?? '').slice(0, 80)
      const field = chosen
        ? chosen[columns.size]
        : [...matches].find(([, found]) => found.includes(index))?.[0]
      // A column that is known by its cells may be blank on the first sheets.
      const isSettled = columns.has(key) && (chosen || !field || columns.get(key)?.sample)
      if (isSettled || heading + sample === '') continue
      columns.set(key, {
        heading: heading.slice(0, 80),
        sample,
        field: field && field !== '-' ? field : null,
      })
    }
  }

  function positionsIn(part: Part): Map<Column, number[]> {
    const fields = keysOf(part).map((key) => columns.get(key)?.field)
    return Map.groupBy(
      fields.flatMap((field, index) => (field ? [index] : [])),
      (index) => fields[index] as Column,
    )
  }

  return { columns: [...columns.values()].slice(0, MAX_COLUMNS), positionsIn }
}

/** Sheets may order their columns differently, and one sheet may use a heading twice. */
function keysOf({ headings }: Part): string[] {
  const words = headings.map(plainWords)
  return words.map(
    (text, index) => `${text}/${words.slice(0, index).filter((earlier) => earlier === text).length}`,
  )
}
