import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { CACHE, say } from './paths.js'

// The first to run TypeScript without a warning. Expo, Lingui, Kysely and pg-boss need 22 anyway.
const NEEDED = 24
const REMEMBERED = join(CACHE, 'node-path')
const WINDOWS = process.platform === 'win32'

export function isRecentEnough(version) {
  return Number.parseInt(version.replace('v', ''), 10) >= NEEDED
}

/** The path of a recent Node: this one, or one kept for this project alone. The machine's own is untouched. */
export function findNode() {
  if (isRecentEnough(process.version)) return process.execPath
  const remembered = existsSync(REMEMBERED) && readFileSync(REMEMBERED, 'utf8')
  if (works(remembered)) return remembered

  say(`This is Node ${process.version}. Fetching Node ${NEEDED} for this project only…`)
  mkdirSync(CACHE, { recursive: true })
  for (const fetchNode of [fromConda, fromNpm]) {
    const node = fetchNode()
    if (!works(node)) continue
    writeFileSync(REMEMBERED, node)
    return node
  }
  throw new Error(`Node ${NEEDED} could not be fetched. Install it from nodejs.org and try again.`)
}

function fromConda() {
  const prefix = join(CACHE, 'node')
  rmSync(prefix, { recursive: true, force: true })
  spawnSync('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', `nodejs=${NEEDED}`], {
    stdio: 'inherit',
  })
  return join(prefix, WINDOWS ? 'node.exe' : 'bin/node')
}

function fromNpm() {
  const options = { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'], shell: WINDOWS, cwd: CACHE }
  return spawnSync('npx', ['--yes', `node@${NEEDED}`, '-p', 'process.execPath'], options).stdout?.trim()
}

function works(node) {
  return Boolean(node) && isRecentEnough(spawnSync(node, ['--version'], { encoding: 'utf8' }).stdout ?? '')
}
