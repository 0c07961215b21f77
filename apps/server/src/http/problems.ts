import { STATUS_CODES } from 'node:http'
import { errorStatus, type Problem, Refusal } from '@crm/domain/errors'
import { MAX_JSON_BYTES } from '@crm/domain/fields'
import type { FastifyError } from 'fastify'
import { isDatabaseOutage, isDiskFull } from '../platform/outages.ts'
import type { Exchange } from './endpoint.ts'

const OUTAGE_RETRY_SECONDS = 2

/** Answers any error as an RFC 9457 problem. */
export function sendProblem({ runtime, request, reply }: Exchange, error: FastifyError | Refusal): void {
  const problem = toProblem(error)
  const status = errorStatus[problem.code]
  if (problem.code === 'too_many_requests') reply.header('retry-after', problem.retryAfterSeconds)
  if (status === 503) reply.header('retry-after', OUTAGE_RETRY_SECONDS)
  if (status >= 500)
    runtime.monitor.report(
      error instanceof Refusal ? (error.cause ?? error) : error,
      `${request.method} ${request.routeOptions.url}`,
      request.actor?.role,
    )
  void reply
    .status(status)
    .type('application/problem+json')
    .send({ type: 'about:blank', title: STATUS_CODES[status], status, ...problem })
}

function toProblem(error: FastifyError | Refusal): Problem {
  if (error instanceof Refusal) return error.problem
  if (error.statusCode === 413) return { code: 'too_large', maxBytes: MAX_JSON_BYTES }
  if (error.statusCode !== undefined && error.statusCode < 500)
    return { code: 'malformed_request', errors: [] }
  if (isDiskFull(error)) return { code: 'storage_full' }
  return { code: isDatabaseOutage(error) ? 'unavailable' : 'internal_error' }
}
