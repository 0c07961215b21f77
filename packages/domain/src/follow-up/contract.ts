import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { saleDocument } from '../documents/contract.ts'
import { clockTime, day, id, version } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { type RecordedDay, recordedDays } from './records.ts'

const days = Object.fromEntries(recordedDays.map((field) => [field, day.nullable()])) as Record<
  RecordedDay,
  z.ZodNullable<typeof day>
>
const records = z.object({ ...days, deedAppointmentTime: clockTime.nullable() })

export const noticeMethods = ['registeredLetter', 'electronicRegisteredLetter', 'handDelivery'] as const
export type NoticeMethod = (typeof noticeMethods)[number]

const notice = z.object({
  id,
  contactId: id,
  method: z.enum(noticeMethods),
  presentedOn: day,
  /** The last day on which this buyer may withdraw. */
  endsOn: day,
  /** A document of the sale. */
  proofId: id.nullable(),
})
export type WithdrawalNotice = z.output<typeof notice>

const followUp = records.extend({
  loanOfferOn: day.nullable(),
  /** One for each buyer who may withdraw, and so none without the French rules. */
  withdrawals: z.array(
    z.object({ contactId: id, name: z.string(), notice: notice.nullable(), withdrawnOn: day.nullable() }),
  ),
})
export type FollowUp = z.output<typeof followUp>

export const getFollowUp = defineRoute({
  method: 'GET',
  path: '/sales/:id/follow-up',
  summary: 'Read where a sale’s withdrawal periods, deposit, loan and deed stand',
  access: TEAM_AND_BUYERS,
  output: followUp,
})

export const recordFollowUp = defineRoute({
  method: 'PATCH',
  path: '/sales/:id/follow-up',
  summary: 'Record days of the deposit, the loan or the notary’s work. Null takes back a mistake',
  access: TEAM,
  body: records.partial().extend({ confirm: z.boolean().optional(), version }),
  output: followUp,
  errors: [
    'step_not_allowed',
    'step_needs_confirmation',
    'sale_not_signed',
    'loan_condition_too_short',
    'stale_version',
  ],
})

export const recordNotice = defineRoute({
  method: 'POST',
  path: '/sales/:id/withdrawal-notices',
  summary: 'Record when a buyer’s withdrawal notice was first presented. It replaces their earlier one',
  access: TEAM,
  body: notice.pick({ contactId: true, method: true, presentedOn: true }),
  output: notice,
  creates: true,
  errors: ['no_withdrawal_right', 'sale_not_approved', 'sale_cancelled'],
})

export const addNoticeProof = defineRoute({
  method: 'POST',
  path: '/withdrawal-notices/:id/proof',
  summary: 'Add the proof of a notice’s presentation, as a PDF or a picture',
  access: TEAM,
  upload: true,
  output: notice,
  errors: ['file_type_not_accepted'],
})

export const recordWithdrawal = defineRoute({
  method: 'POST',
  path: '/sales/:id/withdrawal',
  summary: 'Record that a buyer has withdrawn, which cancels the sale. The day that they sent it counts',
  access: TEAM,
  body: z.object({ contactId: id, sentOn: day, confirm: z.boolean().optional() }),
  output: followUp,
  errors: [
    'no_withdrawal_right',
    'step_not_allowed',
    'step_needs_confirmation',
    'sale_not_approved',
    'sale_cancelled',
  ],
})

export const writeLetter = defineRoute({
  method: 'POST',
  path: '/sales/:id/letters',
  summary:
    'Write a buyer’s withdrawal notice, the cash buyers’ waiver, or an amendment of what has changed since the signature',
  access: TEAM,
  body: z.object({
    purpose: z.enum(['withdrawalNotice', 'cashWaiver', 'amendment']),
    contactId: id.optional(),
  }),
  output: saleDocument,
  creates: true,
  errors: [
    'merge_fields_missing',
    'text_not_printable',
    'sale_changed',
    'sale_not_signed',
    'sale_cancelled',
    'no_withdrawal_right',
    'nothing_to_amend',
    'deposit_over_legal_cap',
  ],
})

export const getNotaryFile = defineRoute({
  method: 'GET',
  path: '/sales/:id/notary-file',
  summary:
    'Download a sale’s whole file as a zip: a summary, its documents, its plans and the project’s annexes',
  access: TEAM,
  output: 'file',
  errors: ['text_not_printable'],
})
