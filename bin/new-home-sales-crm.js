#!/usr/bin/env node
import module from 'node:module'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { findNode, isRecentEnough } from '../scripts/launcher/find-node.js'
import { CACHE, SERVER_MAIN } from '../scripts/launcher/paths.js'
import { runServer } from '../scripts/launcher/run.js'

if (isRecentEnough(process.version)) {
  // Compiling is much of a start's time.
  module.enableCompileCache(join(CACHE, 'compiled'))
  await import(pathToFileURL(SERVER_MAIN).href)
} else process.exitCode = await runServer(findNode(), process.argv.slice(2))
