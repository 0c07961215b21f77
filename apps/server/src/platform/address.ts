import { isIPv6 } from 'node:net'
import { networkInterfaces } from 'node:os'
import type { Settings } from './settings.ts'

export const EVERY_INTERFACE = '0.0.0.0'

/** The address at which people open the app. It never comes from a request, whose headers anyone can write. */
export function addressOf({ publicUrl, host, port }: Settings): string {
  if (publicUrl) return publicUrl
  const name = host === EVERY_INTERFACE || host === '::' ? localNetworkAddress() : host
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`
}

function localNetworkAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat()
  return interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
}
