import { createHash, randomBytes, randomInt } from 'node:crypto'
import type { Db } from './database/database.ts'

export function randomToken(): string {
  return randomBytes(32).toString('base64url')
}

// No 0, 1, I, L or O: a code may be read aloud or retyped.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

/** Twenty characters, about 99 bits. */
export function randomCode(): string {
  return Array.from({ length: 20 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')
}

/** A code as it was issued, from how it was typed. */
export function normalizeCode(typed: string): string {
  return typed.toUpperCase().replace(/[\s-]/g, '')
}

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex')
}

/** A key made at first use and kept in the database, so that every server process has the same. */
export async function loadSecret(
  db: Db,
  name: string,
  make: () => string | Promise<string> = randomToken,
): Promise<string> {
  const stored = db.selectFrom('secrets').select('value').where('name', '=', name)
  const found = await stored.executeTakeFirst()
  if (found) return found.value
  await db
    .insertInto('secrets')
    .values({ name, value: await make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return (await stored.executeTakeFirstOrThrow()).value
}
