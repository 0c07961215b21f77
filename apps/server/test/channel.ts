import { Socket } from 'phoenix'
import { expect, onTestFinished } from 'vitest'
import { testServer } from './server.ts'

/** A user's socket, through the official client. `heard` lists the events of every topic that it joins. */
export async function listenAs(user, projects: { id: string }[] = [], url?: string) {
  const address = (url ?? (await testServer()).url).replace('http', 'ws')
  const socket = new Socket(`${address}/socket`, {
    authToken: user.session?.token ?? 'none',
    transport: WebSocket,
    reconnectAfterMs: () => 50,
    rejoinAfterMs: () => 50,
  })
  const heard = []
  const closes = []
  socket.onClose(({ code }) => closes.push(code))
  onTestFinished(() => socket.disconnect())
  const opened = await new Promise((resolve) => {
    socket.onOpen(() => resolve(true))
    socket.onError(() => resolve(false))
    socket.connect()
  })

  function join(topic: string) {
    const channel = socket.channel(topic)
    for (const event of ['unit', 'notification', 'changed', 'progress'])
      channel.on(event, (payload) => heard.push({ event, ...payload }))
    channel.onClose(() => heard.push({ event: 'closed', topic }))
    return new Promise((resolve) => {
      channel
        .join()
        .receive('ok', () => resolve('ok'))
        .receive('error', ({ reason }) => {
          channel.rejoinTimer.reset()
          resolve(reason)
        })
    })
  }

  /** Signals keep their order, so once the user's own has come back, every earlier one has been passed on. */
  async function settled() {
    await user.post('/notifications/read', { targetId: user.id })
    await expect.poll(() => heard.at(-1)).toEqual({ event: 'changed', subject: 'inbox' })
    return heard.splice(0).slice(0, -1)
  }

  if (!opened) socket.disconnect()
  const joins =
    opened && (await Promise.all([`user:${user.id}`, ...projects.map(({ id }) => `project:${id}`)].map(join)))
  // What was signalled just before the join may still be on its way.
  if (opened) await settled()
  return { opened, joins, join, heard, closes, settled, socket }
}
