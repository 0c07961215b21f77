import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const APP = join(ROOT, 'apps', 'app')
export const SERVER_MAIN = join(ROOT, 'apps', 'server', 'src', 'main.ts')
export const CACHE = join(ROOT, '.cache')

export function say(line) {
  console.log(`› ${line}`)
}
