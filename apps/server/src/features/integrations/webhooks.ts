import type { WebhookEvent } from '@crm/domain/integrations/contract'
import { sql, type SqlBool } from 'kysely'
import { Webhook } from 'standardwebhooks'
import type { Actor } from '../../access/actor.ts'
import { insertMany, updateMany } from '../../platform/database/many-rows.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Job } from '../../platform/jobs.ts'
import { transact, type Work, type WorkTx } from '../../platform/work.ts'

const MINUTES_BEFORE_RETRY = [1, 5, 30, 120, 600]
const LOG_DAYS = 30

/** Queues these changes for the organization's webhooks. They hold ids and states, never personal values. */
export async function publishEvents(
  tx: WorkTx & { actor?: Pick<Actor, 'hasWebhooks'> },
  event: WebhookEvent,
  changes: ({ orgId: string } & Record<string, unknown>)[],
): Promise<void> {
  if (!changes[0] || tx.actor?.hasWebhooks === false) return
  const webhooks = await tx.db
    .selectFrom('webhooks')
    .select('id')
    .where('orgId', '=', changes[0].orgId)
    .where(sql<SqlBool>`${event} = any(events)`)
    .execute()
  const deliveries = webhooks.flatMap(({ id: webhookId }) =>
    changes.map(({ orgId, ...data }) => ({
      id: newId(),
      orgId,
      webhookId,
      event,
      data,
      status: 'queued' as const,
      at: tx.now,
    })),
  )
  await insertMany(tx.db, 'deliveries', deliveries)
  for (const { id } of deliveries) await tx.jobs.enqueue(tx, deliveryJob, { id })
}

export const deliveryJob: Job<{ id: string }> = {
  name: 'webhook',
  concurrency: 3,
  async run(work, { id }) {
    const delivery = await work.db
      .selectFrom('deliveries')
      .innerJoin('webhooks', 'webhooks.id', 'deliveries.webhookId')
      .select(['webhooks.orgId', 'url', 'secret', 'event', 'data', 'at', 'attempts'])
      .where(({ and }) => and({ 'deliveries.id': id, status: 'queued' }))
      .executeTakeFirst()
    if (!delivery) return
    const { orgId, url, secret, event, data, at, attempts } = delivery
    const body = JSON.stringify({ type: event, timestamp: at, data })
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(work.now.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, work.now, body),
    }
    const outcome = await work.courier.post(url, headers, body)

    const delivered = typeof outcome === 'number' && outcome >= 200 && outcome < 300
    const minutes = delivered ? undefined : MINUTES_BEFORE_RETRY[attempts]
    await transact(work, async (tx) => {
      const status = delivered ? 'delivered' : minutes ? 'queued' : 'failed'
      await updateMany(tx.db, 'deliveries', [{ id, status, outcome, attempts: attempts + 1 }])
      if (minutes)
        await tx.jobs.enqueue(tx, deliveryJob, { id }, new Date(tx.now.getTime() + minutes * 60_000))
      tx.signal({ kind: 'changed', orgId, subject: 'settings', roles: 'admins' })
    })
  },
}

export async function forgetOldDeliveries({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom('deliveries')
    .where('at', '<', new Date(now.getTime() - LOG_DAYS * 86_400_000))
    .execute()
}
