import type { Dialect } from 'kysely'
import type { ConstructorOptions } from 'pg-boss'

/** All that differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  dialect: Dialect
  bossOptions: ConstructorOptions
  /** Statements that stand in for background processes the engine lacks. */
  upkeep: string[]
  /** Passes on a channel's notifications until the function that it gives is called. */
  listen: (channel: string, listener: Listener) => Promise<() => Promise<void>>
  /** Notifies a channel at once, even while a transaction is under way. */
  announce: (channel: string, payload: string) => Promise<unknown>
  /** Called once the dialect has closed its connections. */
  release?: () => void
}

export interface Listener {
  hear: (payload: string) => void
  /** Called when the connection is lost and when it is back: whatever came in between was missed. */
  onGap: () => void
}

const INT8 = 20
const DATE = 1082
const NUMERIC = 1700

/** Left alone, the two drivers read these types differently. Cents fit a double exactly. */
export const parsers: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (day) => day,
}
