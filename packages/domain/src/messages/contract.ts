import { z } from 'zod'
import { EVERYONE, roles } from '../accounts/roles.ts'
import { audiences } from '../documents/contract.ts'
import { id, instant, requiredText } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

export const MAX_MESSAGE_LENGTH = 5000

const message = z.object({
  id,
  saleId: id,
  authorId: id,
  authorName: z.string(),
  authorRole: z.enum(roles),
  text: z.string(),
  audience: z.enum(audiences),
  at: instant,
})

export type Message = z.output<typeof message>

export const listMessages = defineRoute({
  method: 'GET',
  path: '/sales/:id/messages',
  summary: 'List the messages of a sale that the user may read, newest first',
  access: EVERYONE,
  query: pageQuery,
  output: pageOf(message),
})

export const postMessage = defineRoute({
  method: 'POST',
  path: '/sales/:id/messages',
  summary: 'Write in a sale’s discussion. With no `audience`, it is for the team and the author’s own side',
  access: EVERYONE,
  body: z.object({ text: requiredText(MAX_MESSAGE_LENGTH), audience: z.enum(audiences).optional() }),
  output: message,
  creates: true,
})
