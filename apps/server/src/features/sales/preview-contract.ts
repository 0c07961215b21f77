import type { Body } from '@crm/domain/route'
import type * as routes from '@crm/domain/sales/contract'
import type { Context } from '../../access/actor.ts'
import type { Download } from '../../platform/files.ts'
import { renderDocument } from '../documents/produce-document.ts'
import { loadDraft } from './draft.ts'
import { getSaleToCorrect } from './sale-record.ts'

export async function previewContract(
  context: Context,
  { saleId, ...asked }: Body<typeof routes.previewContract>,
): Promise<Download> {
  const corrected = saleId ? await getSaleToCorrect(context, saleId) : undefined
  const { facts } = await loadDraft(context, asked, corrected)
  return renderDocument(context, facts)
}
