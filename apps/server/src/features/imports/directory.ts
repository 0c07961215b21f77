import { isTeam } from '@crm/domain/accounts/roles'
import { isSamePerson, nameKey, type Someone } from '@crm/domain/contacts/same-person'
import { searchKeys } from '@crm/domain/contacts/search'
import { sql, type SqlBool } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts, visibleNotes } from '../../access/scopes.ts'
import { isAnyOf, newId } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { changesOf } from '../audit/record.ts'
import { isBuyer, partnerOfContact } from '../contacts/queries.ts'
import {
  BLANK_CONTACT,
  type ContactRecord,
  type ContactValues,
  valuesOfContact,
} from '../contacts/save-contacts.ts'
import { eachInTurn } from './plan.ts'

/** A person as the import will leave them. */
export interface Entry {
  values: ContactRecord
  stored?: Row<'contacts'> & { isBuyer: boolean; notes: string[] }
}

interface Options {
  lock: boolean
  /** For the team, that partner's contacts in place of its own. */
  partnerId?: string
}

/** The people that a file names: those whom the importer's side already has, then those that the file adds. */
export class Directory {
  readonly #byKey = new Map<string, Set<Entry>>()

  static async of(reader: Reader, people: Someone[], options: Options): Promise<Directory> {
    const directory = new Directory()
    await eachInTurn(await storedContacts(reader, people, options), (stored) =>
      directory.index({ stored, values: { ...valuesOfContact(stored), id: stored.id } }),
    )
    return directory
  }

  /** With neither an e-mail nor a phone, a name that only one contact has is enough. */
  find(person: Someone): Entry | undefined {
    const under = (key?: string | null) => [...(this.#byKey.get(key ?? '') ?? [])]
    if (!person.email && !person.phone) {
      const [only, another] = under(nameKey(person))
      return another ? undefined : only
    }
    const alike = [...under(person.email), ...under(person.phone)].filter(({ values }) =>
      isSamePerson(values, person),
    )
    return alike.find(({ values }) => Object.keys(changesOf(values, person)).length === 0) ?? alike[0]
  }

  add(person: Partial<ContactValues>): Entry {
    return this.index({ values: { ...BLANK_CONTACT, ...person, id: newId() } })
  }

  index(entry: Entry): Entry {
    for (const key of [entry.values.email, entry.values.phone, nameKey(entry.values)]) {
      const entries = (key && this.#byKey.get(key)) || new Set<Entry>()
      // A number that dozens of people share identifies nobody, and comparing them all would take minutes.
      if (key && entries.size < 50) this.#byKey.set(key, entries.add(entry))
    }
    return entry
  }
}

function storedContacts(reader: Reader, people: Someone[], { lock, partnerId }: Options) {
  const names = people
    .filter(({ email, phone }) => !email && !phone)
    .flatMap(({ firstName = '', lastName = '', companyName = null }) => [
      searchKeys({ companyName, firstName, lastName }).sortName,
      searchKeys({ companyName, firstName: lastName, lastName: firstName }).sortName,
    ])
  const known = (key: 'email' | 'phone') =>
    isAnyOf(
      key,
      people.flatMap((person) => person[key] ?? []),
    )
  const notes = visibleNotes(reader)
    .select('text')
    .where(sql<SqlBool>`contact_id = contacts.id`)
  return visibleContacts(reader)
    .selectAll()
    .select([isBuyer.as('isBuyer'), sql<string[]>`to_json(array${notes})`.as('notes')])
    .where(({ or }) => or([known('email'), known('phone'), isAnyOf('sortName', names)]))
    .$if(isTeam(reader.actor), (found) =>
      found.where(partnerOfContact, partnerId ? '=' : 'is', partnerId ?? null),
    )
    .orderBy('id')
    .$if(lock, (found) => found.forNoKeyUpdate())
    .execute()
}
