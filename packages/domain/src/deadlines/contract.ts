import { z } from 'zod'
import { EVERYONE } from '../accounts/roles.ts'
import { cents, day, id } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { deadlineKinds } from './kinds.ts'

const deadline = z.object({
  id,
  kind: z.enum(deadlineKinds),
  dueOn: day,
  targetType: z.enum(['sale', 'unit', 'contact']),
  targetId: id,
  /** The buyer, document, option or request that it is about, if any. */
  subjectId: id.nullable(),
  /** That buyer's or document's name. */
  subject: z.string().nullable(),
  amount: cents.nullable(),
  /** Null for a call-back, like the project. */
  lot: z.string().nullable(),
  projectName: z.string().nullable(),
  /** The deal's first buyer or its client. */
  contactName: z.string().nullable(),
})
export type Deadline = z.output<typeof deadline>

export const listDeadlines = defineRoute({
  method: 'GET',
  path: '/deadlines',
  summary: 'List what is to be done, soonest first. Partners and buyers get what concerns them',
  access: EVERYONE,
  query: pageQuery.omit({ q: true }).extend({
    owner: z.enum(['mine', 'all']).default('all'),
    saleId: id.optional(),
    projectId: id.optional(),
    from: day.optional(),
    to: day.optional(),
  }),
  output: pageOf(deadline),
})
