import { type Logger, pino } from 'pino'
import { codeOf } from './outages.ts'

export type Log = Logger

export function createLog(level: string): Log {
  // Fastify's own serializer would write a request's address, with its search text or code.
  return pino({ level, serializers: { err: describeError, req: () => undefined } })
}

/** A database or a parser quotes the value that it failed on, so an error with a code is told by that alone. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error }
  const { name, message, stack = '', constraint, routine, syscall } = error as Error & Record<string, unknown>
  const code = codeOf(error) || undefined
  const isPlain = !code && [Error, TypeError, RangeError].some((kind) => error.constructor === kind)
  return {
    type: name,
    code,
    constraint,
    routine,
    syscall,
    message: isPlain ? message.replace(/\S+@\S+|"[^"]*"|\d{6,}/g, '…') : undefined,
    stack: stack
      .replace(message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line))
      .map((line) => line.trim()),
  }
}
