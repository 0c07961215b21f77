import { type ContactName, contactName } from '@crm/domain/contacts/names'
import { fold } from '@crm/domain/search-text'
import { sql } from 'kysely'
import { hasEveryWord } from '../../platform/database/sql.ts'

/** The columns that a contact is sorted and found by. */
export function searchColumns(contact: ContactName & { email?: string | null; phone?: string | null }) {
  const { firstName, lastName, companyName, email, phone } = contact
  const national = phone?.replace(/^\+(33|262|590|594|596)/, '0')
  return {
    sortName: fold(contactName({ companyName, firstName: lastName, lastName: firstName })),
    searchText: fold([firstName, lastName, companyName, email, phone, national].filter(Boolean).join(' ')),
  }
}

const LIKE_A_PHONE = /^[\d\s.+()-]*\d[\d\s.+()-]*$/

export function contactMatches(typed: string) {
  const sought = LIKE_A_PHONE.test(typed) ? typed.replace(/\(0\)|[\s.()-]/g, '').replace(/^00/, '+') : typed
  return hasEveryWord(sql.ref('contacts.searchText'), sought)
}
