import { z } from 'zod'
import { SELLERS, TEAM } from '../accounts/roles.ts'
import { id, instant } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

const registrationStatuses = ['accepted', 'refused', 'expired'] as const
export type RegistrationStatus = (typeof registrationStatuses)[number]

const registration = z.object({
  id,
  contactId: id,
  contactName: z.string(),
  projectId: id,
  projectName: z.string(),
  partnerId: id,
  partnerName: z.string(),
  status: z.enum(registrationStatuses),
  expiresAt: instant,
  createdAt: instant,
})
export type Registration = z.output<typeof registration>

const claim = z.object({ contactId: id, projectId: id })

export const checkRegistration = defineRoute({
  method: 'POST',
  path: '/registrations/check',
  summary: 'Ask whether a client could be registered on a project. Stores nothing',
  access: ['partner'],
  body: claim,
  output: z.object({ status: z.enum(['accepted', 'refused']) }),
})

export const registerClient = defineRoute({
  method: 'POST',
  path: '/registrations',
  summary: 'Register a client on a project. A refusal never says who holds them',
  access: ['partner'],
  body: claim,
  output: registration,
  creates: true,
})

export const listRegistrations = defineRoute({
  method: 'GET',
  path: '/registrations',
  summary: 'List registrations, newest first',
  access: SELLERS,
  query: pageQuery.extend({ contactId: id.optional(), projectId: id.optional() }),
  output: pageOf(registration),
})

export const getRegistrationWarning = defineRoute({
  method: 'GET',
  path: '/contacts/:id/registration-warning',
  summary: 'Name the partners who hold this person on a project, before the team sells to them',
  access: TEAM,
  query: z.object({ projectId: id }),
  output: z.object({ partners: z.array(z.object({ name: z.string(), until: instant })) }),
})
