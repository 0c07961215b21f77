import type { MergeValues } from '@crm/domain/documents/merge-fields'
import type { Reader } from '../../access/actor.ts'
import { visibleDocuments } from '../../access/scopes.ts'
import type { SaleFacts } from './facts.ts'
import { fillTemplate } from './fill-template.ts'
import { mergeValuesOf } from './merge-values.ts'
import { templateFor } from './templates.ts'

/** Compares what the current contract was made from with the sale as it stands. */
export async function contractChanges(reader: Reader, saleId: string, facts: SaleFacts) {
  const contract = await visibleDocuments(reader)
    .select(['templateId', 'mergeValues'])
    .where(({ and }) => and({ saleId, kind: 'contract', superseded: false }))
    .executeTakeFirst()
  if (!contract) return []
  const { body, language } = await templateFor(reader, facts, contract.templateId ?? undefined)
  const then = contract.mergeValues as MergeValues
  const now = { ...mergeValuesOf(facts, language), document: then.document }
  const text = (values: MergeValues) => fillTemplate(body, values, () => '')
  if (text(then) === text(now)) return []

  const [before, after] = [flatten(then), flatten(now)]
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((field) => ({ field, from: before.get(field) ?? null, to: after.get(field) ?? null }))
    .filter(({ from, to }) => from !== to)
}

// `buyer` and `unit` repeat the first of their lists.
function flatten({ buyer: _buyer, unit: _unit, ...groups }: MergeValues): Map<string, string> {
  const records = Object.entries(groups).flatMap(([group, value]): [string, object][] =>
    Array.isArray(value) ? value.map((item, index) => [`${group}[${index}]`, item]) : [[group, value]],
  )
  return new Map(
    records.flatMap(([path, record]) =>
      Object.entries(record).flatMap(([field, value]) =>
        typeof value === 'string' ? [[`${path}.${field}`, value] as const] : [],
      ),
    ),
  )
}
