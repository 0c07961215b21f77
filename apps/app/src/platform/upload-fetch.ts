/** A phone's fetch does not tell how far an upload has got, so its button shows a spinner instead. */
export function fetchWithProgress(_onProgress: (share: number) => void): typeof fetch {
  return fetch
}
