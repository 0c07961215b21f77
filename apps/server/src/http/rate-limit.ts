import { refuse } from '@crm/domain/errors'
import rateLimit from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'

const USERS_REMEMBERED = 50_000

/** Gives the check of a signed-in request. It counts by user or API key, in this process's memory. */
export async function userRateLimit(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, { global: false, cache: USERS_REMEMBERED })
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: ({ apiKey, actor }) => (apiKey ?? actor)?.id ?? '',
  })
  return async (request: FastifyRequest): Promise<void> => {
    const state = await count(request)
    if (!state.isAllowed && state.isExceeded)
      refuse({ code: 'too_many_requests', retryAfterSeconds: state.ttlInSeconds })
  }
}
