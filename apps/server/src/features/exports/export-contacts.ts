import type { Query } from '@crm/domain/route'
import type * as routes from '@crm/domain/spreadsheets/export-contract'
import type { InferResult } from 'kysely'
import type { Context, Reader } from '../../access/actor.ts'
import { sorted } from '../../platform/database/paginate.ts'
import { dayIn } from '../../platform/database/sql.ts'
import { contactOrder, filteredContacts, SUMMARY } from '../contacts/queries.ts'
import { words } from '../documents/words.ts'
import { type Export, exportRows } from './export-rows.ts'

export function exportContacts(context: Context, query: Query<typeof routes.exportContacts>) {
  return exportRows(context, query, sheet, rowsOf(context, query))
}

function rowsOf(reader: Reader, query: Query<typeof routes.exportContacts>) {
  return filteredContacts(reader, query)
    .select([
      ...SUMMARY,
      'siren',
      'signatory',
      'address',
      'city',
      'source',
      'birthDate',
      'birthPlace',
      'maritalStatus',
    ])
    .select(dayIn(reader.actor.org.timeZone, 'contacts.createdAt').as('createdOn'))
    .$call((found) => sorted(found, contactOrder(query)))
}

const sheet: Export<InferResult<ReturnType<typeof rowsOf>>[number]> = {
  name: { en: 'Contacts', fr: 'Contacts' },
  columns: [
    { en: 'Last name', fr: 'Nom', value: (contact) => contact.lastName },
    { en: 'First name', fr: 'Prénom', value: (contact) => contact.firstName },
    { en: 'Company', fr: 'Société', value: (contact) => contact.companyName },
    { en: 'E-mail', fr: 'E-mail', value: (contact) => contact.email },
    { en: 'Phone', fr: 'Téléphone', kind: 'phone', value: (contact) => contact.phone },
    { en: 'Address', fr: 'Adresse', value: (contact) => contact.address },
    { en: 'Postcode', fr: 'Code postal', value: (contact) => contact.postcode },
    { en: 'City', fr: 'Ville', value: (contact) => contact.city },
    { en: 'Budget', fr: 'Budget', kind: 'money', value: (contact) => contact.budget },
    { en: 'Source', fr: 'Origine', value: (contact) => contact.source },
    { en: 'Date of birth', fr: 'Date de naissance', kind: 'day', value: (contact) => contact.birthDate },
    { en: 'Place of birth', fr: 'Lieu de naissance', value: (contact) => contact.birthPlace },
    {
      en: 'Marital status',
      fr: 'Situation familiale',
      value: ({ maritalStatus }, language) => maritalStatus && words[language].marital[maritalStatus],
    },
    { en: 'SIREN', fr: 'SIREN', value: (contact) => contact.siren },
    { en: 'Signatory', fr: 'Signataire', value: (contact) => contact.signatory },
    { en: 'Owner', fr: 'Suivi par', value: (contact) => contact.ownerName },
    { en: 'Added on', fr: 'Ajouté le', kind: 'day', value: (contact) => contact.createdOn },
  ],
}
