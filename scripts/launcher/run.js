import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { delimiter, dirname, join } from 'node:path'
import { ROOT } from './paths.js'

/** Runs a command with `node` and the project's tools first on the PATH, and gives its exit code. */
export async function run(node, [command, ...args], { env, ...options } = {}) {
  const PATH = [dirname(node), join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter)
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32' && command !== node,
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  })
  const forward = (signal) => child.kill(signal)
  const signals = ['SIGINT', 'SIGTERM']
  for (const signal of signals) process.on(signal, forward)
  const [code] = await once(child, 'exit')
  for (const signal of signals) process.off(signal, forward)
  return code ?? 1
}

/** The channel lets the server notice that this process was killed outright, and stop too. */
export function runServer(node, args) {
  return run(node, [node, join(ROOT, 'bin', 'new-home-sales-crm.js'), ...args], {
    cwd: process.cwd(),
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  })
}
