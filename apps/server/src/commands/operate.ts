import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { openRuntime, systemClock } from '../platform/runtime.ts'
import { readSettings } from '../platform/settings.ts'
import { StartupError } from '../platform/startup-error.ts'
import { askRunningServer } from './control-socket.ts'
import { type Operation, operations } from './operations.ts'

/** Has the running server do it, or else opens the data itself, with no HTTP server and no jobs. */
export async function operate(operation: Operation, argument = ''): Promise<void> {
  const settings = readSettings(process.env)
  if (!settings.databaseUrl) {
    const answer = await askRunningServer(settings.dataDir, { operation, argument })
    if (answer !== undefined) return console.log(answer)
    if (operation !== 'createOrg' && !existsSync(join(settings.dataDir, 'database')))
      throw new StartupError(`${settings.dataDir} holds no database. Check DATA_DIR and DATABASE_URL.`)
  }
  const runtime = await openRuntime(settings, systemClock, [])
  try {
    console.log(await operations[operation](runtime.newWork(), argument))
  } finally {
    await runtime.close()
  }
}
