import { openRuntime, systemClock } from '../platform/runtime.ts'
import { readSettings } from '../platform/settings.ts'
import { addressOf, setUpLink } from './addresses.ts'

export async function createOrg(): Promise<void> {
  const settings = readSettings(process.env)
  const runtime = await openRuntime(settings, systemClock, [])
  try {
    const link = await setUpLink(runtime, addressOf(settings))
    console.log(`With the server running, open this link to create the organization. It works once:\n${link}`)
  } finally {
    await runtime.close()
  }
}
