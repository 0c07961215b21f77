import { z } from 'zod'
import { day, id } from '../fields.ts'
import { cancelReasons } from '../sales/steps.ts'

/** A reservation counts on the day of its approval. A submission that was rejected is none of these. */
export const reportedEvents = ['reservation', 'cancellation', 'deed'] as const
export type ReportedEvent = (typeof reportedEvents)[number]

/** A sale is a partner's if one introduced it. */
export const channels = ['direct', 'partner'] as const

/** Given to the list of sales, these find the sales behind a figure. */
export const figureFilters = z.object({
  event: z.enum(reportedEvents).optional(),
  from: day.optional(),
  to: day.optional(),
  channel: z.enum(channels).optional(),
  userId: id.optional(),
  partnerId: id.optional(),
  reason: z.enum(cancelReasons).optional(),
  /** Only sales whose buyer was added between `from` and `to`, whenever the event came. */
  ofNewContacts: z.literal('true').optional(),
})
