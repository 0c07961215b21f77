import type { Writable } from 'node:stream'
import { id } from '@crm/domain/fields'
import { type ChannelEvents, projectTopic, userTopic } from '@crm/domain/live/channel'
import type { WebSocket } from '@fastify/websocket'
import type { Actor } from '../../access/actor.ts'
import { reachesProject } from '../../access/readers.ts'
import { visibleProjects } from '../../access/scopes.ts'
import type { Runtime } from '../../platform/runtime.ts'
import { actorOfToken } from '../authenticate.ts'
import { type Frame, parseFrame, type Ref, replyTo } from './frames.ts'

// The client beats every 30 seconds, or every minute in a hidden tab.
const SILENCE_MS = 150_000
/** A launch sends each of hundreds of sockets dozens of events. Those this close together share one write. */
const GATHER_MS = 50
const MAX_UNSENT_BYTES = 1024 * 1024
const MAX_WAITING_FRAMES = 2000
const CLOSE = { malformed: 1003, signedOut: 4401, tryAgain: 1013 }

/** One socket: its user, and the topics that it has joined. */
export class Connection {
  actor: Actor
  readonly #runtime: Runtime
  readonly #socket: WebSocket
  readonly #wire: Writable
  readonly #token: string
  readonly #joins = new Map<string, Ref>()
  #turn = Promise.resolve()
  #waiting = 0

  constructor(
    runtime: Runtime,
    { socket, wire }: { socket: WebSocket; wire: Writable },
    token: string,
    actor: Actor,
  ) {
    this.#runtime = runtime
    this.#socket = socket
    this.#wire = wire
    this.#token = token
    this.actor = actor
    const silence = setTimeout(() => socket.terminate(), SILENCE_MS)
    socket.on('close', () => clearTimeout(silence))
    socket.on('message', (data: Buffer) => {
      silence.refresh()
      this.#takeTurn(parseFrame(data.toString()))
    })
  }

  push<Event extends keyof ChannelEvents>(topic: string, event: Event, payload: ChannelEvents[Event]): void {
    if (!this.#joins.has(topic)) return
    if (this.#wire.writableCorked === 0) {
      this.#wire.cork()
      setTimeout(() => this.#wire.uncork(), GATHER_MS)
    }
    this.#send([null, null, topic, event, payload])
  }

  /** Reads the user again, and drops the socket or the topics that are no longer theirs. */
  async checkAccess(): Promise<void> {
    const actor = await actorOfToken(this.#runtime, this.#token).catch(() => this.restart())
    if (!actor) return this.#close(CLOSE.signedOut)
    this.actor = actor
    for (const [topic, joinRef] of this.#joins) {
      const projectId = projectOf(topic)
      if (projectId === undefined || reachesProject(actor, projectId)) continue
      this.#joins.delete(topic)
      this.#send([joinRef, joinRef, topic, 'phx_close', {}])
    }
  }

  /** The client connects again, and reads again what it shows. */
  restart(): void {
    this.#close(CLOSE.tryAgain)
  }

  // Frames are answered in order, so that a leave never overtakes its join.
  #takeTurn(frame: Frame | undefined): void {
    if (!frame || ++this.#waiting > MAX_WAITING_FRAMES) return this.#close(CLOSE.malformed)
    this.#turn = this.#turn
      .then(() => this.#answer(frame))
      .catch(() => this.restart())
      .finally(() => this.#waiting--)
  }

  async #answer(frame: Frame): Promise<void> {
    const [joinRef, , topic, event] = frame
    if (event === 'heartbeat') {
      // A socket lasts no longer than the token that opened it.
      const { tokens, clock } = this.#runtime
      return (await tokens.sessionIdOf(this.#token, clock()))
        ? this.#send(replyTo(frame))
        : this.#close(CLOSE.signedOut)
    }
    if (event === 'phx_leave') this.#joins.delete(topic)
    else if (event === 'phx_join' && (await this.#mayJoin(topic))) this.#joins.set(topic, joinRef)
    else return this.#send(replyTo(frame, 'not_allowed'))
    this.#send(replyTo(frame))
  }

  async #mayJoin(topic: string): Promise<boolean> {
    const projectId = projectOf(topic)
    if (projectId === undefined) return topic === userTopic(this.actor.id)
    const reader = { ...this.#runtime.newWork(), actor: this.actor }
    const project = await visibleProjects(reader).select('id').where('id', '=', projectId).executeTakeFirst()
    return project !== undefined && reachesProject(this.actor, projectId)
  }

  #send(frame: Frame): void {
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) this.#socket.terminate()
    else this.#socket.send(JSON.stringify(frame))
  }

  #close(code: number): void {
    this.#joins.clear()
    this.#socket.close(code)
  }
}

function projectOf(topic: string): string | undefined {
  const projectId = id.safeParse(topic.split(':')[1]).data
  return projectId && topic === projectTopic(projectId) ? projectId : undefined
}
