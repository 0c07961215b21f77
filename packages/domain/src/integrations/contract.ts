import { z } from 'zod'
import { ADMINS } from '../accounts/roles.ts'
import { id, instant, requiredText } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

export const keyScopes = ['leads', 'stock'] as const
export type KeyScope = (typeof keyScopes)[number]

const apiKey = z.object({
  id,
  name: z.string(),
  scopes: z.array(z.enum(keyScopes)),
  endsWith: z.string(),
  createdAt: instant,
})
export type ApiKey = z.output<typeof apiKey>

export const webhookEvents = ['unit.changed', 'option.changed', 'sale.changed'] as const
export type WebhookEvent = (typeof webhookEvents)[number]

const webhook = z.object({ id, url: z.string(), events: z.array(z.enum(webhookEvents)), createdAt: instant })
export type Webhook = z.output<typeof webhook>

export const getIntegrations = defineRoute({
  method: 'GET',
  path: '/integrations',
  summary: 'List the API keys and the webhooks, without their secrets',
  access: ADMINS,
  output: z.object({ keys: z.array(apiKey), webhooks: z.array(webhook) }),
})

/** Its secret is in this answer alone. */
const shownOnce = z.object({ id, secret: z.string() })

export const createApiKey = defineRoute({
  method: 'POST',
  path: '/api-keys',
  summary: 'Make a key for a website. It is shown this once',
  access: ADMINS,
  body: z.object({ name: requiredText(80), scopes: z.array(z.enum(keyScopes)).min(1).max(keyScopes.length) }),
  output: shownOnce,
})

export const revokeApiKey = defineRoute({
  method: 'DELETE',
  path: '/api-keys/:id',
  summary: 'Revoke a key, at once',
  access: ADMINS,
})

export const createWebhook = defineRoute({
  method: 'POST',
  path: '/webhooks',
  summary: 'Have events posted to an address. Its signing secret is shown this once',
  access: ADMINS,
  body: z.object({
    url: requiredText(500).pipe(z.url({ protocol: /^https?$/ })),
    events: z.array(z.enum(webhookEvents)).min(1).max(webhookEvents.length),
  }),
  output: shownOnce,
  errors: ['webhook_target_refused'],
})

export const deleteWebhook = defineRoute({
  method: 'DELETE',
  path: '/webhooks/:id',
  summary: 'Delete a webhook, with its log',
  access: ADMINS,
})

const delivery = z.object({
  id,
  event: z.enum(webhookEvents),
  status: z.enum(['queued', 'delivered', 'failed']),
  attempts: z.int(),
  /** The last answer's HTTP status, or why there was none. */
  outcome: z.union([z.int(), z.enum(['refused', 'unreachable'])]).nullable(),
  at: instant,
})
export type Delivery = z.output<typeof delivery>

export const listDeliveries = defineRoute({
  method: 'GET',
  path: '/webhooks/:id/deliveries',
  summary: 'List a webhook’s deliveries of the last 30 days, newest first',
  access: ADMINS,
  query: pageQuery.omit({ q: true }),
  output: pageOf(delivery),
})
