interface Frame {
  filename?: string
  function?: string
  lineno?: number
  colno?: number
  in_app?: boolean
}

/** The part of a Sentry event that may leave. */
interface Report {
  event_id?: string
  timestamp?: number
  platform?: string
  /** A route's pattern, never an address. */
  transaction?: string
  tags?: { role?: string | number | boolean | bigint | symbol | null }
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] }
}

/**
 * Rebuilds an event from what cannot be personal: the error's class, where it was thrown, and the user's role.
 * The message goes too, since a database or a parser quotes the value that it failed on.
 */
export function scrub({ event_id, timestamp, platform, transaction, tags, exception }: Report) {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: { frames: stacktrace?.frames?.filter(({ lineno }) => lineno !== undefined).map(placeOf) },
  }))
  return {
    type: undefined,
    level: 'error' as const,
    event_id,
    timestamp,
    platform,
    transaction,
    tags: { role: tags?.role },
    exception: { values },
  }
}

function placeOf({ filename, function: name, lineno, colno, in_app }: Frame): Frame {
  return { filename: filename?.replace(/[?#].*/, ''), function: name, lineno, colno, in_app }
}
