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

/** An address book's card with its first usable e-mail and phone, or undefined if it has neither or no name. */
export function contactFromCard({
  firstName,
  lastName,
  company,
  emails,
  phones,
}: Card): z.output<typeof newContact> | undefined {
  return newContact.safeParse({
    firstName,
    lastName,
    // On a person's card, the company is only where they work.
    companyName: firstName || lastName ? null : company,
    email: emails.find((address) => emailField.safeParse(address).success),
    // A number that was pasted into a phone comes wrapped in invisible marks of direction.
    phone: phones.map((number) => normalizePhone(number.replace(/\p{Format}/gu, ''))).find(Boolean),
  }).data
}
