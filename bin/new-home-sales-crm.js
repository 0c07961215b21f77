#!/usr/bin/env node
import { pathToFileURL } from 'node:url'
import { findNode, isRecentEnough } from '../scripts/launcher/find-node.js'
import { SERVER_MAIN } from '../scripts/launcher/paths.js'
import { runServer } from '../scripts/launcher/run.js'

if (isRecentEnough(process.version)) await import(pathToFileURL(SERVER_MAIN).href)
else process.exitCode = await runServer(findNode(), process.argv.slice(2))
