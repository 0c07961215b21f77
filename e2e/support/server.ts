import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openApp } from '../../apps/server/src/app.ts'
import { createOrganization } from '../../apps/server/src/features/accounts/organization.ts'
import { issueSetupCode } from '../../apps/server/src/features/accounts/setup-codes.ts'
import { readSettings } from '../../apps/server/src/platform/settings.ts'
// The real app in a process of its own, with two more routes that only these tests mount.
import { transact } from '../../apps/server/src/platform/work.ts'
import { expiryJob } from '../../apps/server/src/workflows/expiry.ts'
import { createDatabase } from '../../apps/server/test/create-database.ts'

const { TEST_DATABASE_URL, WEB_DIR } = process.env
const DATA_DIR = mkdtempSync(join(tmpdir(), 'crm-browser-'))
const DATABASE_URL = TEST_DATABASE_URL && (await createDatabase(TEST_DATABASE_URL))

let aheadMs = 0
const { http, runtime, listen, close } = await openApp(
  readSettings({ DATA_DIR, DATABASE_URL, WEB_DIR }),
  () => new Date(Date.now() + aheadMs),
)

http.post('/api/test/setup-code', async () => ({ code: await issueSetupCode(runtime.newWork()) }))
http.post('/api/test/clock', async ({ body: { daysAhead, expire } }) => {
  aheadMs = daysAhead * 86_400_000
  if (expire) await expiryJob.run(runtime.newWork(), {})
  return {}
})

// The very first set-up voids every other code, which tests that run side by side would be holding.
await transact(runtime.newWork(), (tx) =>
  createOrganization(tx, { name: 'First', language: 'en', legalRules: 'none' }),
)
process.send(await listen('127.0.0.1', 0))
await once(process, 'disconnect')
await close()
rmSync(DATA_DIR, { recursive: true, force: true })
process.exit()
