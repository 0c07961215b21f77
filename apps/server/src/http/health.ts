import { getHealth } from '@crm/domain/organization/contract'
import { sql } from 'kysely'
import { direct } from './endpoint.ts'

export const healthEndpoint = direct(getHealth, async ({ runtime }) => {
  await sql`select 1`.execute(runtime.newWork().db)
  const { demo, smtpUrl, expoPush, sentryDsn = null } = runtime.settings
  return { status: 'ok' as const, demo, sendsMail: smtpUrl !== undefined, sendsPush: expoPush, sentryDsn }
})
