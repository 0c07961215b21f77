import { addToDay } from '@crm/domain/calendar'
import { contactName } from '@crm/domain/contacts/names'
import { today, type Tx } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { addRequest } from './file-requests.ts'

type Sale = Pick<Row<'sales'>, 'id' | 'projectId' | 'financing'>

/** Asks, in one mail, for whatever of the project's checklist this sale has not been asked for yet. */
export async function requestPapers(
  tx: Tx,
  { id: saleId, projectId, financing }: Sale,
  buyers: Row<'contacts'>[],
) {
  const { papers } = await tx.db
    .selectFrom('projects')
    .select('papers')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  const wanted = papers.flatMap(({ name, of }): { name: string; contactId?: string }[] => {
    if (of === 'eachBuyer')
      return buyers.map((buyer) => ({ name: `${name} · ${contactName(buyer)}`, contactId: buyer.id }))
    return of === 'sale' || financing === 'loan' ? [{ name }] : []
  })
  const asked = await tx.db.selectFrom('documents').select('name').where('saleId', '=', saleId).execute()
  const requests = wanted.filter(({ name }) => !asked.some((document) => document.name === name))
  if (requests.length === 0) return

  const dueOn = addToDay(today(tx), { days: tx.actor.org.delays.papers })
  for (const request of requests) await addRequest(tx, { ...request, saleId, dueOn })
  await mailBuyers(tx, { saleId }, 'papersRequested', { files: requests.map(({ name }) => name), dueOn })
  await tellReaders(tx, { saleId, audience: 'buyer' })
}
