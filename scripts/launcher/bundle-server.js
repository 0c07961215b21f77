// Node runs TypeScript everywhere but under node_modules, so an installed package needs this bundle.
import { globSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { ROOT, SERVER_BUNDLE, SERVER_MAIN } from './paths.js'

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
const outdir = join(SERVER_BUNDLE, '..')

rmSync(outdir, { recursive: true, force: true })
await build({
  entryPoints: [SERVER_MAIN, ...globSync(join(SERVER_MAIN, '../**/*worker.ts'))],
  // Beside the chunks that start them.
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external: Object.keys(dependencies),
})
