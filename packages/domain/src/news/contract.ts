import { z } from 'zod'
import { TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { id, ids, instant, requiredText } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

const post = z.object({
  id,
  text: z.string(),
  photoIds: z.array(id),
  /** Set when the delivery was moved. The text is then its reason, and the post cannot be removed. */
  fromQuarter: z.string().nullable(),
  toQuarter: z.string().nullable(),
  byName: z.string(),
  at: instant,
})
export type Post = z.output<typeof post>

export const listPosts = defineRoute({
  method: 'GET',
  path: '/projects/:id/news',
  summary: 'List a project’s news and moves of its delivery, newest first',
  access: TEAM_AND_BUYERS,
  query: pageQuery.omit({ q: true }),
  output: pageOf(post),
})

export const publishPost = defineRoute({
  method: 'POST',
  path: '/projects/:id/news',
  summary: 'Send news of the site to a project’s buyers, by mail and in the portal',
  access: TEAM,
  body: z.object({ text: requiredText(5000), photoIds: ids(12).optional() }),
  output: post,
  creates: true,
})

export const removePost = defineRoute({
  method: 'DELETE',
  path: '/news/:id',
  summary: 'Take a post out of the portal',
  access: TEAM,
})
