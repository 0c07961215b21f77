import { signOut as signOutRoute } from '@crm/domain/accounts/session-contract'
import type { Route } from '@crm/domain/route'
import { checkConnection } from './connection'
import { reportError } from './monitoring'
import { session } from './session'
import { isRefusal, type RouteInput, type RouteResult, send, Unreachable } from './transport'

/** Calls a route as the signed-in user. */
export async function api<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteResult<R>> {
  try {
    return await sendWithLiveToken(route, input)
  } catch (error) {
    if (error instanceof Unreachable) void checkConnection()
    if (isRefusal(error, 'internal_error')) reportError(error, `${route.method} /api${route.path}`)
    throw error
  }
}

async function sendWithLiveToken<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteResult<R>> {
  const caller = session.user?.id
  try {
    return await send(route, input, { token: session.token })
  } catch (error) {
    if (!isRefusal(error, 'signed_out') || !session.user) throw error
    await session.renew()
    // Another tab may have signed someone else in, and this request is not theirs.
    if (!session.user || session.user.id !== caller) throw error
    return send(route, input, { token: session.token })
  }
}

export async function signOut(): Promise<void> {
  session.leaving = true
  try {
    await api(signOutRoute, {})
    await session.close()
  } finally {
    session.leaving = false
  }
}
