import { z } from 'zod'
import { ADMINS } from '../accounts/roles.ts'
import { id, instant } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

export type MailKind =
  | 'userInvitation'
  | 'buyerInvitation'
  | 'passwordReset'
  | 'emailChanged'
  | 'fileRequested'
  | 'fileRefused'
  | 'papersRequested'
  | 'signingRequested'
  | 'signingCode'
  | 'buyerReminder'
  | 'morningList'
  | 'fundCall'
  | 'fundCallVoided'
  | 'bankAccountChanged'
  | 'bankAccountSet'
  | 'news'
  | 'deliveryMoved'
  | 'slotsOffered'
  | 'handoverBooked'

/** `kept` is a mail that was written while the server had no SMTP. */
const mailStatuses = ['queued', 'sent', 'failed', 'kept'] as const
export type MailStatus = (typeof mailStatuses)[number]

const mail = z.object({
  id,
  recipient: z.string(),
  subject: z.string(),
  body: z.string(),
  /** Null when there is none, and when it holds a code that is for the recipient alone. */
  link: z.string().nullable(),
  status: z.enum(mailStatuses),
  attempts: z.int(),
  /** Why the last attempt failed, in the mail server's words. */
  failure: z.string().nullable(),
  createdAt: instant,
  actions: z.array(z.literal('resend')),
})

export type Mail = z.output<typeof mail>

export const listOutbox = defineRoute({
  method: 'GET',
  path: '/outbox',
  summary: 'List the organization’s mail, newest first. `q` looks in recipients',
  access: ADMINS,
  query: pageQuery,
  output: pageOf(mail),
})

export const resendMail = defineRoute({
  method: 'POST',
  path: '/outbox/:id/resend',
  summary: 'Try again to send a mail that failed or was kept',
  access: ADMINS,
  output: mail,
  errors: ['mail_not_set_up'],
})
