import { z } from 'zod'
import { SELLERS } from '../accounts/roles.ts'
import { contactSummary } from '../contacts/contract.ts'
import { requiredText } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { saleSummary } from '../sales/contract.ts'
import { projectSummary } from '../stock/project-contract.ts'
import { unitSummary } from '../stock/unit-contract.ts'

export const RESULTS_OF_A_KIND = 8

export const search = defineRoute({
  method: 'GET',
  path: '/search',
  summary: `Find up to ${RESULTS_OF_A_KIND} of each kind of record, whatever the accents, case and spelling of phones`,
  access: SELLERS,
  query: z.object({ q: requiredText(200) }),
  output: z.object({
    units: z.array(unitSummary),
    contacts: z.array(contactSummary),
    sales: z.array(saleSummary),
    projects: z.array(projectSummary),
  }),
})
