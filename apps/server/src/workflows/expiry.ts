import { forgetEndedSessions } from '../features/accounts/sessions.ts'
import { forgetOldDeliveries } from '../features/integrations/webhooks.ts'
import { expireOptions } from '../features/options/expire-options.ts'
import { expireRegistrations } from '../features/registrations/expire-registrations.ts'
import { forgetOldAttempts } from '../http/attempts.ts'
import { forgetOldIdempotencyKeys } from '../http/idempotency.ts'
import type { Job } from '../platform/jobs.ts'
import { transact } from '../platform/work.ts'

/** Reads and writes already treat what has lapsed as over. This records it, and tells those concerned. */
export const expiryJob: Job = {
  name: 'expiry',
  cron: '*/15 * * * *',
  async run(work) {
    await expireOptions(work)
    await transact(work, (tx) => expireRegistrations(tx))
    await forgetEndedSessions(work)
    await forgetOldIdempotencyKeys(work)
    await forgetOldAttempts(work)
    await forgetOldDeliveries(work)
  },
}
