const listeners = new Set<() => void>()

/** What users have just done is what they will look for first when the network goes. */
export function snapshotsFollowOwnWrite(): void {
  for (const listener of listeners) listener()
}

export function onOwnWrite(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
