import { STATUS_CODES } from 'node:http'
import { errorStatus, type Problem, Refusal } from '@crm/domain/errors'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

export const MAX_JSON_BYTES = 1024 * 1024

/** Answers any error as an RFC 9457 problem. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = toProblem(error)
  const status = errorStatus[problem.code]
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed')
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
  return { code: 'internal_error' }
}
