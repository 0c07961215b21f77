import { getHealth } from '@crm/domain/organization/contract'
import { sql } from 'kysely'
import { direct } from './endpoint.ts'

export const healthEndpoint = direct(getHealth, async ({ runtime }) => {
  await sql`select 1`.execute(runtime.newWork().db)
  return { status: 'ok' as const, demo: runtime.settings.demo }
})
