#!/usr/bin/env node
import { findNode, isRecentEnough } from '../scripts/launcher/find-node.js'
import { runServer } from '../scripts/launcher/run.js'

if (isRecentEnough(process.version)) await import('../apps/server/src/main.ts')
else process.exitCode = await runServer(findNode(), process.argv.slice(2))
