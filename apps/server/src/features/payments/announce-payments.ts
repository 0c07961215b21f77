import { announceChange, type Tx } from '../../access/actor.ts'

/** A project's schedule and payments are read again with its stock. */
export function announcePayments(tx: Tx, projectId: string): void {
  announceChange(tx, 'stock', { roles: 'team', projectId })
}
