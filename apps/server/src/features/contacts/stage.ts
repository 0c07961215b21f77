import type { ProspectStage } from '@crm/domain/prospects/stages'
import { type Expression, sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleNotes, visibleOptions, visibleSales } from '../../access/scopes.ts'

/** The contacts of whom each fact is true, as far as the reader may know, the strongest fact first. */
function facts(reader: Reader) {
  const buyers = visibleSales(reader)
    .innerJoin('saleBuyers', 'saleBuyers.saleId', 'sales.id')
    .select('contactId')
  const optioned = visibleOptions(reader).select('contactId').where('contactId', 'is not', null)
  const spokenTo = visibleNotes(reader)
    .select('contactId')
    .where(sql<SqlBool>`kind in ('call', 'visit')`)
  return Object.entries<Expression<unknown>>({
    buyer: buyers.where('step', '<>', 'cancelled'),
    option: optioned.where('status', '=', 'active').where('expiresAt', '>', reader.now),
    lost: sql`(select contact_id from prospects where org_id = ${reader.actor.orgId} and lost_reason is not null)`,
    inTouch: sql`(${spokenTo} union all ${optioned} union all ${buyers})`,
  })
}

const isAmongThem = (contacts: Expression<unknown>) =>
  sql`exists (select from ${contacts} as them where contact_id = contacts.id)`

/** To select beside `contacts`. */
export function stageOfContact(reader: Reader) {
  const cases = facts(reader).map(
    ([stage, contacts]) => sql`when ${isAmongThem(contacts)} then ${sql.lit(stage)}`,
  )
  return sql<ProspectStage>`case ${sql.join(cases, sql` `)} else 'new' end`
}

/** The same rule as conditions, which the database can turn into joins. */
export function isAtStage(reader: Reader, stage: ProspectStage) {
  const all = facts(reader)
  const decisive = all.slice(0, all.findIndex(([name]) => name === stage) + 1 || undefined)
  const conditions = decisive.map(([name, contacts]) =>
    name === stage ? isAmongThem(contacts) : sql`not ${isAmongThem(contacts)}`,
  )
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`
}

export function isStillLooking(reader: Reader) {
  return sql<SqlBool>`${stageOfContact(reader)} not in ('buyer', 'lost')`
}
