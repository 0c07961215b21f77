import type { Job } from '../../platform/jobs.ts'
import { transact, type Work } from '../../platform/work.ts'
import { optionEnd } from './hold-for-option.ts'
import { lockUnitsOfOption } from './lock-units.ts'

/** Records the end of every option that has lapsed. One transaction each keeps the locks short. */
export async function expireOptions(work: Work): Promise<void> {
  const lapsed = await work.db
    .selectFrom('options')
    .select('id')
    .where('status', '=', 'active')
    .where('expiresAt', '<=', work.now)
    .orderBy('expiresAt')
    .execute()
  for (const { id } of lapsed) await expireIfLapsed(work, id)
}

/** Set for the moment an option ends. It does nothing to one that was extended or has ended otherwise. */
export const optionEndJob: Job<{ optionId: string }> = {
  ...optionEnd,
  run: (work, { optionId }) => expireIfLapsed(work, optionId),
}

// Locking a unit is what expires its lapsed holder.
async function expireIfLapsed(work: Work, optionId: string): Promise<void> {
  await transact(work, (tx) => lockUnitsOfOption(tx, optionId))
}
