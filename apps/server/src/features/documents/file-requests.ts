import type { Day } from '@crm/domain/calendar'
import type * as routes from '@crm/domain/documents/contract'
import { actionsOnDocument } from '@crm/domain/documents/policy'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Updateable } from 'kysely'
import { today, type Tx } from '../../access/actor.ts'
import { checkSaleIsVisible } from '../../access/sale-people.ts'
import { visibleDocuments } from '../../access/scopes.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row, Tables } from '../../platform/database/tables.ts'
import type { StoredFile } from '../../platform/files.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { addDocument, recordFileOfSale } from './add-document.ts'
import { mailRequest } from './mail-request.ts'

export async function requestFile(
  tx: Tx,
  saleId: string,
  asked: Body<typeof routes.requestFile>,
): Promise<string> {
  await checkSaleIsVisible(tx, saleId)
  if (asked.dueOn < today(tx)) refuseField('dueOn', 'date_in_past')
  const request = await addRequest(tx, { ...asked, saleId })
  await mailRequest(tx, request)
  await tellReaders(tx, request, 'fileRequested')
  return request.id
}

export function addRequest(
  tx: Tx,
  request: { saleId: string; name: string; dueOn: Day; contactId?: string },
) {
  return addDocument(tx, { ...request, kind: 'upload', status: 'requested', audience: 'buyer' })
}

export async function provideFile(tx: Tx, id: string, file: StoredFile): Promise<string> {
  const request = await lockRequest(tx, id, 'provide')
  const fileId = await recordFileOfSale(tx, request.saleId, file)
  await update(tx, id, { status: 'received', fileId, refusalReason: null })
  await tellReaders(tx, request, 'fileUploaded')
  return id
}

export async function reviewFile(
  tx: Tx,
  id: string,
  { accepted, reason }: Body<typeof routes.reviewFile>,
): Promise<string> {
  const request = await lockRequest(tx, id, 'review')
  if (accepted) await update(tx, id, { accepted })
  else {
    // The refused file stays with the team, as an earlier version.
    await tx.db
      .insertInto('documents')
      .values({ ...request, id: newId(), superseded: true, refusalReason: reason })
      .execute()
    await mailRequest(
      tx,
      await update(tx, id, {
        status: 'requested',
        fileId: null,
        refusalReason: reason,
        version: request.version + 1,
      }),
    )
  }
  await tellReaders(tx, request, accepted ? 'fileAccepted' : 'fileRefused')
  return id
}

export async function remindOfRequest(tx: Tx, id: string): Promise<string> {
  const request = await lockRequest(tx, id, 'remind')
  await mailRequest(tx, request)
  await tellReaders(tx, request, 'fileRequested')
  return id
}

export async function withdrawRequest(tx: Tx, id: string): Promise<void> {
  const request = await lockRequest(tx, id, 'withdraw')

  await tx.db.deleteFrom('documents').where('id', '=', id).execute()
  await tellReaders(tx, request)
}

export async function withdrawOpenRequests({ db }: Tx, saleId: string): Promise<void> {
  await db
    .deleteFrom('documents')
    .where(({ and }) => and({ saleId, status: 'requested' }))
    .execute()
}

async function lockRequest(tx: Tx, id: string, action: routes.DocumentAction): Promise<Row<'documents'>> {
  const request =
    (await visibleDocuments(tx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst()) ??
    notFound()
  return actionsOnDocument(tx.actor, request).includes(action) ? request : refuse({ code: 'request_changed' })
}

function update({ db }: Tx, id: string, change: Updateable<Tables['documents']>): Promise<Row<'documents'>> {
  return db.updateTable('documents').set(change).where('id', '=', id).returningAll().executeTakeFirstOrThrow()
}
