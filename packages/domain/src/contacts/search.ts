import { fold, wordsOf } from '../search-text.ts'
import { type ContactName, contactName } from './names.ts'

/** The texts that a contact is sorted and found by, on the server and offline alike. */
export function searchKeys(contact: ContactName & { email?: string | null; phone?: string | null }) {
  const { firstName, lastName, companyName, email, phone } = contact
  const national = phone?.replace(/^\+(33|262|590|594|596)/, '0')
  return {
    sortName: fold(contactName({ companyName, firstName: lastName, lastName: firstName })),
    searchText: fold([firstName, lastName, companyName, email, phone, national].filter(Boolean).join(' ')),
  }
}

const PHONE_CHARACTERS = /^[\d\s.+()-]+$/

/** What a contact's `searchText` must hold. A phone number is one word, however it is spaced. */
export function contactSearchWords(typed: string): string[] {
  if (!PHONE_CHARACTERS.test(typed) || !/\d/.test(typed)) return wordsOf(typed)
  return [typed.replace(/\(0\)|[\s.()-]/g, '').replace(/^00/, '+')]
}
