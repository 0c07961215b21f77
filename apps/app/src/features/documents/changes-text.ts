import type { PrintedChanges } from '@crm/domain/documents/contract'
import type { Named } from '@crm/domain/fields'
import { plural } from '@lingui/core/macro'
import { mergeFieldLabel } from '../../data/merge-field-text'

const CHANGES_SHOWN = 6

/** One line to a value. Given several buyers, it says whose value it is. */
export function changesText(changes: PrintedChanges, buyers: Named[] = []): string {
  const lines = changes.slice(0, CHANGES_SHOWN).map(({ field, from, to }) => {
    const buyer = buyers.find((_, index) => buyers.length > 1 && field.startsWith(`buyers[${index}]`))
    return [buyer?.name, mergeFieldLabel(field), `${from ?? '—'} → ${to ?? '—'}`].filter(Boolean).join(' · ')
  })
  const more = changes.length - lines.length
  if (more > 0) lines.push(plural(more, { one: 'and # more change', other: 'and # more changes' }))
  return lines.join('\n')
}
