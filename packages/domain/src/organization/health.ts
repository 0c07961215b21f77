import { z } from 'zod'
import { defineRoute } from '../route.ts'

const health = z.object({
  status: z.literal('ok'),
  demo: z.boolean(),
  /** Without SMTP, mail stays in the outbox. */
  sendsMail: z.boolean(),
  /** Whether phones are notified while the app is closed. */
  sendsPush: z.boolean(),
  /** Where the app reports its crashes, if anywhere. */
  sentryDsn: z.string().nullable(),
})

export type Health = z.output<typeof health>

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server and its database answer, and learn what it is set up for',
  access: 'public',
  output: health,
})
