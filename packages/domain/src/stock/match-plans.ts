import { plainWords } from '../typed/words.ts'

interface Lot {
  lot: string
}

export interface PlanMatch<Unit> {
  /** Null unless the name leaves no doubt. */
  unit: Unit | null
  /** The lots that the name may mean, for the user to choose from. */
  candidates: Unit[]
}

const COPY_AND_EXTENSION = /( ?\(\d+\))?\.[a-z]{3,4}$/i
const GLUED_LABEL = /\b(plan(?=lot)|(?:plan|lot)(?=[a-z]{0,2}\d))/g
const LABEL = /^(plans?|lots?|units?|logement|appartement|appt|apt|no|n)$/
/** `B` before `12`, or `bis` after it, may be the rest of a lot that the project lacks. */
const PART_OF_A_LOT = /^([a-z]|\d{1,3}|bis|ter)$/
const FLOOR_DAY_OR_YEAR = /^(\d{1,2}|20\d\d)$/

/** Finds each file's lot among the whole words of its name, whatever their case, separators and leading zeros. */
export function matchPlans<Unit extends Lot>(fileNames: string[], units: Unit[]): PlanMatch<Unit>[] {
  const byKey = new Map<string, Unit[]>()
  for (const unit of units) {
    const key = withoutZeros(spelling(unit.lot))
    byKey.set(key, [...(byKey.get(key) ?? []), unit])
  }
  const matches = fileNames.map((name) => matchName(name, byKey))
  const claims = new Map<Unit | null, number>()
  for (const { unit } of matches) claims.set(unit, (claims.get(unit) ?? 0) + 1)
  // A unit has one plan, so of two files for it the user says which.
  return matches.map(({ unit, candidates }) => ({ unit: claims.get(unit) === 1 ? unit : null, candidates }))
}

function matchName<Unit extends Lot>(name: string, byKey: Map<string, Unit[]>): PlanMatch<Unit> {
  const words = wordsIn(name.replace(COPY_AND_EXTENSION, ''))
  const mentions = mentionsIn(words, byKey)
  const candidates = [...new Set(mentions.flatMap(({ units }) => units))]
  const certain = candidates.length === 1 && mentions.some(({ start, end }) => standsAlone(words, start, end))
  return { unit: (certain && candidates[0]) || null, candidates }
}

/** Each run of words that spells a lot, unless it is within a longer one: `A 1 bis` is neither A1 nor 1. */
function mentionsIn<Unit extends Lot>(words: string[], byKey: Map<string, Unit[]>) {
  const mentions: { start: number; end: number; units: Unit[] }[] = []
  for (let start = 0; start < words.length; start++)
    for (let end = words.length; end > Math.max(start, mentions.at(-1)?.end ?? 0); end--) {
      const written = partsOf(words.slice(start, end))
      const alike = byKey.get(withoutZeros(written))
      if (!alike) continue
      const exact = alike.filter(({ lot }) => spelling(lot) === written)
      mentions.push({ start, end, units: exact.length > 0 ? exact : alike })
    }
  return mentions
}

function standsAlone(words: string[], start: number, end: number): boolean {
  const [before, lot, after = ''] = [words[start - 1], words.slice(start, end).join(''), words[end]]
  if (PART_OF_A_LOT.test(after)) return false
  if (before === undefined || LABEL.test(before) || /^\D/.test(lot)) return true
  return !PART_OF_A_LOT.test(before) && !FLOOR_DAY_OR_YEAR.test(lot)
}

// Twice, for `PlanLotA1`.
const wordsIn = (text: string) =>
  plainWords(text).replace(GLUED_LABEL, '$1 ').replace(GLUED_LABEL, '$1 ').split(' ')
const partsOf = (words: string[]) => words.flatMap((word) => word.match(/\d+|\D+/g) ?? []).join(' ')
const spelling = (lot: string) => partsOf(wordsIn(lot)) || lot
const withoutZeros = (parts: string) => parts.replace(/\b0+(?=\d)/g, '')
