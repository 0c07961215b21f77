import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { globSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await new Promise((resolve) => server.close(resolve))
  return port
}

// Debian keeps these programs off the PATH, and PostgreSQL refuses to run as root.
function run(program: string, ...args: string[]): string {
  const debian = globSync(`/usr/lib/postgresql/*/bin/${program}`).toSorted().at(-1)
  const [first, ...rest] = [
    ...(process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
    debian ?? program,
    ...args,
  ]
  return execFileSync(first, rest, { cwd: '/', encoding: 'utf8' }).trim()
}

/** A PostgreSQL server of the caller's own, on loopback, which it may stop and start. */
export async function postgresCluster(settings: string[] = []) {
  const folder = run('mktemp', '-d', '-p', '/tmp')
  const port = await freePort()
  const options = [
    `-p ${port} -k ${folder}`,
    ...['listen_addresses=127.0.0.1', ...settings].map((setting) => `-c ${setting}`),
  ].join(' ')
  const control = (...args: string[]) =>
    run('pg_ctl', '-D', folder, '-l', join(folder, 'log'), '-s', '-w', ...args)
  run('initdb', '-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync')
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control('-o', options, 'start'),
    /** As a crash does. */
    halt: () => control('-m', 'immediate', 'stop'),
    remove() {
      cluster.halt()
      rmSync(folder, { recursive: true })
    },
  }
  cluster.start()
  return cluster
}
