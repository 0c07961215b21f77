import { Refusal } from '@crm/domain/errors'
import { LOST_FILES } from '../platform/backup/manifest.ts'
import { codeOf } from '../platform/outages.ts'

const NAMED = 10

/** One line for an operator: no stack, and none of the row that a database error carries. */
export function reasonOf(error: unknown): string {
  if (error instanceof Refusal) return `the file store failed (${reasonOf(error.cause)})`
  return error instanceof Error ? error.message || codeOf(error) : String(error)
}

export function listOfLost(lost: string[]): string {
  const more =
    lost.length > NAMED ? [`… and ${lost.length - NAMED} more: see ${LOST_FILES} in the archive`] : []
  return [...lost.slice(0, NAMED), ...more].join('\n')
}
