import { wordsOf } from '@crm/domain/search-text'
import { sql, type SqlBool } from 'kysely'
import { contains } from '../platform/database/sql.ts'
import type { Reader } from './actor.ts'

/** The ids of the contacts whose name holds this word. It is their whole text that has an index. */
export function contactsNamed({ actor }: Reader, word: string) {
  return sql`(select id from contacts where org_id = ${actor.orgId}
    and ${contains(sql.ref('searchText'), word)} and ${contains(sql.ref('sortName'), word)})`
}

/** Every word is in the lot number or the contact's name of a row of this table. */
export function namesUnitOrContact(reader: Reader, table: 'options' | 'discountRequests', typed: string) {
  const matches = wordsOf(typed).map(
    (word) => sql`${sql.ref(`${table}.id`)} in (
      select id from ${sql.table(table)} where contact_id in ${contactsNamed(reader, word)}
      union all
      select id from ${sql.table(table)} where unit_id in (
        select id from units where org_id = ${reader.actor.orgId} and ${contains(sql.ref('lotSearch'), word)}
      )
    )`,
  )
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`
}
