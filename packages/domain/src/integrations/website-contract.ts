import { z } from 'zod'
import { contactFields, MAX_NOTE_LENGTH } from '../contacts/contract.ts'
import { id, optional, text } from '../fields.ts'
import { consentChannels } from '../privacy/consent.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { unitSummary } from '../stock/unit-contract.ts'
import { homeTypes } from '../stock/units.ts'

export const postLead = defineRoute({
  method: 'POST',
  path: '/leads',
  summary:
    'Hand over an enquiry. It joins the team’s contact if there is one, and a new contact goes to the next salesperson in turn',
  access: 'public',
  keyScope: 'leads',
  body: contactFields
    .pick({
      firstName: true,
      lastName: true,
      email: true,
      phone: true,
      postcode: true,
      budget: true,
      source: true,
    })
    .extend({
      projectId: id.optional(),
      types: z.array(z.enum(homeTypes)).max(homeTypes.length).optional(),
      message: optional(text(MAX_NOTE_LENGTH)),
      /** What the person agreed to on the form. */
      consents: z.array(z.enum(consentChannels)).max(2).optional(),
    }),
  output: z.object({ contactId: id }),
})

export const getPublicStock = defineRoute({
  method: 'GET',
  path: '/public/projects/:id/units',
  summary: 'List a launched project’s available units, less those allotted to partners',
  access: 'public',
  keyScope: 'stock',
  query: pageQuery.omit({ q: true }),
  output: pageOf(
    unitSummary.pick({
      id: true,
      lot: true,
      building: true,
      type: true,
      floor: true,
      surfaceM2: true,
      outdoorM2: true,
      orientation: true,
      price: true,
      vatRate: true,
      homeId: true,
    }),
  ),
})
