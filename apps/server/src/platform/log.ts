import { type Logger, pino } from 'pino'

export type Log = Logger

export function createLog(level: string): Log {
  return pino({ level, serializers: { err: describeError } })
}

// A database error's `detail` quotes the row, which may be a buyer's, so only these fields are kept.
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) }
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack }
}
