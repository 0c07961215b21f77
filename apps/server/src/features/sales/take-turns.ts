import { reservation } from '@crm/domain/sales/contract'
import type { Endpoint } from '../../http/endpoint.ts'

/**
 * Answers the reservations of one unit one after another, so that on launch day the losers are refused
 * before a contract is rendered for them. This only saves work: the database's locks decide who wins.
 */
export function takingTurnsByUnit({ route, answer }: Endpoint): Endpoint {
  const lastInLine = new Map<string, Promise<unknown>>()
  return {
    route,
    async answer(exchange) {
      const { actor, body } = exchange.request
      const line = `${actor?.orgId}/${reservation.parse(body).unitId}`
      const turn = Promise.allSettled([lastInLine.get(line)]).then(() => answer(exchange))
      lastInLine.set(line, turn)
      try {
        return await turn
      } finally {
        if (lastInLine.get(line) === turn) lastInLine.delete(line)
      }
    },
  }
}
