import { z } from 'zod'
import { contact, contactFields } from '../contacts/contract.ts'
import { id } from '../fields.ts'
import { defineRoute } from '../route.ts'

/** What buyers enter about themselves. The team sees it on the contact, and partners never do. */
export const buyerDetails = contactFields.pick({
  birthDate: true,
  birthPlace: true,
  maritalStatus: true,
  address: true,
  postcode: true,
  city: true,
})

const buyerFile = contact
  .pick({
    id: true,
    name: true,
    birthDate: true,
    birthPlace: true,
    maritalStatus: true,
    address: true,
    postcode: true,
    city: true,
  })
  .extend({ isCompany: z.boolean(), complete: z.boolean() })
export type BuyerFile = z.output<typeof buyerFile>

export const getBuyerFiles = defineRoute({
  method: 'GET',
  path: '/sales/:id/buyer-files',
  summary: 'Read one’s own civil status and address, and those of co-buyers who have no account',
  access: ['client'],
  output: z.object({ buyers: z.array(buyerFile) }),
})

export const completeBuyerFile = defineRoute({
  method: 'POST',
  path: '/sales/:id/buyer-files',
  summary: 'Enter a buyer’s civil status and address',
  access: ['client'],
  body: buyerDetails.extend({ contactId: id }),
  errors: ['sale_cancelled'],
})
