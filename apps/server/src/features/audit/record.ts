import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'

type Action =
  | 'userInvited'
  | 'userEdited'
  | 'organizationEdited'
  | 'invitationRevoked'
  | 'passwordResetIssued'
  | 'portfolioHandedOver'
  | 'templateCreated'
  | 'templateEdited'
  | 'templateDeleted'
  | 'buyerEmailChanged'

/** Logs who changed what. A contact is named by `targetId` only: none of their values go in `changes`. */
export async function audit(tx: Tx, action: Action, targetId: string, changes: object = {}): Promise<void> {
  await tx.db
    .insertInto('auditEntries')
    .values({
      id: newId(),
      orgId: tx.actor.orgId,
      byUserId: tx.actor.id,
      action,
      targetId,
      changes,
      at: tx.now,
    })
    .execute()
}

/** The fields that an edit really changes, each with its value before and after. */
export function changesOf<Record extends object>(before: Record, edit: Partial<Record>) {
  const fields = Object.keys(edit) as (keyof Record)[]
  return Object.fromEntries(
    fields
      .filter((field) => edit[field] !== undefined && edit[field] !== before[field])
      .map((field) => [field, { from: before[field], to: edit[field] }]),
  )
}
