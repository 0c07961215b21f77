import { fieldsOfCard } from '@crm/domain/contacts/from-card'
import { splitName } from '@crm/domain/typed/people'
import { decode } from 'libqp'
import VCard from 'vcf'
import type { Sheet } from './read-sheets.ts'

const HEADINGS = [
  'Last name',
  'First name',
  'Company',
  'E-mail',
  'Phone',
  'Address',
  'Postcode',
  'City',
  'Notes',
]
const QUOTED_PRINTABLE_LINES = /^[^:\n]*QUOTED-PRINTABLE.*(?:(?<==)\n.*)+/gim

/** A vCard file, 2.1 to 4.0, as a table with a row for each card. */
export function readCards(text: string): Sheet {
  const rows: Sheet['rows'] = [{ line: 0, cells: HEADINGS }]
  let line = 1
  for (const source of text.split(/^(?=BEGIN:VCARD)/im)) {
    if (source.trim() !== '') rows.push({ line, ...readCard(source) })
    line += source.split('\n').length - 1
  }
  return { name: '', rows }
}

function readCard(source: string) {
  // The parser knows neither the line breaks of quoted-printable, nor any line end but CRLF.
  const joined = source.replace(QUOTED_PRINTABLE_LINES, (lines) => lines.replaceAll('=\n', ''))
  try {
    return { cells: cellsOf(new VCard().parse(joined.replaceAll('\n', '\r\n'))) }
  } catch {
    return { cells: [], fault: 'card_unreadable' as const }
  }
}

function cellsOf(card: VCard): string[] {
  const all = (name: string) =>
    ([card.get(name) ?? []].flat() as Property[]).toSorted(preferredFirst).map(partsOf)
  const first = (name: string) => all(name)[0] ?? []
  const [company = ''] = first('org')
  const [lastName = '', firstName = ''] = first('n')
  const shownName = lastName || firstName || company ? {} : splitName(first('fn').join(' '))
  const [emails, phones] = [
    all('email').flat(),
    all('tel')
      .flat()
      .map((phone) => phone.replace(/^tel:/, '')),
  ]
  const fields = fieldsOfCard({ firstName, lastName, company, emails, phones })
  const person = { ...fields, ...shownName }
  const [, , street, city, , postcode] = first('adr')
  const reach = person.email || person.phone ? [person.email, person.phone] : [emails[0], phones[0]]
  const cells = [person.lastName, person.firstName, person.companyName, ...reach]
  return [...cells, street?.replaceAll('\n', ', '), postcode, city, first('note').join(';')].map(
    (cell) => cell ?? '',
  )
}

type Property = VCard.Property & { type?: string | string[]; encoding?: string; charset?: string }

function preferredFirst(a: Property, b: Property): number {
  const rank = ({ type = '' }: Property) => Number(type.includes('cell')) * 2 + Number(type.includes('pref'))
  return rank(b) - rank(a)
}

function partsOf(property: Property): string[] {
  const { encoding, type, charset } = property
  const raw = property.valueOf() ?? ''
  const text = /quoted-printable/i.test([encoding, type].join())
    ? new TextDecoder(charset).decode(decode(raw))
    : raw
  return text
    .split(/(?<!\\);/)
    .map((part) =>
      part.replace(/\\(.)/g, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped)).trim(),
    )
}
