import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, say } from './paths.js'
import { run } from './run.js'

// Under `npm pack` or a global install, npm hands its own options down to this one.
const HERE_AND_FOR_REAL = ['--global=false', '--prefix=.', '--dry-run=false']

export async function installIfStale(node) {
  if (isInstalled()) return
  say('Installing dependencies, which takes a minute or two…')
  if ((await run(node, ['npm', 'ci', '--include=dev', '--ignore-scripts', ...HERE_AND_FOR_REAL])) !== 0)
    throw new Error('The install failed.')
}

// npm writes its own record last, so an interrupted install has none.
function isInstalled() {
  const record = join(ROOT, 'node_modules', '.package-lock.json')
  if (!existsSync(record)) return false
  const installed = packagesIn(record)
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, wanted]) =>
      path === '' || (installed[path] ? installed[path].version === wanted.version : wanted.optional),
  )
}

function packagesIn(lockFile) {
  return JSON.parse(readFileSync(lockFile, 'utf8')).packages
}
