import type { WorkTx } from '../../platform/work.ts'

export async function emptyInbox({ db }: WorkTx, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', userId).execute()
}
