import { notFound } from '@crm/domain/errors'
import type { Language } from '@crm/domain/fields'
import type { listNotifications, Notification } from '@crm/domain/inbox/contract'
import { eventKinds } from '@crm/domain/inbox/events'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import { languageOf, type Reader } from '../../access/actor.ts'
import { visibleNotifications } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { wordNotification } from './wording.ts'

export function findNotifications(reader: Reader, query: Query<typeof listNotifications>) {
  const language = query.language ?? languageOf(reader)
  const found = notifications(reader).$if(query.unread === true, (all) =>
    all.where('read', '=', sql.lit(false)),
  )
  return paginate(reader, found, query, {
    by: ['notifications.at', 'notifications.id'],
    order: 'desc',
    present: (row) => present(row, language),
  })
}

export async function getNotification(reader: Reader, id: string): Promise<Notification> {
  const row = await notifications(reader).where('notifications.id', '=', id).executeTakeFirst()
  return present(row ?? notFound(), languageOf(reader))
}

function notifications(reader: Reader) {
  return visibleNotifications(reader)
    .select(['notifications.id', 'userId', 'event', 'params', 'targetId', 'byUserId', 'read', 'at'])
    .select([
      sql<string | null>`(select name from projects where id = project_id)`.as('projectName'),
      sql<string | null>`(select name from users where id = by_user_id)`.as('byName'),
    ])
}

function present(
  row: InferResult<ReturnType<typeof notifications>>[number],
  language: Language,
): Notification {
  return {
    id: row.id,
    userId: row.userId,
    event: row.event,
    ...eventKinds[row.event],
    params: row.params,
    targetId: row.targetId,
    text: wordNotification(row, language),
    read: row.read,
    own: row.byUserId === row.userId,
    at: row.at.toISOString(),
  }
}
