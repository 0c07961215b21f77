import type { Day } from '@crm/domain/calendar'
import { type Problem, refuse } from '@crm/domain/errors'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Db } from './database.ts'

export { v7 as newId } from 'uuid'

/** `column` is one of `values`. Unlike `in`, it takes an empty list and keeps one statement for any length. */
export function isAnyOf(column: string, values: readonly (string | number)[]) {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`
}

export function contains(text: Expression<unknown>, part: string) {
  return sql<SqlBool>`${text} like ${`%${part.replace(/[\\%_]/g, '\\$&')}%`}`
}

/** A folded column holds every one of these words, in any order. */
export function hasEveryWord(foldedText: Expression<unknown>, words: string[]) {
  return sql<SqlBool>`(${sql.join(
    words.map((word) => contains(foldedText, word)),
    sql` and `,
  )})`
}

/** The rank of a column's value in a list, to sort by a business order rather than by spelling. An index repeats the list. */
export function rankIn(column: string, values: readonly string[]) {
  return sql<number>`array_position(${sql.lit(`{${values.join()}}`)}::text[], ${sql.ref(column)})`
}

export const nextVersion = sql<number>`version + 1`

/** An edit made from a stale screen is refused rather than written over a colleague's. */
export function checkVersion(record: { version: number }, seen: number | undefined): void {
  if (seen !== undefined && seen !== record.version) refuse({ code: 'stale_version' })
}

/** A `catch` handler that turns the violation of one constraint into a refusal. */
export function refuseOn(constraint: string, problem: Problem) {
  return (error: unknown): never => {
    if (error instanceof Error && 'constraint' in error && error.constraint === constraint) refuse(problem)
    throw error
  }
}

/** A time as the API gives it. On a long list this costs far less than a `Date` for each row. */
export function isoTime(column: string) {
  return sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

export function dayIn(timeZone: string, column: string) {
  return sql<Day>`(${sql.ref(column)} at time zone ${timeZone})::date`
}

/** Transactions that give the same name run one after another from here on, on every server process. */
export async function takeTurn(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db)
}
