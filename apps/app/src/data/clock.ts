let serverAheadMs = 0

/** The server's time: a device's clock may be wrong, and the demo's can be moved. */
export function now(): Date {
  return new Date(Date.now() + serverAheadMs)
}

export function followServerClock(dateHeader: string | null): void {
  if (dateHeader) serverAheadMs = Date.parse(dateHeader) - Date.now()
}
