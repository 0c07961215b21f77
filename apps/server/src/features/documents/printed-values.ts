import type { PrintedChanges } from '@crm/domain/documents/contract'
import type { Language } from '@crm/domain/fields'
import type { PrintedFacts } from './facts.ts'
import { mergeValuesOf } from './merge-values.ts'

/** Values as a document words them, by their path: `sale.netPrice`, `buyers[1].city`, or `buyers` for their names. */
export type PrintedValues = Record<string, string | null>

/** What a signature commits to, whatever the template prints. A change to one of them needs an amendment. */
export const KEY_TERMS = ['buyers', 'units', 'sale.netPrice', 'sale.financing', 'sale.plannedDeedOn']

export function printableValues(facts: PrintedFacts, language: Language): PrintedValues {
  // `buyer` and `unit` repeat the first of their lists, and a document keeps its date.
  const { buyer: _buyer, unit: _unit, document: _document, ...groups } = mergeValuesOf(facts, language)
  const records = Object.entries(groups).flatMap(([group, value]): [string, object][] =>
    Array.isArray(value) ? value.map((item, index) => [`${group}[${index}]`, item]) : [[group, value]],
  )
  const fields = records.flatMap(([path, record]) =>
    Object.entries(record).flatMap(([field, value]) =>
      typeof value === 'string' ? [[`${path}.${field}`, value] as const] : [],
    ),
  )
  return {
    buyers: groups.buyers.map(({ name }) => name).join(', '),
    units: groups.units.map(({ lot }) => lot).join(', '),
    annexes: groups.annexes.map(({ name }) => name).join(', ') || null,
    ...Object.fromEntries(fields),
  }
}

const FACT_OF_CONDITION: Record<string, string> = {
  'sale.hasDiscount': 'sale.discount',
  'sale.usesLoan': 'sale.financing',
  'sale.hasDeposit': 'sale.deposit',
}

export function valuesAt(paths: Iterable<string>, values: PrintedValues): PrintedValues {
  const keys = Array.from(
    paths,
    (path) => FACT_OF_CONDITION[path] ?? path.replace(/^(buyer|unit)\./, '$1s[0].'),
  )
  const known = keys.filter((key) => key in values || /^(?!document|letter).+\./.test(key))
  return Object.fromEntries(known.map((key) => [key, values[key] ?? null]))
}

/** Key terms come first. When a list itself has changed, its items' details are left out. */
export function changesSince(printed: PrintedValues, now: PrintedValues): PrintedChanges {
  const fields = [...new Set([...KEY_TERMS, ...Object.keys(printed)])].filter(
    (field) => field in printed && printed[field] !== (now[field] ?? null),
  )
  return fields
    .filter((field) => !fields.some((list) => field.startsWith(`${list}[`)))
    .map((field) => ({ field, from: printed[field] ?? null, to: now[field] ?? null }))
}
