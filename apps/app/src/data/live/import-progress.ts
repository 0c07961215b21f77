const listeners = new Set<(share: number) => void>()

/** Hears how much of the user's own import is written, until the function that it gives is called. */
export function onImportProgress(listener: (share: number) => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export function tellImportProgress(share: number): void {
  for (const listener of listeners) listener(share)
}
