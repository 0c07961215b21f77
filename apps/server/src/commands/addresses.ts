import { isIPv6 } from 'node:net'
import { networkInterfaces } from 'node:os'
import { issueSetupCode } from '../features/accounts/setup-codes.ts'
import type { Runtime } from '../platform/runtime.ts'
import type { Settings } from '../platform/settings.ts'

export const EVERY_INTERFACE = '0.0.0.0'

/** The address at which people open the app. */
export function addressOf({ publicUrl, host, port }: Settings): string {
  if (publicUrl) return publicUrl
  const name = host === EVERY_INTERFACE || host === '::' ? localNetworkAddress() : host
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`
}

export async function setUpLink(runtime: Runtime, address: string): Promise<string> {
  return `${address}/setup?code=${await issueSetupCode(runtime.newWork())}`
}

function localNetworkAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat()
  return interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
}
