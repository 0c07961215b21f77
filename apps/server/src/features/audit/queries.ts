import {
  auditActions,
  type AuditEntry,
  type AuditValue,
  type listAuditEntries,
  subjectOfAction,
} from '@crm/domain/audit/contract'
import type { Query } from '@crm/domain/route'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleAuditEntries } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf } from '../../platform/database/sql.ts'

// Ids are unique across tables, so at most one of these answers.
const targetName = sql<string | null>`coalesce(
  (select name from users where id = target_id),
  (select lot || ' · ' || name from units join projects on projects.id = project_id where units.id = target_id),
  (select name from projects where id = target_id),
  (select name from templates where id = target_id),
  (select name from organizations where id = target_id),
  (select coalesce(company_name, trim(first_name || ' ' || last_name)) from contacts where id = target_id),
  (select coalesce(gone.changes #>> '{lot,from}', gone.changes #>> '{name,from}') from audit_entries as gone
    where gone.org_id = audit_entries.org_id and gone.action in ('unitDeleted', 'templateDeleted')
      and gone.target_id = audit_entries.target_id limit 1)
)`

export function findAuditEntries(reader: Reader, query: Query<typeof listAuditEntries>) {
  const { subject, userId } = query
  let found = visibleAuditEntries(reader)
    .select(['id', 'action', 'byUserId', 'targetId', 'changes', 'at', targetName.as('targetName')])
    .select(sql<string>`(select name from users where id = by_user_id)`.as('byName'))
  if (subject)
    found = found.where(
      isAnyOf(
        'action',
        auditActions.filter((action) => subject.includes(subjectOfAction[action])),
      ),
    )
  if (userId) found = found.where('byUserId', '=', userId)
  return paginate(reader, found, query, {
    by: ['at', 'id'],
    order: 'desc',
    present: ({ changes, at, ...entry }): AuditEntry => ({
      ...entry,
      changes: Object.entries(changes).map(([field, { from, to }]) => ({
        field,
        ...differingParts(from, to),
      })),
      at: at.toISOString(),
    }),
  })
}

const SHOWN_WHOLE = 600
const SHOWN = 5000
const CONTEXT = 60

function differingParts(from: AuditValue, to: AuditValue): { from: AuditValue; to: AuditValue } {
  const texts = [from, to].map((value) => (typeof value === 'string' ? value : ''))
  if (texts.every((text) => text.length <= SHOWN_WHOLE)) return { from, to }
  const [before = '', after = ''] = changedLines(texts)
  const shortest = Math.min(before.length, after.length)
  let head = 0
  let tail = 0
  while (head < shortest && before[head] === after[head]) head++
  while (tail < shortest - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++

  function excerpt(text: string): string {
    const start = Math.max(0, head - CONTEXT)
    const end = Math.min(text.length - tail + CONTEXT, start + SHOWN)
    return `${start > 0 ? '…' : ''}${text.slice(start, end).toWellFormed()}${end < text.length ? '…' : ''}`
  }

  return { from: from && excerpt(before), to: to && excerpt(after) }
}

/** Without the lines that both texts have, so that changes far apart are all shown. */
function changedLines(texts: string[]): string[] {
  const [before = [], after = []] = texts.map((text) => text.split('\n'))
  const shared = new Set(before).intersection(new Set(after))
  const changed = [before, after].map((lines) => lines.filter((line) => !shared.has(line)).join('\n'))
  return changed.some(Boolean) ? changed : texts
}
