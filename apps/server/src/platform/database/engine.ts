import type { Dialect } from 'kysely'
import type { ConstructorOptions } from 'pg-boss'

/** All that differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  dialect: Dialect
  bossOptions: ConstructorOptions
  /** Statements that stand in for background processes the engine lacks. */
  upkeep: string[]
  /** Called once the dialect has closed its connections. */
  release?: () => void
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
