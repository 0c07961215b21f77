import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { clientsOf } from './http-client.ts'
import { setUpOrganization } from './records.ts'

const BIN = fileURLToPath(new URL('../../../bin/new-home-sales-crm.js', import.meta.url))

/** Runs a command of the real program to its end. */
export function command(environment, ...args: string[]) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [BIN, ...args],
      { env: { PORT: '0', ...environment } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    )
  })
}

/** The real program, serving in a process of its own, which ends with this one. `wrapper` is a command to run it under. */
export async function serverProcess(environment, wrapper: string[] = []) {
  const [program, ...args] = [...wrapper, process.execPath, BIN, 'serve']
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  })
  const exited = once(child, 'exit')
  let output = ''
  const printed = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)[1])
      child.stdout.on('data', look)
      look()
      void exited.then(() => reject(new Error(`The server stopped: ${output}`)))
    })
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const url = await printed(/running at (\S+)\n/)
  const client = clientsOf(async () => url)
  return {
    url,
    client,
    pid: child.pid,
    output: () => output,
    setUp: async (settings = {}) => setUpOrganization(client, await printed(/setup\?code=(\w+)\n/), settings),
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
