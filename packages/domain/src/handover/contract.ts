import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { cents, clockTime, day, id, optional, requiredText, text } from '../fields.ts'
import { warrantyKinds } from '../french-law/warranties.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { newSnag } from './snag-contract.ts'

const slot = z.object({ id, on: day, time: clockTime, minutes: z.int(), building: z.string().nullable() })
export type Slot = z.output<typeof slot>

export const listSlots = defineRoute({
  method: 'GET',
  path: '/projects/:id/handover-slots',
  summary: 'List a project’s handover slots from today on, with the sales that booked them',
  access: TEAM,
  query: pageQuery.omit({ q: true }),
  output: pageOf(slot.extend({ saleId: id.nullable(), lot: z.string().nullable() })),
})

export const offerSlots = defineRoute({
  method: 'POST',
  path: '/projects/:id/handover-slots',
  summary: 'Offer each of these times on each of these days. Buyers who had none to pick from are told',
  access: TEAM,
  body: z.object({
    days: z.array(day).min(1).max(40),
    times: z.array(clockTime).min(1).max(16),
    minutes: z.int().min(15).max(480),
    building: optional(text(40)),
  }),
})

export const removeSlot = defineRoute({
  method: 'DELETE',
  path: '/handover-slots/:id',
  summary: 'Take back a slot that nobody has booked',
  access: TEAM,
  errors: ['slot_taken'],
})

const handover = z.object({
  slot: slot.nullable(),
  freeSlots: z.array(slot),
  /** What is left of the price. */
  balance: cents,
  /** The signed report, a document of the sale. */
  reportId: id.nullable(),
  /** From the keys on, under the French rules. An end is null until the works have been accepted. */
  warranties: z.array(z.object({ kind: z.enum(warrantyKinds), endsOn: day.nullable() })),
})
export type Handover = z.output<typeof handover>

export const getHandover = defineRoute({
  method: 'GET',
  path: '/sales/:id/handover',
  summary: 'Read a sale’s handover appointment, balance, report and warranties',
  access: TEAM_AND_BUYERS,
  output: handover,
})

export const bookSlot = defineRoute({
  method: 'POST',
  path: '/sales/:id/handover-slot',
  summary: 'Book a slot in place of any other, or give it up with null',
  access: TEAM_AND_BUYERS,
  body: z.object({ slotId: id.nullable() }),
  output: handover,
  errors: ['slot_taken', 'step_not_allowed'],
})

export const getHandoverEvent = defineRoute({
  method: 'GET',
  path: '/sales/:id/handover-slot/file',
  summary: 'Download the appointment as a calendar file',
  access: TEAM_AND_BUYERS,
  output: 'file',
})

/** A signature is drawn in a box of this size, with y growing downwards. */
export const SIGNATURE_BOX = { width: 600, height: 240 }

const point = z.tuple([
  z.number().min(0).max(SIGNATURE_BOX.width),
  z.number().min(0).max(SIGNATURE_BOX.height),
])

export const recordHandover = defineRoute({
  method: 'POST',
  path: '/sales/:id/handover',
  summary: 'Record the handover as the buyer signed it. It makes the report, and the sale becomes delivered',
  access: TEAM,
  body: z.object({
    on: day,
    /** What was left of the price, as the screen showed it. */
    balance: cents,
    /** The balance at the signature, if a payment has lowered it since. The report says so. */
    signedBalance: cents.optional(),
    /** `paid` records its payment on that day. */
    settlement: z.enum(['paid', 'escrow', 'owed']),
    keys: z
      .array(z.object({ name: requiredText(60), count: z.int().min(1).max(99) }))
      .min(1)
      .max(20),
    meters: z.array(z.object({ name: requiredText(60), reading: requiredText(30) })).max(10),
    snags: z.array(newSnag).max(200),
    signedBy: requiredText(200),
    /** Strokes, each a line through its points. */
    signature: z.array(z.array(point).min(1).max(1000)).min(1).max(50),
  }),
  output: handover,
  creates: true,
  errors: ['step_not_allowed', 'step_date_out_of_range', 'sale_changed', 'text_not_printable'],
})
