import { Refusal, refuse } from '@crm/domain/errors'
import type { Route } from '@crm/domain/route'
import type { FastifyRequest } from 'fastify'
import type { Context, Tx } from '../access/actor.ts'
import type { Upload } from '../platform/files.ts'
import { sha256 } from '../platform/secrets.ts'
import type { Work } from '../platform/work.ts'

const KEY_LIFE_MS = 24 * 60 * 60 * 1000
const MAX_KEY_LENGTH = 200

/** Makes a repeat of a creating request answer with the record that the first one made. */
export function idempotencyOf(route: Route, request: FastifyRequest, { file }: { file?: Upload }) {
  const key = request.headers['idempotency-key']
  if (!route.creates || typeof key !== 'string' || key === '') return undefined
  if (key.length > MAX_KEY_LENGTH) {
    refuse({
      code: 'malformed_request',
      errors: [{ field: 'Idempotency-Key', code: 'too_long', limit: MAX_KEY_LENGTH }],
    })
  }
  const slot = { route: route.path, key }
  const requestHash = sha256(
    JSON.stringify([request.params, request.query, request.body, file && sha256(file.content)]),
  )

  async function recall({ db, actor, now }: Context): Promise<string | undefined> {
    const earlier = await db
      .selectFrom('idempotencyKeys')
      .select(['recordId', 'requestHash'])
      .where(({ and }) => and({ ...slot, userId: actor.id }))
      .where('expiresAt', '>', now)
      .executeTakeFirst()
    if (earlier && earlier.requestHash !== requestHash) refuse({ code: 'idempotency_key_reused' })
    return earlier?.recordId
  }

  return {
    async once(context: Context, perform: () => Promise<string>): Promise<string> {
      try {
        return await perform()
      } catch (error) {
        // A repeat is always refused, at the latest when its key is stored, and must not hear "Unit just taken".
        const winner = error instanceof Refusal ? await recall(context) : undefined
        if (winner === undefined) throw error
        return winner
      }
    },

    async remember({ db, actor, now }: Tx, recordId: string): Promise<void> {
      const entry = { requestHash, recordId, expiresAt: new Date(now.getTime() + KEY_LIFE_MS) }
      const { numInsertedOrUpdatedRows } = await db
        .insertInto('idempotencyKeys')
        .values({ ...slot, ...entry, orgId: actor.orgId, userId: actor.id })
        .onConflict((conflict) =>
          conflict
            .columns(['userId', 'route', 'key'])
            .doUpdateSet(entry)
            .where('idempotencyKeys.expiresAt', '<=', now),
        )
        .executeTakeFirstOrThrow()
      if (numInsertedOrUpdatedRows === 0n) refuse({ code: 'idempotency_key_reused' })
    },
  }
}

export async function forgetOldIdempotencyKeys({ db, now }: Work): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('expiresAt', '<=', now).execute()
}
