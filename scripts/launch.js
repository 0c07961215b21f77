// Runs on Node 20 with nothing installed, and does whatever set-up a command still needs.
import { buildWebIfStale } from './launcher/build-web.js'
import { findNode } from './launcher/find-node.js'
import { installIfStale } from './launcher/install.js'
import { APP, SERVER_MAIN } from './launcher/paths.js'
import { run, runServer } from './launcher/run.js'

const DEV_PORT = '8081'

const tasks = {
  async server(node, args) {
    await buildWebIfStale(node)
    return runServer(node, args)
  },

  async package(node) {
    await buildWebIfStale(node)
    return run(node, [node, 'scripts/launcher/bundle-server.js'])
  },

  async 'with-web'(node, command) {
    await buildWebIfStale(node)
    return run(node, command)
  },

  run,

  'in-app': (node, command) => run(node, command, { cwd: APP }),

  async dev(node) {
    const env = { PUBLIC_URL: `http://localhost:${DEV_PORT}` }
    const both = [
      run(node, [node, '--watch', '--watch-preserve-output', SERVER_MAIN, 'serve'], {
        env,
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
      run(node, ['expo', 'start', '--localhost', '--port', DEV_PORT], { cwd: APP }),
    ]
    // When either ends, the other is asked to end too.
    const code = await Promise.race(both)
    process.emit('SIGTERM', 'SIGTERM')
    await Promise.all(both)
    return code
  },
}

const [task, ...args] = process.argv.slice(2)
try {
  const node = findNode()
  await installIfStale(node)
  process.exitCode = await tasks[task](node, args)
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
