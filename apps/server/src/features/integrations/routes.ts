import { randomBytes } from 'node:crypto'
import { notFound, refuse } from '@crm/domain/errors'
import * as routes from '@crm/domain/integrations/contract'
import { contextOf } from '../../http/authenticate.ts'
import { direct, read, write } from '../../http/endpoint.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isoTime, newId } from '../../platform/database/sql.ts'
import { randomToken, sha256 } from '../../platform/secrets.ts'
import { transact } from '../../platform/work.ts'
import { audit, changesOf } from '../audit/record.ts'

const createdAt = isoTime('createdAt').as('createdAt')

export const integrationEndpoints = [
  read(routes.getIntegrations, async ({ db, actor: { orgId } }) => ({
    keys: await db
      .selectFrom('apiKeys')
      .select(['id', 'name', 'scopes', 'endsWith', createdAt])
      .where('orgId', '=', orgId)
      .orderBy('id')
      .execute(),
    webhooks: await db
      .selectFrom('webhooks')
      .select(['id', 'url', 'events', createdAt])
      .where('orgId', '=', orgId)
      .orderBy('id')
      .execute(),
  })),

  direct(routes.createApiKey, (exchange, { body }) =>
    transact(contextOf(exchange), async (tx) => {
      const [{ orgId, id: byUserId }, id, secret] = [tx.actor, newId(), `crm_${randomToken()}`]
      const stored = { secretHash: sha256(secret), endsWith: secret.slice(-4) }
      await tx.db
        .insertInto('apiKeys')
        .values({ ...body, ...stored, id, orgId, byUserId, createdAt: tx.now })
        .execute()
      await audit(tx, 'apiKeyCreated', id, changesOf({}, { name: body.name }))
      return { id, secret }
    }),
  ),
  write(routes.revokeApiKey, {
    async change(tx, { params: { id } }) {
      const key = await tx.db
        .deleteFrom('apiKeys')
        .where(({ and }) => and({ id, orgId: tx.actor.orgId }))
        .returning('name')
        .executeTakeFirst()
      await audit(tx, 'apiKeyDeleted', id, changesOf(key ?? notFound(), { name: null }))
    },
  }),

  direct(routes.createWebhook, async (exchange, { body }) => {
    const context = contextOf(exchange)
    if (await context.courier.refuses(body.url)) refuse({ code: 'webhook_target_refused' })
    const [id, secret] = [newId(), `whsec_${randomBytes(32).toString('base64')}`]
    await transact(context, async (tx) => {
      await tx.db
        .insertInto('webhooks')
        .values({ ...body, id, orgId: tx.actor.orgId, secret, createdAt: tx.now })
        .execute()
      await audit(tx, 'webhookCreated', id, changesOf({}, nameOf(body)))
    })
    return { id, secret }
  }),
  write(routes.deleteWebhook, {
    async change(tx, { params: { id } }) {
      const webhook = await tx.db
        .deleteFrom('webhooks')
        .where(({ and }) => and({ id, orgId: tx.actor.orgId }))
        .returning('url')
        .executeTakeFirst()
      await audit(tx, 'webhookDeleted', id, changesOf(nameOf(webhook ?? notFound()), { name: null }))
    },
  }),
  read(routes.listDeliveries, (context, { params, query }) => {
    const found = context.db
      .selectFrom('deliveries')
      .select(['id', 'event', 'status', 'attempts', 'outcome', isoTime('at').as('at')])
      .where(({ and }) => and({ webhookId: params.id, orgId: context.actor.orgId }))
    return paginate(context, found, query, {
      by: ['id'],
      order: 'desc',
      present: (delivery): routes.Delivery => delivery,
    })
  }),
]

// The rest of an address may hold the receiver's own secret.
const nameOf = ({ url }: { url: string }) => ({ name: new URL(url).host })
