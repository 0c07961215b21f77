import { cuttableLink } from '../../apps/server/test/cuttable-link.ts'
import { test as base } from './fixtures.ts'

// The browser's own offline switch spares sockets and service workers, so the link to the server is cut too.
export const test = base.extend({
  async relay({ serverUrl }, provide) {
    const relay = await cuttableLink(serverUrl)
    await provide(relay)
    relay.close()
  },
  baseURL: ({ relay }, provide) => provide(relay.url),
  network: ({ relay, context }, provide) =>
    provide({
      cut: () => Promise.all([relay.cut(), context.setOffline(true)]),
      mend: () => Promise.all([relay.mend(), context.setOffline(false)]),
    }),
})
