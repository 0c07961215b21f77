import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { id } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

const entry = z.object({
  id,
  unitId: id,
  lot: z.string(),
  projectName: z.string(),
  contactId: id,
  contactName: z.string(),
  rank: z.int(),
})
export type WaitingEntry = z.output<typeof entry>

export const joinWaitingList = defineRoute({
  method: 'POST',
  path: '/units/:id/waiting-list',
  summary: 'Queue a client for a unit that is optioned or reserved. A partner has one place in each queue',
  access: SELLERS,
  body: z.object({ contactId: id }),
  output: entry,
  creates: true,
  errors: [
    'waiting_list_closed',
    'already_in_line',
    'unit_attached_to_home',
    'unit_allotted',
    'client_held_by_another_partner',
  ],
})

export const listWaitingEntries = defineRoute({
  method: 'GET',
  path: '/waiting-list',
  summary: 'List the user’s own queued clients with their ranks, newest first',
  access: SELLERS,
  query: pageQuery.omit({ q: true }).extend({ unitId: id.optional(), contactId: id.optional() }),
  output: pageOf(entry),
})

export const leaveWaitingList = defineRoute({
  method: 'DELETE',
  path: '/waiting-list/:id',
  summary: 'Take one’s client out of a queue',
  access: SELLERS,
})
