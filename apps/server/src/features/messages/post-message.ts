import { chooseAudience } from '@crm/domain/documents/policy'
import type * as routes from '@crm/domain/messages/contract'
import type { Body } from '@crm/domain/route'
import type { Tx } from '../../access/actor.ts'
import { checkSaleIsVisible } from '../../access/sale-people.ts'
import { newId } from '../../platform/database/sql.ts'
import { tellReaders } from '../inbox/notify-readers.ts'

export async function postMessage(
  tx: Tx,
  saleId: string,
  body: Body<typeof routes.postMessage>,
): Promise<string> {
  const { actor } = tx
  await checkSaleIsVisible(tx, saleId)
  const message = { id: newId(), saleId, text: body.text, audience: chooseAudience(actor, body.audience) }
  await tx.db
    .insertInto('messages')
    .values({ ...message, orgId: actor.orgId, authorId: actor.id, at: tx.now })
    .execute()
  await tellReaders(tx, message, 'messagePosted')
  return message.id
}
