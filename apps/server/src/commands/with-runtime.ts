import { openRuntime, systemClock } from '../platform/runtime.ts'
import { readSettings } from '../platform/settings.ts'
import type { Work } from '../platform/work.ts'

/** Opens the data for one command, with no HTTP server and no jobs. */
export async function withRuntime(command: (work: Work) => Promise<void>): Promise<void> {
  const runtime = await openRuntime(readSettings(process.env), systemClock, [])
  try {
    await command(runtime.newWork())
  } finally {
    await runtime.close()
  }
}
