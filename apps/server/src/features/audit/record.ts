import type { AuditAction, AuditValue } from '@crm/domain/audit/contract'
import { insertMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'

export type Changes = Record<string, { from: AuditValue; to: AuditValue }>

type Auditing = Pick<WorkTx, 'db' | 'now' | 'signal'> & { actor: { id: string; orgId: string } }

/** Logs who changed what. A contact is named by `targetId` only: none of their values go in `changes`. */
export function audit(
  tx: Auditing,
  action: AuditAction,
  targetId: string,
  changes: Changes = {},
): Promise<void> {
  return auditMany(tx, action, [{ targetId, changes }])
}

export async function auditMany(
  tx: Auditing,
  action: AuditAction,
  entries: { targetId: string; changes: Changes }[],
) {
  if (entries.length === 0) return
  const { id: byUserId, orgId } = tx.actor
  const rows = entries.map(({ targetId, changes }) => ({
    id: newId(),
    orgId,
    byUserId,
    action,
    targetId,
    changes,
    at: tx.now,
  }))
  await insertMany(tx.db, 'auditEntries', rows)
  tx.signal({ kind: 'changed', orgId, subject: 'audit', roles: 'admins' })
}

/** Logs an edit, unless it changed nothing. */
export async function auditEdit(
  tx: Auditing,
  action: AuditAction,
  targetId: string,
  changes: Changes,
): Promise<void> {
  if (Object.keys(changes).length > 0) await audit(tx, action, targetId, changes)
}

/** The fields that an edit really changes, each with its value before and after. */
export function changesOf(before: object, edit: object): Changes {
  const changes = Object.entries(edit).map(
    ([field, to]) =>
      [
        field,
        { from: (Reflect.get(before, field) ?? null) as AuditValue, to: to as AuditValue | undefined },
      ] as const,
  )
  return Object.fromEntries(
    changes.filter(([, { from, to }]) => to !== undefined && JSON.stringify(to) !== JSON.stringify(from)),
  ) as Changes
}
