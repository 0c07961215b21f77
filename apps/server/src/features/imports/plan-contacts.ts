import { contactName } from '@crm/domain/contacts/names'
import { plainWords } from '@crm/domain/typed/words'
import type { Reader } from '../../access/actor.ts'
import { changesOf } from '../audit/record.ts'
import {
  addContacts,
  addNotes,
  type ContactValues,
  saveContactEdits,
  valuesOfContact,
} from '../contacts/save-contacts.ts'
import { Directory, type Entry } from './directory.ts'
import { findPartnerContacts } from './partner-contacts.ts'
import { eachInTurn, type Fault, Plan } from './plan.ts'
import type { ContactLine } from './reading/contact-lines.ts'
import type { Place, Table } from './reading/read-table.ts'

interface Mention {
  place: Place
  /** What the file has said of this person so far. */
  given: Partial<ContactValues>
  notes: Set<string>
}

export async function planContacts(reader: Reader, table: Table<ContactLine>, { lock }: { lock: boolean }) {
  const plan = new Plan(table)
  const lines = table.lines.map(({ values }) => values)
  const directory = await Directory.of(reader, lines, { lock })
  const ofPartners = await findPartnerContacts(reader, lines)
  const mentions = new Map<Entry, Mention>()

  await eachInTurn(table.lines, ({ values, ...place }) => {
    const { notes, owner: _, ...person } = values
    const theirs = ofPartners.get(values)
    if (theirs) {
      const newNote = notes && !theirs.stored?.notes.includes(notes) ? 'notes' : undefined
      const [field = newNote] = Object.keys(changesOf(theirs.values, person))
      const name = contactName(theirs.values)
      return field
        ? plan.reject(place, name, { field, code: 'contact_of_partner' })
        : plan.accept(place, name, theirs.values, {})
    }
    const entry = directory.find(person) ?? directory.add(person)
    const mention = mentions.get(entry) ?? { place, given: {}, notes: new Set() }
    const fault = faultOf(entry, mention, person)
    if (fault) return plan.reject(place, contactName(entry.values), fault)
    mention.given = { ...person, ...mention.given }
    if (notes && !entry.stored?.notes.includes(notes)) mention.notes.add(notes)
    Object.assign(entry.values, mention.given)
    mentions.set(directory.index(entry), mention)
  })

  await eachInTurn([...mentions], ([{ stored, values }, { place, given, notes }]) =>
    plan.accept(place, contactName(values), stored && valuesOfContact(stored), {
      ...given,
      notes: [...notes].join('\n'),
    }),
  )
  const entries = [...mentions.keys()]
  plan.write(
    entries.flatMap(({ stored, values }) => (stored ? [] : values)),
    addContacts,
  )
  plan.write(
    entries.flatMap(({ stored, values }) =>
      stored && Object.keys(changesOf(stored, values)).length > 0 ? { before: stored, after: values } : [],
    ),
    saveContactEdits,
  )
  plan.write(
    [...mentions].flatMap(([{ values }, { notes }]) =>
      Array.from(notes, (text) => ({ contactId: values.id, text })),
    ),
    addNotes,
  )
  return plan
}

function faultOf(
  { stored }: Entry,
  { given, place }: Mention,
  person: Partial<ContactValues>,
): Fault | undefined {
  // A buyer's invitation and signature go to that address, so it is changed on the contact, by the team.
  if (stored?.isBuyer && person.email && person.email !== stored.email)
    return { field: 'email', code: 'buyer_email_changed' }
  const [field] =
    Object.entries(given).find(
      ([key, value]) =>
        key in person && plainWords(String(value)) !== plainWords(String(Reflect.get(person, key))),
    ) ?? []
  return field ? { field, code: 'differs_from_other_line', otherLine: place.line } : undefined
}
