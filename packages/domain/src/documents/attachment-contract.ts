import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { id } from '../fields.ts'
import { defineRoute } from '../route.ts'

const attaching = {
  method: 'POST',
  upload: true,
  output: z.object({ id }),
  creates: true,
  errors: ['file_type_not_accepted'],
} as const

export const attachToProject = defineRoute({
  ...attaching,
  path: '/projects/:id/attachments',
  summary: 'Upload a photo for a post, or an architect’s certificate',
  access: TEAM,
})

export const attachToSale = defineRoute({
  ...attaching,
  path: '/sales/:id/attachments',
  summary: 'Upload a photo for a snag',
  access: TEAM_AND_BUYERS,
})

export const getAttachment = defineRoute({
  method: 'GET',
  path: '/attachments/:id/file',
  summary: 'Download an attachment',
  access: TEAM_AND_BUYERS,
  output: 'file',
})
