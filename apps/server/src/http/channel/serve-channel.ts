import { refuse } from '@crm/domain/errors'
import { SOCKET_PATH } from '@crm/domain/live/channel'
import websocket from '@fastify/websocket'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Runtime } from '../../platform/runtime.ts'
import type { Signal } from '../../platform/signals.ts'
import { actorOfToken, contextOf } from '../authenticate.ts'
import { checkOrigin } from '../security.ts'
import { Connection } from './connection.ts'
import { SUBPROTOCOL, tokenOf } from './frames.ts'
import { Hub } from './hub.ts'

const MAX_FRAME_BYTES = 4096

/** Passes what any server process commits to the sockets that this one holds. */
export async function serveChannel(app: FastifyInstance, runtime: Runtime): Promise<void> {
  const hubs = new Map<string, Hub>()
  const stopHearing = await runtime.hearSignals({
    hear(payload) {
      const signal = JSON.parse(payload) as Signal
      hubs.get(signal.orgId)?.hear(signal)
    },
    onGap() {
      for (const hub of hubs.values()) for (const connection of hub.connections) connection.restart()
    },
  })
  app.addHook('onClose', () => stopHearing())

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, handleProtocols: () => SUBPROTOCOL },
    // A polite close would wait half a minute for each phone that has left the network.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate()
    },
  })

  async function onRequest(request: FastifyRequest): Promise<void> {
    checkOrigin(request, runtime.settings)
    request.actor = (await actorOfToken(runtime, socketToken(request))) ?? refuse({ code: 'signed_out' })
  }

  app.get(`${SOCKET_PATH}/websocket`, { websocket: true, onRequest }, (socket, request) => {
    const { actor } = contextOf({ runtime, request })
    const connection = new Connection(runtime, { socket, wire: request.socket }, socketToken(request), actor)
    const hub = hubs.get(actor.orgId) ?? new Hub()
    hubs.set(actor.orgId, hub)
    hub.add(connection)
    socket.on('close', () => {
      hub.connections.delete(connection)
      if (hub.connections.size === 0) hubs.delete(actor.orgId)
    })
  })
}

function socketToken({ headers }: FastifyRequest): string {
  return tokenOf(headers['sec-websocket-protocol']) ?? refuse({ code: 'signed_out' })
}
