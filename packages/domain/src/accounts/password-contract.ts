import { z } from 'zod'
import { email, language } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { ADMINS, EVERYONE } from './roles.ts'
import { browser, code, newPassword, session } from './session-contract.ts'

export const changePassword = defineRoute({
  method: 'POST',
  path: '/auth/change-password',
  summary: 'Change the signed-in user’s password, which ends their other sessions',
  access: EVERYONE,
  body: z.object({ currentPassword: z.string().min(1).max(200), password: newPassword }),
  guessable: true,
  errors: ['password_wrong'],
})

export const forgotPassword = defineRoute({
  method: 'POST',
  path: '/auth/forgot-password',
  summary: 'Mail a reset link to each account with this e-mail. The answer never says whether there is one',
  access: 'public',
  body: z.object({
    email,
    /** The mail's, unless the user has chosen one. */
    language: language.optional(),
  }),
  errors: ['too_many_requests'],
})

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Choose a password with a reset code, which ends all of the user’s sessions',
  access: 'public',
  body: z.object({ code, password: newPassword, browser }),
  output: session,
  guessable: true,
  errors: ['code_invalid'],
})

export const issuePasswordReset = defineRoute({
  method: 'POST',
  path: '/users/:id/password-reset',
  summary: 'Make a reset code for a user, and mail it to them. It is shown this once',
  access: ADMINS,
  output: z.object({ resetCode: z.string() }),
  errors: ['user_not_active'],
})
