import { hash, verify } from '@node-rs/argon2'

// The library's defaults are argon2id with 19 MiB and two passes. Normalizing lets an accented password
// match from any keyboard.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize())
}

export function passwordFits(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize())
}
