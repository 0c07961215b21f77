import { existsSync } from 'node:fs'
import { homedir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const APP = join(ROOT, 'apps', 'app')
export const SERVER_BUNDLE = join(ROOT, 'apps', 'server', 'dist', 'main.js')

const SERVER_SOURCE = join(ROOT, 'apps', 'server', 'src', 'main.ts')
const isCheckout = existsSync(SERVER_SOURCE)

export const SERVER_MAIN = isCheckout ? SERVER_SOURCE : SERVER_BUNDLE
// An installed package's own folder may belong to root.
export const CACHE = isCheckout
  ? join(ROOT, '.cache')
  : join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'new-home-sales-crm')

export function say(line) {
  console.log(`› ${line}`)
}
