import type { Route } from '@crm/domain/route'
import { isOffline } from '../../platform/connectivity'
import { api } from '../api'
import { checkConnection } from '../connection'
import { session } from '../session'
import { type RouteInput, type RouteResult, Unreachable } from '../transport'

/** Reads from the server, or from the snapshots while the banner says that the app is offline. */
export async function readOrRecall<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteResult<R>> {
  if (!isOffline()) {
    try {
      return await api(route, input)
    } catch (error) {
      if (error instanceof Unreachable) await checkConnection()
      if (!isOffline()) throw error
    }
  }
  const offline = await import('./recall').catch(() => undefined)
  const recalled = session.user && (await offline?.recall(route, input, session.user))
  if (!recalled) throw new Unreachable('This is not kept on the device')
  return recalled as RouteResult<R>
}
