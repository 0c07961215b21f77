import type { LookupAddress } from 'node:dns'
import { lookup } from 'node:dns/promises'
import http from 'node:http'
import https from 'node:https'
import ipaddr from 'ipaddr.js'

const TIMEOUT_MS = 15_000

interface Options {
  allowPrivate: boolean
  addressesOf?: (host: string) => Promise<LookupAddress[]>
}

export type Courier = ReturnType<typeof createCourier>

/** Posts to addresses that users give, which must not reach into the operator's own network. */
export function createCourier({
  allowPrivate,
  addressesOf = (host) => lookup(host, { all: true }),
}: Options) {
  async function resolve(url: string) {
    const addresses = await addressesOf(new URL(url).hostname.replace(/^\[|\]$/g, '')).catch(() => [])
    const isPublic = addresses.every(({ address }) => ipaddr.process(address).range() === 'unicast')
    if (!isPublic && !allowPrivate) return 'refused'
    return addresses.length > 0 ? addresses : 'unreachable'
  }

  return {
    refuses: async (url: string) => (await resolve(url)) === 'refused',

    /** Gives the answer's status. It follows no redirection. */
    async post(
      url: string,
      headers: Record<string, string>,
      body: string,
    ): Promise<number | 'refused' | 'unreachable'> {
      const addresses = await resolve(url)
      if (typeof addresses === 'string') return addresses
      const options = {
        method: 'POST',
        headers,
        agent: false,
        signal: AbortSignal.timeout(TIMEOUT_MS),
        // The very addresses that were checked: a second lookup could give others.
        autoSelectFamily: true,
        lookup: (_host, _options, done) => done(null, addresses),
      } satisfies http.RequestOptions & { autoSelectFamily: true }
      return new Promise((settle) => {
        const request = (new URL(url).protocol === 'https:' ? https : http).request(
          url,
          options,
          (response) => {
            settle(response.statusCode ?? 'unreachable')
            response.destroy()
          },
        )
        request.on('error', () => settle('unreachable')).end(body)
      })
    },
  }
}
