import { addNote, getContact } from '@crm/domain/contacts/contract'
import type { Named } from '@crm/domain/fields'
import { onConnectivityChange } from '../platform/connectivity'
import { newId } from '../platform/ids'
import { api } from './api'
import { cache } from './cache'
import { snapshotsFollowOwnWrite } from './offline/own-writes'
import { session } from './session'
import { isRefusal } from './transport'
import { changeUnsent, type QueuedNote, unsent, type WrittenKind } from './unsent'

const RETRY_MS = 10_000
const FINAL_REFUSALS = ['not_found', 'not_allowed', 'invalid_fields', 'idempotency_key_reused'] as const

let sending = false

/** A note is kept on the device first. Its id goes with it, so that sending it twice adds it once. */
export function queueNote(contact: Named, text: string, kind: WrittenKind): void {
  const note = { id: newId(), contactId: contact.id, contactName: contact.name, text, kind }
  changeUnsent(({ notes }) => ({ notes: [...notes, note] }))
  sendQueued()
}

export function dropNote({ id }: QueuedNote): void {
  changeUnsent(({ notes }) => ({ notes: notes.filter((note) => note.id !== id) }))
}

/** Sends what is waiting now, and whenever there is a new chance, until it is stopped. */
export function keepSendingNotes(): () => void {
  sendQueued()
  const retrying = setInterval(sendQueued, RETRY_MS)
  const stopListening = onConnectivityChange((online) => online && sendQueued())
  return () => {
    clearInterval(retrying)
    stopListening()
  }
}

function sendQueued(): void {
  if (sending) return
  sending = true
  // Any failure that is not final leaves the note first in line.
  void sendInOrder()
    .catch(() => {})
    .finally(() => (sending = false))
}

async function sendInOrder(): Promise<void> {
  const author = session.user?.id
  const note = unsent().notes.find(({ refused }) => !refused)
  if (!note) return
  const { id, contactId, text, kind } = note
  try {
    await api(addNote, { params: { id: contactId }, body: { id, text, kind } })
    // It stays on screen until the contact has been read again with it. A call or a visit also moves the stage and To do.
    await cache.invalidateQueries(kind === 'note' ? { queryKey: [getContact.path] } : {})
    snapshotsFollowOwnWrite()
    dropNote(note)
  } catch (error) {
    if (!FINAL_REFUSALS.some((code) => isRefusal(error, code))) throw error
    changeUnsent(({ notes }) => ({
      notes: notes.map((each) => (each.id === id ? { ...each, refused: true } : each)),
    }))
  }
  if (session.user?.id === author) await sendInOrder()
}
