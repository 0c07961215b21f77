import { z } from 'zod'
import { email, id, ids, named, requiredText, version } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { ADMINS, roles, SELLERS } from './roles.ts'

const user = z.object({
  id,
  orgId: id,
  role: z.enum(roles),
  name: z.string(),
  email: z.string(),
  active: z.boolean(),
  /** How many active options a partner may hold. Null is unlimited and 0 is none. */
  optionQuota: z.int().nullable(),
  /** Null means every project. A partner always has a list. */
  projectIds: z.array(id).nullable(),
  pushEnabled: z.boolean(),
  /** False until the user has accepted their invitation. */
  joined: z.boolean(),
  invitationCode: z.string().nullable(),
  /** The latest mail to this user could not be delivered. */
  mailFailed: z.boolean(),
  version: z.int(),
})
export type User = z.output<typeof user>

const reach = {
  optionQuota: z.int().min(0).max(10_000).nullable().optional(),
  projectIds: ids(1000).nullable().optional(),
}

export const listUsers = defineRoute({
  method: 'GET',
  path: '/users',
  summary: 'List admins, staff and partners, or the users of one role',
  access: ADMINS,
  query: pageQuery.extend({ role: z.enum(roles).optional() }),
  output: pageOf(user),
})

export const inviteUser = defineRoute({
  method: 'POST',
  path: '/users',
  summary: 'Invite a user',
  access: ADMINS,
  body: z.object({ name: requiredText(120), email, role: z.enum(roles), ...reach }),
  output: user,
  creates: true,
  errors: ['email_in_use'],
})

export const editUser = defineRoute({
  method: 'PATCH',
  path: '/users/:id',
  summary: 'Change a user’s name, quota or projects, or deactivate them',
  access: ADMINS,
  body: z.object({ name: requiredText(120).optional(), active: z.boolean().optional(), ...reach, version }),
  output: user,
  errors: ['last_admin', 'stale_version'],
})

export const renewInvitation = defineRoute({
  method: 'POST',
  path: '/users/:id/invitation',
  summary: 'Replace a user’s invitation code with a new one, and mail it',
  access: ADMINS,
  output: user,
  errors: ['account_already_in_use', 'user_not_active'],
})

export const revokeInvitation = defineRoute({
  method: 'DELETE',
  path: '/users/:id/invitation',
  summary: 'Make a user’s invitation code stop working',
  access: ADMINS,
})

export const getPortfolio = defineRoute({
  method: 'GET',
  path: '/users/:id/portfolio',
  summary: 'Count the contacts, running options and sales that a user is in charge of',
  access: ADMINS,
  output: z.object({ contacts: z.int(), options: z.int(), sales: z.int() }),
})

export const handOverPortfolio = defineRoute({
  method: 'POST',
  path: '/users/:id/hand-over',
  summary: 'Hand a user’s contacts, options and sales to a member of the team, all or nothing',
  access: ADMINS,
  body: z.object({ userId: id, deactivate: z.boolean().optional() }),
  output: user,
  errors: ['colleague_lacks_projects', 'last_admin', 'stale_version'],
})

export const listProjectTeam = defineRoute({
  method: 'GET',
  path: '/projects/:id/team',
  summary: 'List the admins and staff of a project, to whom an option can be handed',
  access: SELLERS,
  query: pageQuery,
  output: pageOf(named),
})
