import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { cents, id, instant, text } from '../fields.ts'
import { anyOf, defineRoute, pageOf, pageQuery } from '../route.ts'
import { optionActions, optionStatuses } from './policy.ts'

export const option = z.object({
  id,
  unitId: id,
  lot: z.string(),
  projectId: id,
  projectName: z.string(),
  /** Null once the contact of an ended option has been deleted. */
  contactId: id.nullable(),
  contactName: z.string().nullable(),
  userId: id,
  userName: z.string(),
  /** The partner who introduced the client. They stay so when the option is handed to the team. */
  partnerId: id.nullable(),
  status: z.enum(optionStatuses),
  /** The frozen price of the unit and the annexes attached to it. */
  price: cents,
  comment: z.string(),
  expiresAt: instant,
  createdAt: instant,
  actions: z.array(z.enum(optionActions)),
})
export type Option = z.output<typeof option>

export const placeOption = defineRoute({
  method: 'POST',
  path: '/options',
  summary: 'Place an option on an available unit',
  access: SELLERS,
  body: z.object({ unitId: id, contactId: id, comment: text(1000).optional() }),
  output: option,
  creates: true,
  errors: [
    'unit_just_taken',
    'unit_withheld',
    'unit_attached_to_home',
    'quota_reached',
    'client_held_by_another_partner',
  ],
})

export const listOptions = defineRoute({
  method: 'GET',
  path: '/options',
  summary: 'List options, newest first',
  access: SELLERS,
  query: pageQuery.extend({
    contactId: id.optional(),
    unitId: id.optional(),
    status: anyOf(z.enum(optionStatuses)).optional(),
  }),
  output: pageOf(option),
})

export const getOption = defineRoute({
  method: 'GET',
  path: '/options/:id',
  summary: 'Read an option',
  access: SELLERS,
  output: option,
})

export const releaseOption = defineRoute({
  method: 'POST',
  path: '/options/:id/release',
  summary: 'Release an option, as its holder or an admin',
  access: SELLERS,
  output: option,
  errors: ['option_ended'],
})

export const extendOption = defineRoute({
  method: 'POST',
  path: '/options/:id/extend',
  summary: 'Move an option’s end some days later',
  access: ADMINS,
  body: z.object({ days: z.int().min(1).max(90) }),
  output: option,
  errors: ['option_ended'],
})

export const handOverOption = defineRoute({
  method: 'POST',
  path: '/options/:id/hand-over',
  summary: 'Hand an option to a member of the project’s team, as its holder or an admin',
  access: SELLERS,
  body: z.object({ userId: id }),
  output: option,
  errors: ['option_ended'],
})

export const getQuota = defineRoute({
  method: 'GET',
  path: '/me/quota',
  summary: 'Read how many options the partner may hold, null if unlimited, and how many they do',
  access: ['partner'],
  output: z.object({ quota: z.int().nullable(), active: z.int() }),
})
