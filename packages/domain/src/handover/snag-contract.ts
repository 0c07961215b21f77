import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { day, id, ids, optional, requiredText, text } from '../fields.ts'
import { anyOf, defineRoute, pageOf, pageQuery } from '../route.ts'
import { exportQuery } from '../spreadsheets/export-query.ts'

export const trades = [
  'painting',
  'flooring',
  'joinery',
  'plumbing',
  'electricity',
  'heating',
  'masonry',
  'cleaning',
  'other',
] as const
export type Trade = (typeof trades)[number]

export const snagStatuses = ['open', 'fixed', 'accepted'] as const
export type SnagStatus = (typeof snagStatuses)[number]

export const newSnag = z.object({
  room: requiredText(60),
  text: requiredText(1000),
  trade: z.enum(trades).optional(),
  /** Attachments of the sale. */
  photoIds: ids(6).optional(),
})
export type NewSnag = z.output<typeof newSnag>

const snag = z.object({
  id,
  saleId: id,
  lot: z.string(),
  room: z.string(),
  text: z.string(),
  trade: z.enum(trades),
  photoIds: z.array(id),
  status: z.enum(snagStatuses),
  /** Given with its last change of status, such as why a repair will not do. */
  comment: z.string().nullable(),
  reportedOn: day,
  statusOn: day,
  /** The statuses that the reader may give it. */
  moves: z.array(z.enum(snagStatuses)),
})
export type Snag = z.output<typeof snag>

const filters = z.object({
  projectId: id.optional(),
  saleId: id.optional(),
  trade: anyOf(z.enum(trades)).optional(),
  status: anyOf(z.enum(snagStatuses)).optional(),
})
export type SnagFilters = z.output<typeof filters>

export const listSnags = defineRoute({
  method: 'GET',
  path: '/snags',
  summary: 'List snags by trade, oldest first',
  access: TEAM_AND_BUYERS,
  query: pageQuery.omit({ q: true }).extend(filters.shape),
  output: pageOf(snag),
})

export const exportSnags = defineRoute({
  method: 'GET',
  path: '/snags/export',
  summary: 'Export snags by trade, for the contractors. It names no buyer',
  access: TEAM,
  query: filters.extend(exportQuery.shape),
  output: 'file',
  errors: ['too_many_rows'],
})

export const reportSnag = defineRoute({
  method: 'POST',
  path: '/sales/:id/snags',
  summary: 'Report a snag on a deeded home. None is refused for being late',
  access: TEAM_AND_BUYERS,
  body: newSnag,
  output: snag,
  creates: true,
  errors: ['sale_not_deeded'],
})

export const editSnag = defineRoute({
  method: 'PATCH',
  path: '/snags/:id',
  summary: 'Mark a snag fixed or give it a trade; as its buyer, accept the repair or open it again',
  access: TEAM_AND_BUYERS,
  body: z.object({
    status: z.enum(snagStatuses).optional(),
    trade: z.enum(trades).optional(),
    comment: optional(text(1000)),
  }),
  output: snag,
})
