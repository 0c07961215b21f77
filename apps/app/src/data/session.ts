import { type Me, refreshSession, type Session } from '@crm/domain/accounts/session-contract'
import { getHealth, type Health } from '@crm/domain/organization/health'
import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'
import { credential, sessionNotes } from '../platform/credential'
import { forgetDownloads } from '../platform/files'
import { serverAddress } from '../platform/server-address'
import { cache } from './cache'
import { checkConnection } from './connection'
import { isRefusal, send } from './transport'

const LAST_SESSION = 'last-session'
/** On a network that neither answers nor fails, the app opens offline after this long. */
const PATIENCE_MS = 2500

class SessionStore {
  status: 'starting' | 'unreachable' | 'ready' = 'starting'
  user: Me | null = null
  /** What the server is set up for. Null until a phone has been told its server. */
  server: Health | null = null
  /** The last session ended by itself, not by choice. */
  expired = false
  token: string | undefined = undefined
  /** The socket hears of a sign-out before its answer comes, and that is no expiry. */
  leaving = false
  renewal: Promise<void> | undefined = undefined

  constructor() {
    makeAutoObservable(
      this,
      { user: observableRef, server: observableRef, token: false, leaving: false, renewal: false },
      { autoBind: true },
    )
  }

  async start(): Promise<void> {
    if (serverAddress() === '') return this.becomeReady(null)
    const impatience = setTimeout(this.resumeOffline, PATIENCE_MS)
    try {
      const [server] = await Promise.all([send(getHealth, {}), this.renew()])
      this.becomeReady(server)
    } catch {
      this.resumeOffline()
      runInAction(() => this.status === 'starting' && (this.status = 'unreachable'))
    } finally {
      clearTimeout(impatience)
    }
  }

  /** Takes the answer of any route that signs someone in. */
  async open({ token, refreshToken, user }: Session): Promise<void> {
    if (refreshToken) await credential.write(refreshToken)
    this.token = token
    this.setUser(user)
    if (this.status === 'unreachable') this.becomeReady(await send(getHealth, {}))
  }

  async close(): Promise<void> {
    sessionNotes.remove(LAST_SESSION)
    await credential.forget()
    this.token = undefined
    this.setUser(null)
  }

  setUser(user: Me | null): void {
    if (user?.id !== this.user?.id) {
      cache.clear()
      forgetDownloads()
    }
    if (JSON.stringify(user) !== JSON.stringify(this.user)) this.user = user
    this.expired = false
    this.remember()
  }

  /** Requests that meet an expired token together share one renewal. */
  renew(): Promise<void> {
    return (this.renewal ??= this.requestToken().finally(() => (this.renewal = undefined)))
  }

  private becomeReady(server: Health | null): void {
    this.server = server
    this.status = 'ready'
    this.remember()
  }

  private remember(): void {
    const { user, server } = this
    if (user && server) sessionNotes.set(LAST_SESSION, JSON.stringify({ user, server }))
  }

  private resumeOffline(): void {
    const last = sessionNotes.get(LAST_SESSION)
    if (this.status === 'ready' || last === null) return
    const { user, server } = JSON.parse(last) as { user: Me; server: Health }
    this.user ??= user
    this.becomeReady(server)
    void checkConnection()
  }

  private async requestToken(): Promise<void> {
    try {
      const refreshToken = (await credential.read()) ?? undefined
      await this.open(await send(refreshSession, { body: { refreshToken } }))
    } catch (error) {
      // Only the server's word signs someone out: a network failure never does.
      if (!isRefusal(error, 'signed_out')) throw error
      const expired = this.user !== null && !this.leaving
      await this.close()
      runInAction(() => (this.expired = expired))
    }
  }
}

export const session = new SessionStore()

export function hadSession(): boolean {
  return sessionNotes.get(LAST_SESSION) !== null
}

/** Runs `start` for each user who signs in, and what it gives back when they go. */
export function whileSignedIn(start: (user: Me) => () => void): () => void {
  let stop: (() => void) | undefined
  const stopWatching = reaction(
    () => (session.status === 'ready' ? session.user?.id : undefined),
    (userId) => {
      stop?.()
      stop = userId && session.user ? start(session.user) : undefined
    },
    { fireImmediately: true },
  )
  return () => {
    stopWatching()
    stop?.()
  }
}
