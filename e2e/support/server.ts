import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openApp } from '../../apps/server/src/app.ts'
import { createOrganization } from '../../apps/server/src/features/accounts/organization.ts'
import { issueSetupCode } from '../../apps/server/src/features/accounts/setup-codes.ts'
import { mailJob } from '../../apps/server/src/features/mail/deliver-mail.ts'
import { readSettings } from '../../apps/server/src/platform/settings.ts'
import { transact } from '../../apps/server/src/platform/work.ts'
import { expiryJob } from '../../apps/server/src/workflows/expiry.ts'
import { createDatabase } from '../../apps/server/test/create-database.ts'

// The real app in a process of its own, with a few more routes that only these tests mount.
const { TEST_DATABASE_URL, WEB_DIR } = process.env
const DATA_DIR = mkdtempSync(join(tmpdir(), 'crm-browser-'))
const DATABASE_URL = TEST_DATABASE_URL && (await createDatabase(TEST_DATABASE_URL))

// The setting turns mail on, and the mailer keeps each letter here instead of connecting.
const SMTP_URL = process.argv.includes('--mail') ? 'smtp://mail.invalid' : undefined
const letters = []
const mailer = SMTP_URL && { send: async (letter) => void letters.push(letter) }

let aheadMs = 0
const { http, runtime, listen, close } = await openApp(
  readSettings({ DATA_DIR, DATABASE_URL, WEB_DIR, SMTP_URL }),
  () => new Date(Date.now() + aheadMs),
  { mailer },
)

http.post('/api/test/setup-code', async () => ({ code: await issueSetupCode(runtime.newWork()) }))
http.post('/api/test/mail', async ({ body }) => {
  const work = runtime.newWork()
  const queued = work.db.selectFrom('outbox').select('id').where('recipient', '=', body.to).orderBy('id')
  for (const { id } of await queued.execute()) await mailJob.run(work, { mailId: id })
  return letters.filter(({ to }) => to === body.to)
})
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
