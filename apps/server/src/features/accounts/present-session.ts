import type { Me, Session } from '@crm/domain/accounts/session-contract'
import { type Actor } from '../../access/actor.ts'
import { loadActor } from '../../access/load-actors.ts'
import type { Exchange } from '../../http/endpoint.ts'
import { type OpenedSession, SESSION_SECONDS } from './sessions.ts'

const COOKIE = 'crm_session'
const COOKIE_PATH = '/api/auth'

export async function presentSession(exchange: Exchange, opened: OpenedSession): Promise<Session> {
  const { runtime, reply } = exchange
  const work = runtime.newWork()
  const actor = await loadActor(work, opened.id)
  const token = await runtime.tokens.sign(
    { sid: opened.id, uid: actor.id, orgId: actor.orgId, role: actor.role },
    work.now,
  )
  if (opened.refreshToken && usesCookies(exchange)) {
    reply.setCookie(COOKIE, opened.refreshToken, {
      path: COOKIE_PATH,
      httpOnly: true,
      sameSite: 'strict',
      secure: runtime.settings.publicUrl?.startsWith('https:') || exchange.request.protocol === 'https',
      maxAge: SESSION_SECONDS,
    })
  }
  const inCookieOnly = opened.browser && usesCookies(exchange)
  return { token, refreshToken: inCookieOnly ? undefined : opened.refreshToken, user: presentMe(actor) }
}

export function presentMe({ id, orgId, role, name, email, language, pushEnabled, org }: Actor): Me {
  const organization = {
    name: org.name,
    timeZone: org.timeZone,
    legalRules: org.legalRules,
    optionDays: org.optionDays,
  }
  return { id, orgId, role, name, email, language, pushEnabled, organization }
}

export function sessionCookie(exchange: Exchange): string | undefined {
  return usesCookies(exchange) ? exchange.request.cookies[COOKIE] : undefined
}

export function clearSessionCookie(exchange: Exchange): void {
  if (usesCookies(exchange)) exchange.reply.clearCookie(COOKIE, { path: COOKIE_PATH })
}

// A cookie is shared by every tab, and in the demo each tab has its own user.
function usesCookies({ runtime }: Exchange): boolean {
  return !runtime.settings.demo
}
