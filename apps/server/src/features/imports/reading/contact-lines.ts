import { contactFields, newContact } from '@crm/domain/contacts/contract'
import type { ContactColumn } from '@crm/domain/spreadsheets/columns'
import { contactHeadings } from '@crm/domain/spreadsheets/headings'
import { parseLanguage, parseMaritalStatus, splitName } from '@crm/domain/typed/people'
import { z } from 'zod'
import type { TableKind } from './read-table.ts'
import type { RowReader } from './row-reader.ts'

const line = contactFields.extend({ notes: newContact.shape.notes, owner: z.string().optional() })
export type ContactLine = z.output<typeof line>

const LAST_NAME_FIRST = /^nom\b.{1,5}pr[eé]nom/i
const FRENCH_PHONE = /^\+(33|262|59[046])/

export const contactTable: TableKind<ContactColumn, ContactLine> = {
  headings: contactHeadings,
  keys: ['lastName', 'firstName', 'name', 'companyName'],
  read(row) {
    const person = readPerson(row)
    const named = Boolean(person.firstName || person.lastName)
    const contact = row.checked(line, {
      ...person,
      // Beside a person's name a company is where they work, unless the line has its registration or signatory.
      companyName:
        (named && !row.text('siren') && !row.text('signatory') ? undefined : row.text('companyName')) ??
        person.companyName,
      phone: person.phone ?? row.code('otherPhone'),
      siren: row.text('siren'),
      signatory: row.text('signatory'),
      address: row.text('address'),
      postcode: row.text('postcode')?.replace(/^(\d\d?)\s?(\d{3})([.,]0+)?$/, '$1$2'),
      city: row.text('city'),
      budget: row.money('budget'),
      birthDate: row.day('birthDate'),
      birthPlace: row.text('birthPlace'),
      maritalStatus: row.parsed('maritalStatus', parseMaritalStatus),
      language: row.parsed('language', parseLanguage),
      source: row.text('source'),
      notes: row.text('notes'),
      owner: row.text('owner'),
    })
    if (row.errors.length > 0) return contact
    if (!named && !contact.companyName) row.fail('lastName', 'required')
    if (!contact.email && !contact.phone) row.fail('email', 'email_or_phone_required')
    // Excel drops the zero of 01000. Belgian and Swiss postcodes really have four digits.
    if (/^\d{4}$/.test(contact.postcode ?? '') && FRENCH_PHONE.test(contact.phone ?? '+33'))
      contact.postcode = `0${contact.postcode}`
    return contact
  },
}

export function readPerson(
  row: Pick<RowReader<'name' | 'firstName' | 'lastName' | 'email' | 'phone'>, 'text' | 'code' | 'heading'>,
) {
  const [firstName, lastName, name] = [row.text('firstName'), row.text('lastName'), row.text('name')]
  const whole = splitName(name ?? lastName ?? '', {
    lastNameFirst: LAST_NAME_FIRST.test(row.heading('name')),
  })
  const names =
    firstName || !(name || whole.companyName)
      ? { firstName, lastName: lastName ?? (name && whole.lastName) }
      : whole
  return { companyName: undefined, ...names, email: row.text('email'), phone: row.code('phone') }
}
