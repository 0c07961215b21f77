import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { contact } from '../contacts/contract.ts'
import { defineRoute } from '../route.ts'
import { project } from '../stock/project-contract.ts'
import { unitSummary } from '../stock/unit-contract.ts'

export const SNAPSHOT_LIMITS = { units: 5000, contacts: 5000, notesPerContact: 10 }

/** There are more records than the limit. */
const truncated = z.boolean()

export const getProjectSnapshot = defineRoute({
  method: 'GET',
  path: '/projects/:id/snapshot',
  summary: `Get a project and its first ${SNAPSHOT_LIMITS.units} units by lot, to read offline`,
  access: SELLERS,
  output: z.object({ project, units: z.array(unitSummary), truncated }),
  etag: true,
})

export const getContactsSnapshot = defineRoute({
  method: 'GET',
  path: '/contacts/snapshot',
  summary: `Get the user’s ${SNAPSHOT_LIMITS.contacts} newest own contacts, each with its last ${SNAPSHOT_LIMITS.notesPerContact} notes, to read offline`,
  access: SELLERS,
  output: z.object({ contacts: z.array(contact), truncated }),
  etag: true,
})
