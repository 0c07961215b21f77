import type { z } from 'zod'
import { email as emailField } from '../fields.ts'
import { newContact } from './contract.ts'
import { normalizePhone } from './phone.ts'

interface Card {
  firstName: string
  lastName: string
  company: string
  emails: string[]
  phones: string[]
}

/** An address book's card as a contact, or undefined if it has no name or no way to reach them. */
export function contactFromCard(card: Card): z.output<typeof newContact> | undefined {
  return newContact.safeParse(fieldsOfCard(card)).data
}

/** A card's names, with its first usable e-mail and phone. */
export function fieldsOfCard({ firstName, lastName, company, emails, phones }: Card) {
  return {
    firstName,
    lastName,
    // On a person's card, the company is only where they work.
    companyName: firstName || lastName ? null : company,
    email: emails.find((address) => emailField.safeParse(address).success),
    phone: phones.map(normalizePhone).find(Boolean),
  }
}
