import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { delays } from '../deadlines/delays.ts'
import { id, instant, language, version } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { isTimeZone } from '../wall-clock.ts'
import { legalRules, organizationName } from './fields.ts'

export type { LegalRules } from './fields.ts'
export { getHealth } from './health.ts'

export const organizationSettings = z.object({
  name: organizationName,
  optionDays: z.int().min(1).max(90),
  registrationDays: z.int().min(1).max(730),
  timeZone: z.string().max(60).refine(isTimeZone, 'time_zone_invalid'),
  language,
  legalRules,
  delays,
})

const organization = organizationSettings.extend({ id, version: z.int(), createdAt: instant })
export type Organization = z.output<typeof organization>

export const getOrganization = defineRoute({
  method: 'GET',
  path: '/organization',
  summary: 'Read the organization’s settings',
  access: SELLERS,
  output: organization,
})

export const editOrganization = defineRoute({
  method: 'PATCH',
  path: '/organization',
  summary: 'Change the organization’s settings',
  access: ADMINS,
  body: organizationSettings.partial().extend({ version }),
  output: organization,
  errors: ['stale_version'],
})
