import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { join, relative } from 'node:path'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { APP, CACHE, ROOT, say } from './paths.js'
import { run } from './run.js'

const DIST = join(APP, 'dist')
const STAMP = '.sources'
const SOURCES = [APP, join(ROOT, 'packages', 'domain'), join(ROOT, 'package-lock.json')]
const NOT_SOURCE = /^(node_modules|dist|test|\..*|.*\.test\.tsx?)$/

export async function buildWebIfStale(node) {
  const hash = createHash('sha256')
  for (const file of SOURCES.flatMap((path) => filesIn(path, NOT_SOURCE)))
    hash.update(relative(ROOT, file)).update(fs.readFileSync(file))
  const sources = hash.digest('hex')
  if (fs.existsSync(join(DIST, STAMP)) && fs.readFileSync(join(DIST, STAMP), 'utf8') === sources) return

  say('Building the web app, which takes a minute or two the first time…')
  // Built aside, so that a failure never replaces a build that works.
  const built = join(CACHE, 'web')
  const code = await run(node, ['expo', 'export', '--platform', 'web', '--output-dir', built], { cwd: APP })
  if (code !== 0 || (await run(node, [node, join(APP, 'scripts', 'service-worker.mjs'), built])) !== 0) {
    throw new Error('The web app could not be built.')
  }
  for (const file of filesIn(built)) if (/\.(js|css|html|ttf|svg)$/.test(file)) precompress(file)
  fs.writeFileSync(join(built, STAMP), sources)
  fs.rmSync(DIST, { recursive: true, force: true })
  fs.renameSync(built, DIST)
}

function precompress(file) {
  const content = fs.readFileSync(file)
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }))
  fs.writeFileSync(
    `${file}.br`,
    brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  )
}

function filesIn(path, skipped) {
  if (!fs.statSync(path).isDirectory()) return [path]
  const names = fs.readdirSync(path).filter((name) => !skipped?.test(name))
  return names.toSorted().flatMap((name) => filesIn(join(path, name), skipped))
}
