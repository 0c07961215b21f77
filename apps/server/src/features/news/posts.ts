import { authorize, notFound, refuseField } from '@crm/domain/errors'
import * as routes from '@crm/domain/news/contract'
import { withoutIbans } from '@crm/domain/payments/without-ibans'
import { sql } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visiblePosts } from '../../access/buyer-scopes.ts'
import { visibleSales } from '../../access/scopes.ts'
import { read, write } from '../../http/endpoint.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isoTime, newId } from '../../platform/database/sql.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { claimAttachments, photoIdsOf } from '../documents/attachments.ts'
import { tellBuyers } from '../inbox/notify-readers.ts'
import { announceProject } from '../stock/announce-units.ts'
import { checkProjectIsVisible } from '../stock/project-queries.ts'

export const newsEndpoints = [
  read(routes.listPosts, (context, { params, query }) =>
    paginate(context, posts(context).where('projectId', '=', params.id), query, {
      by: ['posts.at', 'id'],
      order: 'desc',
      present: (post): routes.Post => post,
    }),
  ),
  write(routes.publishPost, {
    async change(tx, { params, body: { text, photoIds } }) {
      await checkProjectIsVisible(tx, params.id)
      const id = await publish(tx, params.id, { text })
      await claimAttachments(tx, { projectId: params.id, saleId: null }, id, photoIds)
      return id
    },
    present: async (context, id) =>
      (await posts(context).where('id', '=', id).executeTakeFirst()) ?? notFound(),
  }),
  write(routes.removePost, {
    async change(tx, { params }) {
      const post =
        (await visiblePosts(tx).selectAll().where('id', '=', params.id).executeTakeFirst()) ?? notFound()
      authorize(post.toQuarter === null)
      await tx.db.deleteFrom('posts').where('id', '=', post.id).execute()
      announceProject(tx, post.projectId)
    },
  }),
]

/** Before anyone has bought, a delivery date is only a plan, and needs no reason. */
export async function announceMove(
  tx: Tx,
  projectId: string,
  { reason, ...move }: { fromQuarter: string; toQuarter: string; reason?: string | null },
) {
  if (reason) await publish(tx, projectId, { ...move, text: reason })
  else if ((await salesWithBuyers(tx, projectId)).length > 0) refuseField('deliveryReason', 'required')
}

async function publish(
  tx: Tx,
  projectId: string,
  post: { text: string; fromQuarter?: string; toQuarter?: string },
): Promise<string> {
  const { toQuarter } = post
  const text = withoutIbans(post.text)
  const id = newId()
  await tx.db
    .insertInto('posts')
    .values({ ...post, id, orgId: tx.actor.orgId, projectId, byUserId: tx.actor.id, at: tx.now })
    .execute()
  for (const { id: saleId, step } of await salesWithBuyers(tx, projectId)) {
    if (toQuarter && step === 'delivered') continue
    if (toQuarter) await mailBuyers(tx, { saleId }, 'deliveryMoved', { text, toQuarter })
    else await mailBuyers(tx, { saleId }, 'news', { text })
    await tellBuyers(tx, saleId, toQuarter ? 'deliveryMoved' : 'newsPosted')
  }
  announceProject(tx, projectId)
  return id
}

function salesWithBuyers(reader: Reader, projectId: string) {
  return visibleSales(reader)
    .select(['id', 'step'])
    .where('projectId', '=', projectId)
    .where('step', 'not in', ['submitted', 'cancelled'])
    .execute()
}

function posts(reader: Reader) {
  return visiblePosts(reader)
    .select(['id', 'text', 'fromQuarter', 'toQuarter', photoIdsOf('posts'), isoTime('posts.at').as('at')])
    .select(sql<string>`(select name from users where id = by_user_id)`.as('byName'))
}
