import { reaction } from 'mobx'
import { session } from '../data/session'

let current: { userId: string; address: string | undefined } | undefined
let interrupted: typeof current

reaction(
  () => session.expired,
  (expired) => expired && (interrupted = current),
)

export function notePlace(address: string | undefined): void {
  if (session.user) current = { userId: session.user.id, address }
}

/** Where this user was when their session ended by itself. It is given once, and to nobody else. */
export function takeInterruptedPlace(userId: string): string | undefined {
  const place = interrupted
  interrupted = undefined
  return place?.userId === userId ? place.address : undefined
}
