import type { Role } from '@crm/domain/accounts/roles'
import { authorize, refuse } from '@crm/domain/errors'
import type { KeyScope } from '@crm/domain/integrations/contract'
import type { FastifyRequest } from 'fastify'
import { type Actor, type Context } from '../access/actor.ts'
import { actingFor, loadActors } from '../access/load-actors.ts'
import { batched } from '../platform/batched.ts'
import type { Row } from '../platform/database/tables.ts'
import type { Runtime } from '../platform/runtime.ts'
import { sha256 } from '../platform/secrets.ts'

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null
    apiKey: Row<'apiKeys'> | null
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

export async function actorOfToken(runtime: Runtime, token: string | undefined): Promise<Actor | undefined> {
  const sessionId = token && (await runtime.tokens.sessionIdOf(token, runtime.clock()))
  return sessionId ? actorOfSession(runtime, sessionId) : undefined
}

const actorOfSession = batched((runtime: Runtime, ids: readonly string[]) =>
  loadActors(runtime.newWork(), ids),
)

/** Runs before the body is read, so that an outsider learns nothing from validation and uploads nothing. */
export async function authenticate(
  runtime: Runtime,
  request: FastifyRequest,
  roles: readonly Role[],
): Promise<void> {
  request.actor = (await actorOfToken(runtime, bearerToken(request))) ?? refuse({ code: 'signed_out' })
  authorize(roles.includes(request.actor.role))
}

/** A key acts for the admin who made it, on the few routes that take one. */
export async function authenticateKey(
  runtime: Runtime,
  request: FastifyRequest,
  scope: KeyScope,
): Promise<void> {
  const { db } = runtime.newWork()
  const key = await db
    .selectFrom('apiKeys')
    .selectAll()
    .where('secretHash', '=', sha256(bearerToken(request) ?? ''))
    .executeTakeFirst()
  request.apiKey = key ?? refuse({ code: 'signed_out' })
  authorize(request.apiKey.scopes.includes(scope))
  request.actor = await actingFor(db, request.apiKey.orgId, request.apiKey.byUserId)
}

export function contextOf({ runtime, request }: { runtime: Runtime; request: FastifyRequest }): Context {
  return { ...runtime.newWork(), actor: request.actor ?? refuse({ code: 'signed_out' }) }
}
