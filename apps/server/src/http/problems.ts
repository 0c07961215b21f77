import { STATUS_CODES } from 'node:http'
import { errorStatus, type Problem, Refusal } from '@crm/domain/errors'
import type { FastifyError } from 'fastify'
import type { Exchange } from './endpoint.ts'

export const MAX_JSON_BYTES = 1024 * 1024

/** Answers any error as an RFC 9457 problem. */
export function sendProblem({ runtime, request, reply }: Exchange, error: FastifyError | Refusal): void {
  const problem = toProblem(error)
  const status = errorStatus[problem.code]
  if (status >= 500)
    runtime.monitor.report(error, `${request.method} ${request.routeOptions.url}`, request.actor?.role)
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
