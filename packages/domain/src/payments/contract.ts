import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { cents, day, id, instant, optional, requiredText, text } from '../fields.ts'
import { defineRoute, pageOf } from '../route.ts'
import { exportQuery } from '../spreadsheets/export-query.ts'

const fundCall = z.object({
  id,
  /** In its project. */
  number: z.int(),
  stageName: z.string(),
  cumulativePercent: z.number(),
  /** Before any deposit is set against it. */
  amount: cents,
  issuedOn: day,
  /** Null until the keys, for what is due with them. */
  dueOn: day.nullable(),
  paid: cents,
  due: cents,
  late: cents,
  interest: z.int(),
  voided: z.boolean(),
  /** Its letter, once written. */
  documentId: id.nullable(),
})
export type FundCall = z.output<typeof fundCall>

const payment = z.object({
  id,
  /** Below zero for a reversal. */
  amount: z.int(),
  paidOn: day,
  /** Given to the team only. */
  reference: z.string().nullable(),
  reversed: z.boolean(),
})
export type Payment = z.output<typeof payment>

const totals = z.object({
  price: z.int(),
  called: z.int(),
  paid: z.int(),
  inEscrow: z.int(),
  due: z.int(),
  late: z.int(),
  interest: z.int(),
})
export type PaymentTotals = z.output<typeof totals>

const bankAccount = z.object({ iban: z.string(), holder: z.string(), changedAt: instant.nullable() })

const statement = z.object({
  totals,
  /** The part of `paid` that is the deposit. */
  deposit: cents,
  calls: z.array(fundCall),
  payments: z.array(payment),
  /** What this sale's own schedule has yet to call. */
  upcoming: z.array(z.object({ name: z.string(), cumulativePercent: z.number(), amount: cents })),
  bankAccount: bankAccount.nullable(),
})
export type Statement = z.output<typeof statement>

export const listFundCalls = defineRoute({
  method: 'GET',
  path: '/sales/:id/fund-calls',
  summary: 'List a sale’s fund calls in one page, oldest first. Its statement has the voided ones too',
  access: TEAM_AND_BUYERS,
  output: pageOf(fundCall),
})

export const getStatement = defineRoute({
  method: 'GET',
  path: '/sales/:id/statement',
  summary: 'Read what a sale has been called for and has paid, and where to pay',
  access: TEAM_AND_BUYERS,
  output: statement,
})

export const printStatement = defineRoute({
  method: 'GET',
  path: '/sales/:id/statement/file',
  summary: 'Print a sale’s statement as a PDF, without the bank details',
  access: TEAM_AND_BUYERS,
  output: 'file',
  errors: ['text_not_printable'],
})

export const recordPayment = defineRoute({
  method: 'POST',
  path: '/sales/:id/payments',
  summary: 'Record a full or partial payment. It is set against the oldest call',
  access: TEAM,
  body: z.object({ amount: cents.min(1), paidOn: day, reference: optional(text(200)) }),
  output: payment,
  creates: true,
  errors: ['sale_not_deeded', 'payment_over_balance'],
})

export const reversePayment = defineRoute({
  method: 'POST',
  path: '/payments/:id/reversal',
  summary: 'Correct a payment with an opposite entry',
  access: TEAM,
  body: z.object({ reason: requiredText(200) }),
  output: payment,
  creates: true,
  errors: ['payment_already_reversed'],
})

export const getProjectPayments = defineRoute({
  method: 'GET',
  path: '/projects/:id/payments',
  summary: 'Read what is called, paid, due and late, for a project and each of its deeded sales',
  access: TEAM,
  output: z.object({
    totals,
    sales: z.array(totals.extend({ saleId: id, lot: z.string(), buyers: z.array(z.string()) })),
    bankAccount: bankAccount.nullable(),
  }),
})

export const exportProjectPayments = defineRoute({
  method: 'GET',
  path: '/projects/:id/payments/export',
  summary: 'Export the same, one row to a sale',
  access: TEAM,
  query: exportQuery,
  output: 'file',
})
