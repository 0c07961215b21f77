import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** A relay to a server on loopback, which can be cut as a network is: open sockets die and new ones fail. */
export async function cuttableLink(serverUrl: string) {
  const sockets = new Set()
  let cut = false
  const relay = createServer((near) => {
    if (cut) return near.destroy()
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1')
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from)
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to)
    }
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')

  function setCut(isCut: boolean) {
    cut = isCut
    if (cut) for (const socket of sockets) socket.destroy()
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut: () => setCut(true),
    mend: () => setCut(false),
    close() {
      setCut(true)
      relay.close()
    },
  }
}
