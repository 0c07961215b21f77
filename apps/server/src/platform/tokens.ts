import { webcrypto } from 'node:crypto'
import type { Role } from '@crm/domain/accounts/roles'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LruMap } from 'toad-cache'

const TOKEN_SECONDS = 60 * 60
const TOKENS_REMEMBERED = 5000

interface Claims {
  /** The session, which is looked up on every request. */
  sid: string
  uid: string
  orgId: string
  role: Role
}

export async function createTokens(secret: string) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' }
  const key = await webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ])

  // Only the check of a signature is remembered. What the session may do is read on every request.
  const verified = new LruMap<{ sid: string; exp: number }>(TOKENS_REMEMBERED)

  async function verify(token: string, currentDate: Date) {
    try {
      const { payload } = await jwtVerify<Claims & { exp: number }>(token, key, {
        algorithms: ['HS256'],
        currentDate,
      })
      verified.set(token, payload)
      return payload
    } catch (error) {
      if (error instanceof errors.JOSEError) return null
      throw error
    }
  }

  return {
    sign(claims: Claims, now: Date): Promise<string> {
      return new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(now)
        .setExpirationTime(Math.floor(now.getTime() / 1000) + TOKEN_SECONDS)
        .sign(key)
    },

    /** The session that a token belongs to, or null for a forged or expired one. */
    async sessionIdOf(token: string, now: Date): Promise<string | null> {
      const claims = verified.get(token) ?? (await verify(token, now))
      return claims && now.getTime() < claims.exp * 1000 ? claims.sid : null
    },
  }
}
