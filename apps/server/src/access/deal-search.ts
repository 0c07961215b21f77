import { isTeam } from '@crm/domain/accounts/roles'
import { contactSearchWords } from '@crm/domain/contacts/search'
import { fold } from '@crm/domain/search-text'
import { sql, type SqlBool } from 'kysely'
import { contains } from '../platform/database/sql.ts'
import type { Reader } from './actor.ts'

/** How each kind of deal leads to its contacts and to its units: a table, and its column that holds the deal's id. */
const LINKS = {
  sales: { contacts: ['saleBuyers', 'saleId'], units: ['saleLines', 'saleId'] },
  options: { contacts: ['options', 'id'], units: ['options', 'id'] },
  discountRequests: { contacts: ['discountRequests', 'id'], units: ['discountRequests', 'id'] },
  registrations: { contacts: ['registrations', 'id'], units: null },
} as const

type Deals = keyof typeof LINKS

/** An index of trigrams cannot find a shorter word. */
const INDEXED_LENGTH = 3

/** Every typed word is in one of the deal's lot numbers or contacts. */
export function dealMatches(reader: Reader, deals: Deals, typed: string) {
  const id = sql.ref(`${deals}.id`)
  const words = contactSearchWords(typed).toSorted((a, b) => b.length - a.length)
  // The longest word finds the deals, and the others are checked on those alone.
  const conditions = words.map((word, index) => {
    // `01.02` may be a lot's number as well as the start of a phone's.
    const named = dealsNaming(reader, deals, {
      word,
      lot: words.length === 1 ? fold(typed) : word,
      leads: index === 0,
    })
    return index === 0
      ? sql`${id} in (${named})`
      : sql`exists (select from (${named}) as named where deal_id = ${id} offset 0)`
  })
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`
}

function dealsNaming(
  { actor }: Reader,
  deals: Deals,
  { word, lot, leads }: { word: string; lot: string; leads: boolean },
) {
  const { contacts, units } = LINKS[deals]
  const from = ([table, column]: readonly [string, string]) =>
    sql`select link.${sql.ref(column)} as deal_id from ${sql.table(table)} as link`
  // Alone, a letter or two is taken as the start of a last name, or as a whole lot number.
  const inContact =
    leads && word.length < INDEXED_LENGTH
      ? sql`starts_with(sort_name, ${word})`
      : contains(sql.ref('searchText'), word)
  // On a contact that the reader may not open, a match on an e-mail or a phone would give it away.
  const readable = isTeam(actor)
    ? sql`true`
    : sql`(owner_id = ${actor.id} or ${contains(sql.ref('sortName'), word)})`
  const byContact = sql`${from(contacts)} join contacts on contacts.id = link.contact_id
    where contacts.org_id = ${actor.orgId} and ${inContact} and ${readable}`
  if (!units) return byContact
  const inLot = leads && /^\D{1,2}$/.test(lot) ? sql`lot_sort = ${lot}` : contains(sql.ref('lotSearch'), lot)
  return sql`${byContact} union all ${from(units)} join units on units.id = link.unit_id
    where units.org_id = ${actor.orgId} and ${inLot}`
}
