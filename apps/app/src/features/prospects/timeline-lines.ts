import type { Note } from '@crm/domain/contacts/contract'
import type { TimelineEntry } from '@crm/domain/prospects/contract'
import type { SaleStep } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { dayAndTime } from '../../data/dates'
import { paths } from '../../data/paths'
import { stepLabel } from '../sales/labels'
import { noteKindLabel } from './labels'

export interface Line extends Pick<TimelineEntry, 'id' | 'kind'> {
  text: string
  caption: string
  href?: string
  waiting?: true
}

const joined = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ')

/** Newest first. Notes are taken from the contact, which has them at first paint and offline. */
export function linesOf(notes: Note[], entries: TimelineEntry[]): Line[] {
  const written = notes.map(({ authorName, ...note }) => ({
    ...note,
    caption: joined(noteKindLabel(note.kind), note.kind !== 'lead' && authorName, dayAndTime(note.at)),
  }))
  const deals = entries.flatMap((entry) => {
    const { id, kind, at, projectName, byName } = entry
    const deal = dealOf(entry)
    const caption = joined(projectName, kind !== 'registration' && byName, dayAndTime(at))
    return deal ? { id, kind, at, caption, ...deal } : []
  })
  return [...written, ...deals].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
}

function dealOf(entry: TimelineEntry): Pick<Line, 'text' | 'href'> | undefined {
  const { kind, outcome, unitId, saleId, byName: partnerName } = entry
  const lot = entry.lot ?? ''
  if (kind === 'registration') return { text: joined(t`Registration by ${partnerName}`, endLabel(outcome)) }
  if (kind === 'option' && unitId)
    return { text: joined(t`Option on lot ${lot}`, endLabel(outcome)), href: paths.unit(unitId) }
  if (kind === 'saleStep' && saleId)
    return { text: joined(t`Sale of lot ${lot}`, stepLabel(outcome as SaleStep)), href: paths.sale(saleId) }
  return undefined
}

/** How an option or a registration ended. One that still runs has no label. */
function endLabel(outcome: string | null): string | undefined {
  const labels: Record<string, string> = {
    converted: t`Became a sale`,
    expired: t`Expired`,
    released: t`Released`,
    refused: t`Refused`,
  }
  return labels[outcome ?? '']
}
