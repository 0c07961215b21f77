import * as routes from '@crm/domain/documents/attachment-contract'
import { notFound } from '@crm/domain/errors'
import { sql } from 'kysely'
import type { Context, Tx } from '../../access/actor.ts'
import { visibleAttachments } from '../../access/buyer-scopes.ts'
import { visibleProjects, visibleSales } from '../../access/scopes.ts'
import { read, write } from '../../http/endpoint.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { download, recordFile, type StoredFile, storeUpload, type Upload } from '../../platform/files.ts'
import { recordFileOfSale } from './add-document.ts'

type Place = Pick<Row<'attachments'>, 'projectId' | 'saleId'>

const storing = {
  prepare: (context: Context, { file }: { file: Upload }) => storeUpload(context, context.actor.orgId, file),
  present: (_context: Context, id: string) => Promise.resolve({ id }),
}

export const attachmentEndpoints = [
  write(routes.attachToProject, {
    ...storing,
    async change(tx, { params }, file: StoredFile) {
      const project = await visibleProjects(tx)
        .select('id as projectId')
        .where('id', '=', params.id)
        .executeTakeFirst()
      return attach(tx, { ...(project ?? notFound()), saleId: null }, await recordFile(tx, file, null))
    },
  }),
  write(routes.attachToSale, {
    ...storing,
    async change(tx, { params }, file: StoredFile) {
      const sale = await visibleSales(tx)
        .select(['projectId', 'id as saleId'])
        .where('id', '=', params.id)
        .executeTakeFirst()
      return attach(tx, sale ?? notFound(), await recordFileOfSale(tx, params.id, file))
    },
  }),
  read(routes.getAttachment, async (context, { params }) => {
    const file = visibleAttachments(context)
      .innerJoin('files', 'files.id', 'attachments.id')
      .selectAll('files')
    return download(context, (await file.where('files.id', '=', params.id).executeTakeFirst()) ?? notFound())
  }),
]

async function attach({ db, actor }: Tx, place: Place, id: string): Promise<string> {
  await db
    .insertInto('attachments')
    .values({ ...place, id, orgId: actor.orgId })
    .execute()
  return id
}

/** Gives attachments that were uploaded to this very place, and are still unused, to a post, a snag or a stage. */
export async function claimAttachments(
  { db }: Tx,
  place: Place,
  shownWithId: string,
  ids: string[] = [],
): Promise<void> {
  if (ids.length === 0) return
  const claimed = await db
    .updateTable('attachments')
    .set({ shownWithId })
    .where(({ and }) => and({ ...place, shownWithId: null }))
    .where(isAnyOf('id', ids))
    .returning('id')
    .execute()
  if (claimed.length < ids.length) notFound()
}

/** To select beside that table. */
export function photoIdsOf(table: 'posts' | 'snags') {
  return sql<
    string[]
  >`to_json(array(select id from attachments where shown_with_id = ${sql.ref(`${table}.id`)} order by id))`.as(
    'photoIds',
  )
}
