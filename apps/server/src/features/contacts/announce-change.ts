import { announceChange, type Tx } from '../../access/actor.ts'

export function announceContactChange(tx: Tx, ownerId: string): void {
  announceChange(tx, 'contacts', { roles: 'team', userIds: [ownerId] })
}
