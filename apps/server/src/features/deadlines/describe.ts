import type { Deadline } from '@crm/domain/deadlines/contract'
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import type { Tables } from '../../platform/database/tables.ts'

/** Leaves out what is over, and adds the names that a list or a mail shows. */
export function describeDeadlines(deadlines: SelectQueryBuilder<Tables, 'deadlines', object>, now: Date) {
  const nameOf = (column: string) =>
    sql`(select coalesce(company_name, trim(first_name || ' ' || last_name)) from contacts where id = ${sql.ref(column)})`
  return deadlines
    .where(sql<SqlBool>`(over_at is null or over_at > ${now})`)
    .select(['id', 'kind', 'dueOn', 'subjectId', 'amount'])
    .select([
      sql<
        Deadline['targetType']
      >`case when sale_id is not null then 'sale' when unit_id is not null then 'unit' else 'contact' end`.as(
        'targetType',
      ),
      sql<string>`coalesce(sale_id, unit_id, contact_id)`.as('targetId'),
      sql<
        string | null
      >`coalesce(${nameOf('deadlines.subjectId')}, (select name from documents where id = subject_id), (select stage_name from fund_calls where id = subject_id))`.as(
        'subject',
      ),
      sql<string | null>`(select lot from units where id = unit_id)`.as('lot'),
      sql<string | null>`(select name from projects where id = project_id)`.as('projectName'),
      nameOf('deadlines.contactId').$castTo<string | null>().as('contactName'),
    ])
}
