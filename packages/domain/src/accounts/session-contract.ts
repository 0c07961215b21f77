import { z } from 'zod'
import { email, id, language, optional, requiredText, text } from '../fields.ts'
import { legalRules, organizationName } from '../organization/fields.ts'
import { defineRoute } from '../route.ts'
import { EVERYONE, roles } from './roles.ts'

export const newPassword = z.string().min(8).max(200)
export const code = requiredText(100)

/** A browser keeps its lasting credential in an HttpOnly cookie, so the answer leaves it out. */
export const browser = z.boolean().optional()

const me = z.object({
  id,
  orgId: id,
  role: z.enum(roles),
  name: z.string(),
  email: z.string(),
  language: language.nullable(),
  pushEnabled: z.boolean(),
  organization: z.object({ name: z.string(), timeZone: z.string(), legalRules, optionDays: z.int() }),
})
export type Me = z.output<typeof me>

export const session = z.object({ token: z.string(), refreshToken: z.string().optional(), user: me })
export type Session = z.output<typeof session>

export const setUp = defineRoute({
  method: 'POST',
  path: '/setup',
  summary: 'Create an organization and its first admin, with the code that the server printed',
  access: 'public',
  body: z.object({
    code,
    orgName: organizationName,
    legalRules,
    language: language.optional(),
    name: requiredText(120),
    email,
    password: newPassword,
    browser,
  }),
  output: session,
  creates: true,
  guessable: true,
  errors: ['code_invalid'],
})

export const signIn = defineRoute({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign in. Give `orgId` when the password fits accounts in several organizations',
  access: 'public',
  body: z.object({ email, password: z.string().min(1).max(200), orgId: id.optional(), browser }),
  output: session,
  guessable: true,
  errors: ['wrong_credentials', 'choose_organization'],
})

export const refreshSession = defineRoute({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get a new token, with the cookie, the `refreshToken`, or a program’s unexpired token',
  access: 'public',
  body: z.object({ refreshToken: text(200).optional() }),
  output: session,
  errors: ['signed_out'],
})

export const signOut = defineRoute({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: EVERYONE,
})

export const readInvitation = defineRoute({
  method: 'POST',
  path: '/auth/invitation',
  summary: 'See whom an invitation is for, without using it',
  access: 'public',
  body: z.object({ code }),
  output: z.object({
    orgId: id,
    orgName: z.string(),
    name: z.string(),
    role: z.enum(roles),
    email: z.string().nullable(),
    /** A buyer may choose another e-mail, or link the code to an account that they already have. */
    forBuyer: z.boolean(),
    emailInUse: z.boolean(),
  }),
  guessable: true,
  errors: ['code_invalid'],
})

export const acceptInvitation = defineRoute({
  method: 'POST',
  path: '/auth/accept-invitation',
  summary: 'Accept an invitation. A buyer may give `email`, and must if the contact has none',
  access: 'public',
  body: z.object({ code, password: newPassword, email: optional(email), browser }),
  output: session,
  guessable: true,
  errors: ['code_invalid', 'email_in_use', 'invitation_needs_sign_in'],
})

export const linkInvitation = defineRoute({
  method: 'POST',
  path: '/auth/link-invitation',
  summary: 'Add the purchases of a buyer’s invitation to the signed-in client account',
  access: ['client'],
  body: z.object({ code }),
  guessable: true,
  errors: ['code_invalid'],
})

export const getMe = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'Read the signed-in user',
  access: EVERYONE,
  output: me,
})

export const editMe = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary: 'Choose the signed-in user’s language, and whether their devices show notifications',
  access: EVERYONE,
  body: z.object({ language, pushEnabled: z.boolean() }).partial(),
  output: me,
})
