import { getMe, type Me } from '@crm/domain/accounts/session-contract'
import {
  type ChannelEvents,
  projectTopic,
  SOCKET_PATH,
  type Subject,
  userTopic,
} from '@crm/domain/live/channel'
import { MAX_PAGE_SIZE } from '@crm/domain/route'
import { listProjects } from '@crm/domain/stock/project-contract'
import { type Channel, Socket } from 'phoenix'
import { isOffline, onConnectivityChange } from '../../platform/connectivity'
import { serverAddress } from '../../platform/server-address'
import { api } from '../api'
import { CONTACTS } from '../offline/snapshots'
import { SnapshotSync } from '../offline/sync'
import { session } from '../session'
import { tellImportProgress } from './import-progress'
import { refresh } from './refresh'

const TICK_MS = 30_000

const socketOptions = {
  authToken: () => session.token ?? '',
  // Spread out, so that a restarted server does not meet everyone in the same instant.
  reconnectAfterMs: (tries: number) => Math.min(250 * 2 ** tries, 5000) * (0.5 + Math.random()),
  reconnectWhenHidden: true,
}

/** Keeps one user's screens and snapshots current, until it is stopped. */
export class LiveUpdates {
  readonly #user: Me
  readonly #snapshots: SnapshotSync | undefined
  readonly #projects = new Map<string, Channel>()
  readonly #stops: (() => void)[]
  #stopped = false
  readonly #socket = new Socket(serverAddress().replace('http', 'ws') + SOCKET_PATH, socketOptions)

  constructor(user: Me, onNotification: (payload: ChannelEvents['notification']) => void) {
    this.#user = user
    this.#snapshots = user.role === 'client' ? undefined : new SnapshotSync(user.id)
    const own = this.#socket.channel(userTopic(user.id))
    own.on('changed', ({ subject }: ChannelEvents['changed']) => this.#changed(subject))
    own.on('notification', (payload: ChannelEvents['notification']) => {
      refresh('inbox', 'sales')
      onNotification(payload)
    })
    own.on('progress', ({ share }: ChannelEvents['progress']) => tellImportProgress(share))
    // The channel replays nothing, so each join reads everything again.
    own.join().receive('ok', () => this.#catchUp({ atOnce: true }))
    // The client would retry a spent token for ever. This call renews it, or signs the user out.
    this.#socket.onClose(() => this.#readUser())
    this.#socket.connect()

    const ticking = setInterval(() => this.#tick(), TICK_MS)
    this.#stops = [
      () => clearInterval(ticking),
      onConnectivityChange((online) => online && this.#reconnect()),
    ]
  }

  stop(): void {
    this.#stopped = true
    for (const stop of this.#stops) stop()
    this.#snapshots?.stop()
    this.#socket.disconnect()
  }

  #changed(subject: Subject): void {
    if (subject === 'access') {
      this.#readUser()
      return this.#catchUp({ atOnce: true })
    }
    refresh(subject)
    if (subject === 'stock') this.#catchUp({ atOnce: false })
    if (subject === 'contacts') this.#snapshots?.markStale(CONTACTS)
  }

  // A failure here means that the connection has gone again, and its return starts over.
  #catchUp({ atOnce }: { atOnce: boolean }): void {
    this.#joinProjects()
      .then((projectIds) => {
        refresh(atOnce ? 'access' : 'stock')
        this.#snapshots?.follow(projectIds, { atOnce })
      })
      .catch(() => {})
  }

  async #joinProjects(): Promise<string[]> {
    const projectIds = this.#user.role === 'client' ? [] : await visibleProjectIds()
    for (const id of projectIds) if (!this.#stopped && !this.#projects.has(id)) this.#joinProject(id)
    // The server answers in order, so once it has answered this, nothing more can be missed.
    await new Promise((resolve) => this.#socket.ping(resolve) || resolve(undefined))
    return projectIds
  }

  #joinProject(id: string): void {
    const channel = this.#socket.channel(projectTopic(id))
    this.#projects.set(id, channel)
    channel.on('unit', () => {
      refresh('stock')
      this.#snapshots?.markStale(id)
    })
    channel.onClose(() => void this.#projects.delete(id))
    channel.join().receive('error', () => channel.leave())
  }

  #readUser(): void {
    if (this.#stopped || isOffline()) return
    api(getMe, {}).then(
      (me) => this.#stopped || session.setUser(me),
      () => {},
    )
  }

  // A socket that lived through a cut may be dead without knowing it.
  #reconnect(): void {
    this.#socket.disconnect()
    this.#socket.connect()
  }

  #tick(): void {
    if (isOffline()) return
    // With nothing to fetch, this only moves the snapshots' date. Behind a proxy that lets no socket through, it polls.
    if (this.#socket.isConnected()) this.#snapshots?.syncWithin(0)
    else this.#catchUp({ atOnce: true })
  }
}

async function visibleProjectIds(cursor?: string): Promise<string[]> {
  const { items, nextCursor } = await api(listProjects, { query: { limit: MAX_PAGE_SIZE, cursor } })
  return [...items.map(({ id }) => id), ...(nextCursor ? await visibleProjectIds(nextCursor) : [])]
}
