/** Lets the page open with no network. Browsers allow it over HTTPS and on localhost only. */
export function keepAppOnDevice(): void {
  // Without it the app works all the same while it is online, so a refusal is no fault.
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => {})
}
