// Only one process can open the embedded database, so commands ask the running server, through a socket that only
// the owner of the data folder can reach.
import { once } from 'node:events'
import { chmodSync, closeSync, existsSync, openSync, rmSync } from 'node:fs'
import { connect, createServer, type Socket } from 'node:net'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { codeOf } from '../platform/outages.ts'
import type { Runtime } from '../platform/runtime.ts'
import { StartupError } from '../platform/startup-error.ts'
import { type Operation, operations } from './operations.ts'

interface Asked {
  operation: Operation
  argument: string
}

interface Answer {
  failed: boolean
  output: string
}

const NAME = 'control.sock'
const LONGEST_SOCKET_PATH = 100

/** The caller holds the folder's lock, so a socket that is there already was left by a killed server. */
export async function listenForCommands(runtime: Runtime): Promise<() => Promise<void>> {
  const { dataDir } = runtime.settings
  const server = createServer({ allowHalfOpen: true }, (socket) => void answer(runtime, socket))
  rmSync(join(dataDir, NAME), { force: true })
  try {
    await atSocketPath(dataDir, (path) => once(server.listen(path), 'listening'))
    chmodSync(join(dataDir, NAME), 0o600)
  } catch (error) {
    runtime.log.warn({ err: error }, 'DATA_DIR cannot hold a socket: commands will need the server stopped')
  }
  return () => new Promise((resolve) => server.close(() => resolve()))
}

/** Gives undefined when no server is running on this folder. */
export async function askRunningServer(dataDir: string, asked: Asked): Promise<string | undefined> {
  if (!existsSync(join(dataDir, NAME))) return undefined
  const socket = await atSocketPath(dataDir, async (path) => {
    const opening = connect(path)
    await once(opening, 'connect')
    return opening
  }).catch((error: unknown) => {
    if (['ECONNREFUSED', 'ENOENT'].includes(codeOf(error))) return undefined
    throw error
  })
  if (!socket) return undefined
  const reply = await text(socket.end(JSON.stringify(asked)))
  if (reply === '') throw new StartupError('The server stopped before it had answered. Try again.')
  const { failed, output } = JSON.parse(reply) as Answer
  if (failed) throw new StartupError(output)
  return output
}

async function answer(runtime: Runtime, socket: Socket): Promise<void> {
  const reply = (result: Answer) => socket.end(JSON.stringify(result))
  socket.on('error', () => {})
  try {
    const { operation, argument } = JSON.parse(
      await text(socket.iterator({ destroyOnReturn: false })),
    ) as Asked
    reply({ failed: false, output: await operations[operation](runtime.newWork(), argument) })
  } catch (error) {
    if (!(error instanceof StartupError)) runtime.monitor.report(error, 'command')
    reply({
      failed: true,
      output: error instanceof StartupError ? error.message : 'The command failed: see the server’s log.',
    })
  }
}

// A socket's path must be short. Linux reaches a deep folder through a descriptor of it.
async function atSocketPath<Result>(
  folder: string,
  open: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(folder, NAME)
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return open(path)
  const descriptor = openSync(folder, 'r')
  try {
    return await open(`/proc/self/fd/${descriptor}/${NAME}`)
  } finally {
    closeSync(descriptor)
  }
}
