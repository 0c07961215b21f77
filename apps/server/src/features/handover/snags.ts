import { isTeam } from '@crm/domain/accounts/roles'
import type { Day } from '@crm/domain/calendar'
import { authorize, notFound } from '@crm/domain/errors'
import { movesOfSnag } from '@crm/domain/handover/policy'
import type * as routes from '@crm/domain/handover/snag-contract'
import type { Body, Query } from '@crm/domain/route'
import { checkSaleIsDeeded } from '@crm/domain/sales/policy'
import { type InferResult, sql } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { visibleSnags } from '../../access/buyer-scopes.ts'
import { type Order, paginate } from '../../platform/database/paginate.ts'
import { isAnyOf, newId } from '../../platform/database/sql.ts'
import { claimAttachments, photoIdsOf } from '../documents/attachments.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { getSaleRecord, type SaleRecord } from '../sales/sale-record.ts'

const EVENTS = { open: 'snagReported', fixed: 'snagFixed', accepted: 'snagAccepted' } as const

export const SNAG_ORDER: Order = { by: ['trade', 'id'], order: 'asc' }

export function findSnags(reader: Reader, query: Query<typeof routes.listSnags>) {
  return paginate(reader, filteredSnags(reader, query), query, {
    ...SNAG_ORDER,
    present: (row) => present(reader, row),
  })
}

export async function getSnag(reader: Reader, id: string): Promise<routes.Snag> {
  return present(
    reader,
    (await filteredSnags(reader, {}).where('id', '=', id).executeTakeFirst()) ?? notFound(),
  )
}

export function filteredSnags(reader: Reader, { projectId, saleId, trade, status }: routes.SnagFilters) {
  let found = visibleSnags(reader)
    .select([
      'id',
      'saleId',
      'room',
      'text',
      'trade',
      'status',
      'comment',
      'reportedOn',
      'statusOn',
      photoIdsOf('snags'),
    ])
    .select([
      sql<string>`(select lot from sales join units on units.id = unit_id where sales.id = snags.sale_id)`.as(
        'lot',
      ),
      sql<boolean>`exists (select from sale_buyers join client_contacts using (contact_id) where sale_id = snags.sale_id)`.as(
        'buyersHaveAccount',
      ),
    ])
    .where(({ and }) => and({ projectId, saleId }))
  if (trade) found = found.where(isAnyOf('trade', trade))
  return status ? found.where(isAnyOf('status', status)) : found
}

function present({ actor }: Reader, row: InferResult<ReturnType<typeof filteredSnags>>[number]): routes.Snag {
  const { buyersHaveAccount: _, ...snag } = row
  return { ...snag, moves: movesOfSnag(actor, row) }
}

export async function reportSnag(tx: Tx, saleId: string, snag: routes.NewSnag): Promise<string> {
  const sale = await getSaleRecord(tx, saleId)
  checkSaleIsDeeded(sale)
  const id = await addSnag(tx, sale, snag, today(tx))
  await tellReaders(tx, { saleId, audience: 'buyer' }, EVENTS.open)
  return id
}

export async function addSnag(
  tx: Tx,
  { id: saleId, projectId }: SaleRecord,
  { photoIds, trade = 'other', ...snag }: routes.NewSnag,
  on: Day,
) {
  const { orgId, id: byUserId } = tx.actor
  const id = newId()
  await tx.db
    .insertInto('snags')
    .values({
      ...snag,
      id,
      orgId,
      projectId,
      saleId,
      trade,
      status: 'open',
      reportedOn: on,
      statusOn: on,
      byUserId,
    })
    .execute()
  await claimAttachments(tx, { projectId, saleId }, id, photoIds)
  return id
}

export async function editSnag(
  tx: Tx,
  id: string,
  { status, trade, comment = null }: Body<typeof routes.editSnag>,
) {
  await visibleSnags(tx).select('id').where('id', '=', id).forNoKeyUpdate().execute()
  const snag = await getSnag(tx, id)
  const update = tx.db.updateTable('snags').where('id', '=', id)
  const moved = status && status !== snag.status
  if (moved) {
    authorize(snag.moves.includes(status))
    await update.set({ status, comment, statusOn: today(tx) }).execute()
  }
  if (trade) {
    authorize(isTeam(tx.actor))
    await update.set({ trade }).execute()
  }
  await tellReaders(tx, { saleId: snag.saleId, audience: 'buyer' }, moved ? EVENTS[status] : undefined)
  return id
}
