import type { NoteKind } from '@crm/domain/prospects/stages'
import { observable, reaction, runInAction } from 'mobx'
import { keptFiles } from '../platform/kept-files'
import { preferences } from '../platform/preferences'
import { forgetTypedValues } from './resumed-values'
import { session } from './session'

export type WrittenKind = Exclude<NoteKind, 'lead'>

export interface QueuedNote {
  id: string
  contactId: string
  contactName: string
  text: string
  kind?: WrittenKind
  /** The server turned it down, so it stays until its author has seen that. */
  refused?: true
}

/** What a user has written on this device and the server does not have. It outlives their session. */
interface Unsent {
  /** By the place where each is being typed. */
  drafts: Record<string, string>
  /** Reservations that wait for the answer to a discount request, by its id. */
  deals: Record<string, unknown>
  /** Oldest first. */
  notes: QueuedNote[]
  /** Where a new admin stands with the checklist. */
  firstRun?: 'started' | 'over'
}

const NOTHING: Unsent = { drafts: {}, deals: {}, notes: [] }
const keyOf = (userId: string) => `unsent:${userId}`
const current = observable.box(NOTHING, { deep: false })

reaction(stored, (theirs) => current.set(theirs), { fireImmediately: true })

export function unsent(): Unsent {
  return current.get()
}

/** Starts from what is stored, which another tab may have changed. */
export function changeUnsent(change: (before: Unsent) => Partial<Unsent>): void {
  if (!session.user) return
  const before = stored()
  const after = { ...before, ...change(before) }
  preferences.set(keyOf(session.user.id), JSON.stringify(after))
  runInAction(() => current.set(after))
}

export function discardUnsent(userId: string): void {
  preferences.remove(keyOf(userId))
  void keptFiles.forget(userId)
  forgetTypedValues()
}

/** A text that stays when its screen is left, for an `observer` component. */
export function draftAt(place: string) {
  const write = (text: string) =>
    changeUnsent(({ drafts: { [place]: _, ...others } }) => ({
      drafts: text === '' ? others : { ...others, [place]: text },
    }))
  return [unsent().drafts[place] ?? '', write] as const
}

function stored(): Unsent {
  const text = session.user && preferences.get(keyOf(session.user.id))
  return text ? (JSON.parse(text) as Unsent) : NOTHING
}
