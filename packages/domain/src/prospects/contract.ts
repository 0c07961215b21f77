import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { contactSummary } from '../contacts/contract.ts'
import { day, id, ids, instant, optional, text } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { unitSummary } from '../stock/unit-contract.ts'
import { homeTypes } from '../stock/units.ts'
import { noteKinds, prospectStages } from './stages.ts'

const wishes = z.object({ projectIds: ids(50), types: z.array(z.enum(homeTypes)).max(homeTypes.length) })

const prospect = wishes.extend({
  stage: z.enum(prospectStages),
  /** The reader's own. */
  callBackOn: day.nullable(),
  lostReason: z.string().nullable(),
})
export type Prospect = z.output<typeof prospect>

export const getProspect = defineRoute({
  method: 'GET',
  path: '/contacts/:id/prospect',
  summary:
    'Read a contact’s stage and wishes, and when the user will call back. Their budget and source are on the contact',
  access: SELLERS,
  output: prospect,
})

export const editProspect = defineRoute({
  method: 'PATCH',
  path: '/contacts/:id/prospect',
  summary: 'Set wishes or a call-back, or mark the contact lost with a reason. Null undoes either',
  access: SELLERS,
  body: wishes.partial().extend({ callBackOn: optional(day), lostReason: optional(text(200)) }),
  output: prospect,
})

export const TIMELINE_LENGTH = 200

const entry = z.object({
  id,
  kind: z.enum([...noteKinds, 'registration', 'option', 'saleStep']),
  at: instant,
  byName: z.string(),
  /** Of a note, a call, a visit or a lead. */
  text: z.string().nullable(),
  /** A registration's or an option's status, or a sale's step. */
  outcome: z.string().nullable(),
  projectName: z.string().nullable(),
  lot: z.string().nullable(),
  unitId: id.nullable(),
  saleId: id.nullable(),
})
export type TimelineEntry = z.output<typeof entry>

export const getTimeline = defineRoute({
  method: 'GET',
  path: '/contacts/:id/timeline',
  summary: `List a contact’s latest ${TIMELINE_LENGTH} notes, calls, visits and deals, newest first`,
  access: SELLERS,
  output: z.object({ entries: z.array(entry) }),
})

export const listFittingUnits = defineRoute({
  method: 'GET',
  path: '/contacts/:id/units',
  summary:
    'List the available homes that fit a contact’s wishes and budget, dearest first. None if they have neither',
  access: SELLERS,
  query: pageQuery.omit({ q: true }),
  output: pageOf(unitSummary),
})

export const listFittingContacts = defineRoute({
  method: 'GET',
  path: '/units/:id/contacts',
  summary: 'List the user’s own contacts whom a home fits, newest first, leaving out buyers and the lost',
  access: SELLERS,
  query: pageQuery.omit({ q: true }),
  output: pageOf(contactSummary),
})
