import { projectTopic, userTopic } from '@crm/domain/live/channel'
import { isAmong } from '../../access/readers.ts'
import type { Signal } from '../../platform/signals.ts'
import type { Connection } from './connection.ts'

/** This process's sockets for one organization. */
export class Hub {
  readonly connections = new Set<Connection>()
  // Signals wait for one another, so that none passes the withdrawal of a permission.
  #turn: Promise<unknown> = Promise.resolve()

  add(connection: Connection): void {
    this.connections.add(connection)
    // The user may have been deactivated between the handshake and now.
    this.#turn = this.#turn.then(() => connection.checkAccess())
  }

  hear(signal: Signal): void {
    this.#turn = this.#turn.then(() => this.#pass(signal))
  }

  async #pass(signal: Signal): Promise<void> {
    if (signal.kind !== 'access') {
      for (const connection of this.connections) deliver(connection, signal)
      return
    }
    const concerned = [...this.connections].filter(({ actor }) => (signal.userId ?? actor.id) === actor.id)
    await Promise.all(concerned.map((connection) => connection.checkAccess()))
    for (const connection of concerned)
      connection.push(userTopic(connection.actor.id), 'changed', { subject: 'access' })
  }
}

function deliver(connection: Connection, signal: Exclude<Signal, { kind: 'access' }>): void {
  const { actor } = connection
  if (signal.kind === 'unit') {
    const { projectId, unit } = signal
    const roles =
      unit.status === 'withheld' || signal.allottedTo?.includes(actor.id) === false ? 'team' : 'sellers'
    if (isAmong(actor, { roles, projectId })) connection.push(projectTopic(projectId), 'unit', unit)
  } else if (isAmong(actor, signal)) {
    if (signal.kind === 'notification') connection.push(userTopic(actor.id), 'notification', signal.payload)
    else if (signal.kind === 'progress')
      connection.push(userTopic(actor.id), 'progress', { share: signal.share })
    else connection.push(userTopic(actor.id), 'changed', { subject: signal.subject })
  }
}
