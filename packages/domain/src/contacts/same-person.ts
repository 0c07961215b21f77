import { plainWords } from '../typed/words.ts'
import type { ContactName } from './names.ts'

export type Someone = Partial<ContactName> & { email?: string | null; phone?: string | null }

/** A whole name, whatever the order of its words. */
export function nameKey({ firstName = '', lastName = '', companyName }: Someone): string {
  return plainWords(companyName ?? `${firstName} ${lastName}`)
    .split(' ')
    .sort()
    .join(' ')
}

/** Spouses share an address and colleagues a switchboard, so an e-mail or a phone alone proves nothing. */
export function isSamePerson(a: Someone, b: Someone): boolean {
  const share = (key: 'email' | 'phone') => Boolean(a[key]) && a[key] === b[key]
  const clash = (key: keyof ContactName) => {
    const [first, second] = [a[key], b[key]]
    return Boolean(first && second && plainWords(first) !== plainWords(second))
  }
  if (a.email && b.email ? !share('email') : !share('phone')) return false
  if (nameKey(a) === nameKey(b)) return true
  if (Boolean(a.companyName) !== Boolean(b.companyName) || clash('companyName') || clash('firstName'))
    return false
  // The same address and first name under a new last name is a marriage, or a correction.
  return !clash('lastName') || (share('email') && Boolean(a.firstName && b.firstName))
}
