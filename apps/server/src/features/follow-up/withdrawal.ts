import { type Day, laterDay } from '@crm/domain/calendar'
import { notFound, refuse, refuseField } from '@crm/domain/errors'
import type * as routes from '@crm/domain/follow-up/contract'
import { buyersWhoMayWithdraw } from '@crm/domain/follow-up/records'
import { withdrawalEndsOn } from '@crm/domain/french-law/periods'
import type { Body } from '@crm/domain/route'
import { checkSaleIsUnderWay } from '@crm/domain/sales/policy'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { recordFile, type StoredFile } from '../../platform/files.ts'
import { addDocument } from '../documents/add-document.ts'
import { addressedTo } from '../documents/drift.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { changeStep } from '../sales/change-step.ts'
import { factsOfSale } from '../sales/facts.ts'
import { lockSale } from '../sales/lock-sale.ts'
import { markWithdrawn, noteOnSale } from '../sales/record-follow-up.ts'
import type { SaleRecord } from '../sales/sale-record.ts'
import { visibleNotices } from './queries.ts'

export async function recordNotice(
  tx: Tx,
  saleId: string,
  notice: Body<typeof routes.recordNotice>,
): Promise<string> {
  const { db, actor, now } = tx
  const { contactId, presentedOn } = notice
  const { sale } = await lockSale(tx, saleId)
  buyerWhoMayWithdraw(tx, sale, contactId)
  if (presentedOn > today(tx)) refuseField('presentedOn', 'date_in_future')
  // Only the notice of what was signed starts the period, so an earlier day would end it too soon.
  if (presentedOn < (sale.amendedOn ?? sale.signedOn ?? sale.stepOn))
    refuseField('presentedOn', 'date_too_early')

  const { project, buyers } = addressedTo(await factsOfSale(tx, sale), contactId)
  const endsOn = withdrawalEndsOn(
    presentedOn,
    [project, ...buyers].map(({ postcode }) => postcode),
  )
  const id = newId()
  const replaced = await db
    .updateTable('withdrawalNotices')
    .set({ superseded: true })
    .where(({ and }) => and({ saleId, contactId, superseded: false }))
    .returning(['method', 'proofId'])
    .executeTakeFirst()
  // A corrected day keeps its proof.
  const proofId = replaced?.method === notice.method ? replaced.proofId : null
  await db
    .insertInto('withdrawalNotices')
    .values({ ...notice, id, orgId: actor.orgId, saleId, endsOn, proofId, byUserId: actor.id, at: now })
    .execute()
  await tellReaders(tx, { saleId, audience: 'all' })
  return id
}

export async function addNoticeProof(tx: Tx, id: string, file: StoredFile): Promise<string> {
  const notice =
    (await visibleNotices(tx).select(['saleId', 'contactId']).where('id', '=', id).executeTakeFirst()) ??
    notFound()
  const proof = await addDocument(tx, {
    ...notice,
    fileId: await recordFile(tx, file, notice.contactId),
    kind: 'upload',
    purpose: 'noticeProof',
    name: file.name,
    status: 'received',
    audience: 'team',
  })
  await tx.db.updateTable('withdrawalNotices').set({ proofId: proof.id }).where('id', '=', id).execute()
  await tellReaders(tx, proof)
  return id
}

/** One buyer's withdrawal ends the sale for all. */
export async function recordWithdrawal(
  tx: Tx,
  saleId: string,
  { contactId, sentOn, confirm }: Body<typeof routes.recordWithdrawal>,
) {
  const { sale } = await lockSale(tx, saleId)
  const { withdrawalEndsOn: endsOn } = buyerWhoMayWithdraw(tx, sale, contactId)
  if (!isBeforeDeed(sale.step)) refuse({ code: 'step_not_allowed' })
  if (sentOn > today(tx)) refuseField('sentOn', 'date_in_future')
  if (endsOn && sentOn > endsOn && !confirm)
    refuse({ code: 'step_needs_confirmation', outstanding: ['withdrawalPeriodOver'] })
  await markWithdrawn(tx, { saleId, contactId }, sentOn)
  return changeStep(tx, saleId, {
    to: 'cancelled',
    reason: 'withdrawal',
    on: laterDay(sentOn, sale.stepOn),
    confirm,
  })
}

/** An amendment of a key term gives each buyer a new period. */
export async function reopenWithdrawal(tx: Tx, saleId: string, amendedOn: Day): Promise<void> {
  await tx.db
    .updateTable('withdrawalNotices')
    .set({ superseded: true })
    .where(({ and }) => and({ saleId, superseded: false }))
    .execute()
  await noteOnSale(tx, saleId, { amendedOn })
}

export function buyerWhoMayWithdraw({ actor }: Reader, sale: SaleRecord, contactId?: string) {
  checkSaleIsUnderWay(sale)
  const buyer = sale.buyers.find(({ id }) => id === contactId) ?? notFound()
  return buyersWhoMayWithdraw([buyer], actor.org.legalRules)[0] ?? refuse({ code: 'no_withdrawal_right' })
}
