import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts'
import { type Permission, permissionOf } from './permission'

export interface Card {
  id: string
  firstName: string
  lastName: string
  company: string
  emails: string[]
  phones: string[]
}

interface AddressBook {
  permission: () => Promise<Permission>
  ask: () => Promise<Permission>
  /** One page. Reading thousands of cards at once can exhaust a phone's memory. */
  read: (page: { name: string; offset: number; limit: number }) => Promise<Card[]>
}

const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.EMAILS,
  ContactField.PHONES,
] as const

/** Null in a browser. */
export const addressBook: AddressBook | null = {
  permission: async () => permissionOf(await getPermissionsAsync()),
  ask: async () => permissionOf(await requestPermissionsAsync()),
  async read({ name, ...page }) {
    const cards = await Contact.getAllDetails(FIELDS, {
      ...page,
      name: name || undefined,
      sortOrder: ContactsSortOrder.FamilyName,
    })
    return cards.map(({ id, givenName, familyName, company, emails, phones }) => ({
      id,
      firstName: givenName ?? '',
      lastName: familyName ?? '',
      company: company ?? '',
      emails: emails.flatMap(({ address }) => address ?? []),
      phones: phones.flatMap(({ number }) => number ?? []),
    }))
  },
}
