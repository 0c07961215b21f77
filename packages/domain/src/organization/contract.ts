import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { isTimeZone } from '../calendar.ts'
import { id, instant, language, requiredText, version } from '../fields.ts'
import { defineRoute } from '../route.ts'

/** `france` adds French off-plan law to the product's own rules. */
export const legalRules = z.enum(['france', 'none'])
export type LegalRules = z.output<typeof legalRules>

export const organizationSettings = z.object({
  name: requiredText(120),
  optionDays: z.int().min(1).max(90),
  registrationDays: z.int().min(1).max(730),
  timeZone: z.string().max(60).refine(isTimeZone, 'time_zone_invalid'),
  language,
  legalRules,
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

const health = z.object({
  status: z.literal('ok'),
  demo: z.boolean(),
  /** Without SMTP, mail stays in the outbox. */
  sendsMail: z.boolean(),
  /** Whether phones are notified while the app is closed. */
  sendsPush: z.boolean(),
  /** Where the app reports its crashes, if anywhere. */
  sentryDsn: z.string().nullable(),
})

export type Health = z.output<typeof health>

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server and its database answer, and learn what it is set up for',
  access: 'public',
  output: health,
})
