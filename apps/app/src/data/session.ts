import { type Me, refreshSession, type Session, signOut } from '@crm/domain/accounts/session-contract'
import { getHealth } from '@crm/domain/organization/contract'
import type { Route } from '@crm/domain/route'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'
import { credential } from '../platform/credential'
import { forgetDownloads } from '../platform/files'
import { cache } from './cache'
import { isRefusal, type RouteInput, type RouteResult, send } from './transport'

class SessionStore {
  status: 'starting' | 'unreachable' | 'ready' = 'starting'
  user: Me | null = null
  /** The last session ended by itself, not by choice. */
  expired = false
  demo = false
  token: string | undefined = undefined
  renewal: Promise<void> | undefined = undefined

  constructor() {
    makeAutoObservable(this, { user: observableRef, token: false, renewal: false }, { autoBind: true })
  }

  async start(): Promise<void> {
    const health = await Promise.all([send(getHealth, {}), this.renew()]).then(
      ([answer]) => answer,
      () => undefined,
    )
    runInAction(() => {
      this.status = health ? 'ready' : 'unreachable'
      this.demo = health?.demo ?? false
    })
  }

  /** Takes the answer of any route that signs someone in. */
  async open({ token, refreshToken, user }: Session): Promise<void> {
    if (refreshToken) await credential.write(refreshToken)
    this.token = token
    this.setUser(user)
  }

  async signOut(): Promise<void> {
    await api(signOut, {})
    await this.close()
  }

  setUser(user: Me | null): void {
    if (user?.id !== this.user?.id) {
      cache.clear()
      forgetDownloads()
    }
    this.user = user
    this.expired = false
  }

  /** Requests that meet an expired token together share one renewal. */
  renew(): Promise<void> {
    return (this.renewal ??= this.requestToken().finally(() => (this.renewal = undefined)))
  }

  private async requestToken(): Promise<void> {
    try {
      const refreshToken = (await credential.read()) ?? undefined
      await this.open(await send(refreshSession, { body: { refreshToken } }))
    } catch (error) {
      // Only the server's word signs someone out: a network failure never does.
      if (!isRefusal(error, 'signed_out')) throw error
      const expired = this.user !== null
      await this.close()
      runInAction(() => (this.expired = expired))
    }
  }

  private async close(): Promise<void> {
    await credential.forget()
    this.token = undefined
    this.setUser(null)
  }
}

export const session = new SessionStore()

/** Calls a route as the signed-in user, renewing the token when it has run out. */
export async function api<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteResult<R>> {
  const caller = session.user?.id
  try {
    return await send(route, input, session.token)
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error
    await session.renew()
    // Another tab may have signed someone else in, and this request is not theirs.
    if (!session.user || session.user.id !== caller) throw error
    return send(route, input, session.token)
  }
}
