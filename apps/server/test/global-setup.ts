import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openRuntime, systemClock } from '../src/platform/runtime.ts'
import { readSettings } from '../src/platform/settings.ts'

// Creating an embedded database is slow and peaks at 1 GB, so it is done once and copied.
export default async function prepare({ provide }) {
  const scratch = mkdtempSync(join(tmpdir(), 'crm-test-'))
  const preparedData = join(scratch, 'prepared')
  if (!process.env.TEST_DATABASE_URL) {
    const runtime = await openRuntime(readSettings({ DATA_DIR: preparedData }), systemClock, [])
    await runtime.close()
  }
  provide('scratch', scratch)
  provide('preparedData', preparedData)
  return () => rmSync(scratch, { recursive: true, force: true })
}
