import { z } from 'zod'
import { ADMINS } from '../accounts/roles.ts'
import { id, instant } from '../fields.ts'
import { anyOf, defineRoute, pageOf, pageQuery } from '../route.ts'

export const auditSubjects = [
  'signIns',
  'users',
  'prices',
  'settings',
  'templates',
  'buyers',
  'payments',
  'data',
] as const
export type AuditSubject = (typeof auditSubjects)[number]

/** What is audited, and the subject that it is filed under. */
export const subjectOfAction = {
  signedIn: 'signIns',
  userInvited: 'users',
  userEdited: 'users',
  invitationRevoked: 'users',
  passwordResetIssued: 'users',
  passwordChanged: 'users',
  portfolioHandedOver: 'users',
  unitCreated: 'prices',
  unitRepriced: 'prices',
  unitDeleted: 'prices',
  organizationEdited: 'settings',
  projectEdited: 'settings',
  templateCreated: 'templates',
  templateEdited: 'templates',
  templateDeleted: 'templates',
  buyerEmailChanged: 'buyers',
  followUpRecorded: 'buyers',
  saleChanged: 'buyers',
  scheduleSet: 'payments',
  stageReached: 'payments',
  stageWithdrawn: 'payments',
  bankAccountSet: 'payments',
  unitsAllotted: 'users',
  commissionRateSet: 'payments',
  commissionPaid: 'payments',
  apiKeyCreated: 'settings',
  apiKeyDeleted: 'settings',
  webhookCreated: 'settings',
  webhookDeleted: 'settings',
  contactAnonymized: 'data',
  contactsMerged: 'data',
  dataImported: 'data',
  dataExported: 'data',
} as const satisfies Record<string, AuditSubject>

export type AuditAction = keyof typeof subjectOfAction
export const auditActions = Object.keys(subjectOfAction) as [AuditAction, ...AuditAction[]]

const value = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()])
export type AuditValue = z.output<typeof value>

const entry = z.object({
  id,
  action: z.enum(auditActions),
  byUserId: id,
  byName: z.string(),
  targetId: id,
  /** Its name today, or null once it is deleted. */
  targetName: z.string().nullable(),
  /** Of a long text, only the part that differs. */
  changes: z.array(z.object({ field: z.string(), from: value, to: value })),
  at: instant,
})

export type AuditEntry = z.output<typeof entry>

export const listAuditEntries = defineRoute({
  method: 'GET',
  path: '/audit',
  summary:
    'List sign-ins and changes to users, prices, settings and templates, imports and exports, newest first',
  access: ADMINS,
  query: pageQuery
    .omit({ q: true })
    .extend({ subject: anyOf(z.enum(auditSubjects)).optional(), userId: id.optional() }),
  output: pageOf(entry),
})
