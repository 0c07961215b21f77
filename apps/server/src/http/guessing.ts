import { type ErrorCode, Refusal } from '@crm/domain/errors'
import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'
import { type Allowance, countAttempt, forgiveAttempt } from './attempts.ts'
import type { Exchange } from './endpoint.ts'

const WRONG_GUESSES: ErrorCode[] = ['wrong_credentials', 'password_wrong', 'code_invalid']

/** A guess is counted before it is checked, so that many sent at once are bounded too, and forgiven if right. */
export async function slowingGuesses(
  { runtime, request }: Exchange,
  answer: () => Promise<unknown>,
): Promise<unknown> {
  const allowances = allowancesOf(request)
  await countAttempt(runtime.newWork(), allowances)
  // The answer stands even if the count cannot be taken back.
  const forgive = () => forgiveAttempt(runtime.newWork(), allowances).catch(() => {})
  try {
    const result = await answer()
    await forgive()
    return result
  } catch (error) {
    if (!(error instanceof Refusal && WRONG_GUESSES.includes(error.problem.code))) await forgive()
    throw error
  }
}

// An e-mail is counted whether or not it has an account, so that being slowed tells nothing.
function allowancesOf(request: FastifyRequest): Allowance[] {
  const address = addressKey(request)
  const { email, code } = request.body as { email?: string; code?: string }
  const account = request.actor?.id ?? (code === undefined ? email : undefined)
  // Two hundred agents at a launch may share one address.
  const ofAddress = { key: `guess from ${address}`, max: 300, minutes: 15 }
  if (account === undefined) return [ofAddress]
  // The second is wider, so that one stranger cannot lock the owner out from everywhere.
  return [
    { key: `guess for ${account} from ${address}`, max: 10, minutes: 15 },
    { key: `guess for ${account}`, max: 50, minutes: 60 },
    ofAddress,
  ]
}

/** One IPv6 subscriber has a whole /64 of addresses. */
export function addressKey({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  return address.toByteArray().slice(0, 8).join('.')
}
