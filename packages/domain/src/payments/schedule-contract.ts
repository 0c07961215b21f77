import { z } from 'zod'
import { ADMINS, TEAM } from '../accounts/roles.ts'
import { cents, day, id, optional, requiredText, text } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { worksMilestones } from './schedule.ts'

const stageTerms = z.object({
  name: requiredText(80),
  milestone: z.enum(worksMilestones).nullable(),
  cumulativePercent: z.number().gt(0).max(100).multipleOf(0.01),
})

const terms = z.object({
  /** From a call to its due date. */
  callDueDays: z.int().min(1).max(90),
  /** Per month. Null when the contracts have no such clause. */
  lateInterestPercent: z.number().gt(0).max(10).multipleOf(0.01).nullable(),
})

const reach = z.object({
  id,
  /** Null for the whole project. */
  building: z.string().nullable(),
  on: day,
  certificateId: id.nullable(),
  calls: z.int(),
  amount: z.int(),
  /** Their letters are written in the background. */
  lettersPending: z.int(),
})
export type Reach = z.output<typeof reach>

const schedule = terms.extend({
  stages: z.array(
    stageTerms.extend({
      id,
      /** False for one that has left the schedule, and that sales deeded before still have. */
      current: z.boolean(),
      reaches: z.array(reach),
    }),
  ),
})
export type Schedule = z.output<typeof schedule>

export const getSchedule = defineRoute({
  method: 'GET',
  path: '/projects/:id/payment-schedule',
  summary: 'Read a project’s payment schedule, with the stages reached',
  access: TEAM,
  output: schedule,
})

export const setSchedule = defineRoute({
  method: 'PUT',
  path: '/projects/:id/payment-schedule',
  summary: 'Set the schedule of the deeds to come. A stage is known by its id, or else its milestone or name',
  access: ADMINS,
  body: terms.partial().extend({
    stages: z
      .array(stageTerms.extend({ id: id.optional() }))
      .min(1)
      .max(30),
  }),
  output: schedule,
  errors: ['schedule_invalid', 'fund_call_over_legal_cap', 'interest_over_legal_cap', 'text_not_printable'],
})

const place = z.object({ building: optional(text(40)) })

export const previewReach = defineRoute({
  method: 'GET',
  path: '/stages/:id/calls',
  summary: 'List who would be called for how much if this stage were reached',
  access: ADMINS,
  query: place,
  output: z.object({
    calls: z.array(
      z.object({
        saleId: id,
        lot: z.string(),
        buyers: z.array(z.string()),
        amount: cents,
        hasEmail: z.boolean(),
      }),
    ),
  }),
})

export const reachStage = defineRoute({
  method: 'POST',
  path: '/stages/:id/reach',
  summary: 'Mark a stage reached, for a building or the whole project, and call each deeded sale once',
  access: ADMINS,
  body: place.extend({
    on: day,
    /** The architect's, an attachment of the project. */
    certificateId: id.nullable().optional(),
    /** It was called and paid before the project came here: record that, and send nothing. */
    alreadyPaid: z.boolean().optional(),
  }),
  output: reach,
})

export const withdrawReach = defineRoute({
  method: 'POST',
  path: '/reaches/:id/withdrawal',
  summary: 'Withdraw a stage that was marked by mistake. Its calls are voided, and their buyers told',
  access: ADMINS,
  body: z.object({ reason: requiredText(500) }),
  errors: ['later_stage_called'],
})
