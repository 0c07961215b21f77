import type { Day } from '@crm/domain/calendar'
import type { Problem } from '@crm/domain/errors'
import type { recordHandover } from '@crm/domain/handover/contract'
import type { NewSnag } from '@crm/domain/handover/snag-contract'
import type { Body } from '@crm/domain/route'
import { keptFiles } from '../../platform/kept-files'
import { session } from '../session'
import { changeUnsent, draftAt, unsent } from '../unsent'

type Report = Body<typeof recordHandover>

/** Its photos are the names of kept files. */
export type VisitSnag = NewSnag & { id: string; photoIds: string[] }

/** A handover as this device keeps it, with all that its screen needs to open offline. */
export interface Visit extends Omit<Report, 'on' | 'settlement' | 'snags'> {
  saleId: string
  lot: string
  projectName: string
  buyers: string
  netPrice: number
  step: number
  settlement: Report['settlement'] | null
  snags: VisitSnag[]
  /** The snag whose dialog is open. A phone may close the app while its camera is up. */
  typing?: VisitSnag
  /** From then on it waits to be sent, under this idempotency key. */
  signed?: { on: Day; key: string }
  /** The attachment that each photo became, or null if it cannot be sent. */
  uploads: Record<string, string | null>
  /** The server turned it down, so it waits for its author. */
  refusal?: Problem
}

const PLACE = 'handover:'

export const photoFolderOf = (saleId: string) => `${session.user?.id}/${saleId}`

export function keptVisits(): Visit[] {
  return Object.entries(unsent().drafts).flatMap(([place, text]) =>
    place.startsWith(PLACE) ? (JSON.parse(text) as Visit) : [],
  )
}

export function keptVisit(saleId: string): Visit | undefined {
  return keptVisits().find((visit) => visit.saleId === saleId)
}

/** One that another tab has begun stays as it is. */
export function beginVisit(visit: Visit): void {
  changeUnsent(({ drafts }) => ({ drafts: { [PLACE + visit.saleId]: JSON.stringify(visit), ...drafts } }))
}

export function changeVisit(saleId: string, change: (before: Visit) => Partial<Visit>): void {
  changeUnsent(({ drafts }) => {
    const text = drafts[PLACE + saleId]
    if (!text) return {}
    const before = JSON.parse(text) as Visit
    return { drafts: { ...drafts, [PLACE + saleId]: JSON.stringify({ ...before, ...change(before) }) } }
  })
}

export function dropVisit(saleId: string): void {
  const [, write] = draftAt(PLACE + saleId)
  write('')
  void keptFiles.forget(photoFolderOf(saleId))
}

/** What the buyer reads and signs, without the keys and meters that were offered and not used. */
export function reportOf({ balance, settlement, keys, meters, snags, signedBy, signature }: Visit) {
  return {
    balance,
    settlement: settlement ?? 'paid',
    keys: keys.filter(({ count }) => count > 0),
    meters: meters.filter(({ reading }) => reading.trim() !== ''),
    snags,
    signedBy,
    signature,
  }
}
