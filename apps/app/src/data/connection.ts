import { getHealth } from '@crm/domain/organization/health'
import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { setOffline } from '../platform/connectivity'
import { serverAddress } from '../platform/server-address'
import { send, Unreachable } from './transport'

const ANSWER_WITHIN_MS = 5000
const RETRY_MS = 3000

let checking: Promise<void> | undefined
let retry: ReturnType<typeof setTimeout> | undefined

/** Asks the server whether it is there, and goes on asking until it is. One lost request is not yet offline. */
export function checkConnection(): Promise<void> {
  return (checking ??= check().finally(() => (checking = undefined)))
}

export function watchConnection(): () => void {
  const network = addNetworkStateListener(() => void checkConnection())
  const app = AppState.addEventListener('change', (state) => state === 'active' && void checkConnection())
  return () => {
    network.remove()
    app.remove()
    clearTimeout(retry)
  }
}

async function check(): Promise<void> {
  if (serverAddress() === '') return
  clearTimeout(retry)
  const offline = await send(getHealth, {}, { timeoutMs: ANSWER_WITHIN_MS }).then(
    () => false,
    (error: unknown) => error instanceof Unreachable,
  )
  setOffline(offline)
  if (offline) retry = setTimeout(() => void checkConnection(), RETRY_MS)
}
