import { strFromU8, type Unzipped } from 'fflate'

/** Cells of one column, merged from one line down to another. */
export interface Merge {
  column: number
  from: number
  to: number
}

const RANGE = /^([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)$/

/** What the workbook's reader does not tell of each sheet, in the sheets' order. */
export function sheetLayouts(parts: Unzipped): { hidden: boolean; merges: Merge[] }[] {
  const tagsIn = (path: string, name: string): string[] =>
    strFromU8(parts[path] ?? new Uint8Array()).match(new RegExp(`<(\\w+:)?${name}\\s[^<]*`, 'g')) ?? []
  const paths = new Map(
    tagsIn('xl/_rels/workbook.xml.rels', 'Relationship').map((tag) => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target').replace(/^(\/xl\/)?/, 'xl/'),
    ]),
  )
  const merges = new Map(
    Array.from(new Set(paths.values()), (path) => [path, tagsIn(path, 'mergeCell').map(mergeOf)]),
  )
  return tagsIn('xl/workbook.xml', 'sheet').map((tag) => ({
    hidden: /hidden/i.test(attribute(tag, 'state')),
    merges: merges.get(paths.get(attribute(tag, 'id')) ?? '') ?? [],
  }))
}

function attribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? ''
}

function mergeOf(tag: string): Merge {
  const [, letters = '', from = 0, to = 0] = RANGE.exec(attribute(tag, 'ref')) ?? []
  const column =
    letters.split('').reduce((total, letter) => total * 26 + Number.parseInt(letter, 36) - 9, 0) - 1
  return { column, from: Number(from), to: Number(to) }
}
