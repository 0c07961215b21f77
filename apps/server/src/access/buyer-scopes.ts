import { sql, type SqlBool } from 'kysely'
import type { Reader } from './actor.ts'
import { ALL, type Condition, inProjects, NONE, scope, visibleSales } from './scopes.ts'

// The scopes of what passes between the team and buyers, which no partner sees.

/** Rows of a sale. */
export function ofBuyersSale(
  reader: Reader,
  table: 'withdrawalNotices' | 'signings' | 'signers' | 'payments' | 'snags' | 'attachments',
): Condition {
  const sale = visibleSales(reader)
    .select('sales.id')
    .where(sql<SqlBool>`sales.id = ${sql.ref(`${table}.saleId`)}`)
  const visible = sql<SqlBool>`exists ${sale}`
  return scope(reader.actor, table, { admin: ALL, staff: visible, partner: NONE, client: visible })
}

/** Rows of a project, for its team. */
export function ofTeamsProject(
  { actor }: Reader,
  table: 'stages' | 'reaches' | 'slots' | 'posts' | 'attachments',
  client: Condition = NONE,
): Condition {
  return scope(actor, table, {
    admin: ALL,
    staff: inProjects(actor, `${table}.projectId`),
    partner: NONE,
    client,
  })
}

export function visiblePosts(reader: Reader) {
  const bought = visibleSales(reader).select('sales.projectId').where('step', '<>', 'cancelled')
  return reader.db
    .selectFrom('posts')
    .where(ofTeamsProject(reader, 'posts', sql`posts.project_id in ${bought}`))
}

export function visibleSnags(reader: Reader) {
  return reader.db.selectFrom('snags').where(ofBuyersSale(reader, 'snags'))
}

export function visibleAttachments(reader: Reader) {
  const client = sql<SqlBool>`(${ofBuyersSale(reader, 'attachments')} or shown_with_id in ${visiblePosts(reader).select('posts.id')})`
  return reader.db.selectFrom('attachments').where(ofTeamsProject(reader, 'attachments', client))
}
