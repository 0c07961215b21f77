import { electronicFormatIBAN, isValidIBAN } from 'ibantools'
import { z } from 'zod'
import { ADMINS } from '../accounts/roles.ts'
import { requiredText } from '../fields.ts'
import { defineRoute } from '../route.ts'

export const setBankAccount = defineRoute({
  method: 'PUT',
  path: '/projects/:id/bank-account',
  summary:
    'Set where buyers pay. It takes the admin’s password, is audited, and alerts every admin and the buyers concerned',
  access: ADMINS,
  body: z.object({
    iban: requiredText(60)
      .overwrite((typed) => electronicFormatIBAN(typed.replace(/\s/g, '')) ?? '')
      .refine((iban) => isValidIBAN(iban), 'iban_invalid'),
    holder: requiredText(140),
    password: z.string().min(1).max(200),
  }),
  guessable: true,
  errors: ['password_wrong'],
})
