import { notFound } from '@crm/domain/errors'
import type { Message } from '@crm/domain/messages/contract'
import type { PageQuery } from '@crm/domain/route'
import type { InferResult } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { checkSaleIsVisible } from '../../access/sale-people.ts'
import { visibleMessages } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'

export async function findMessages(reader: Reader, saleId: string, query: PageQuery) {
  await checkSaleIsVisible(reader, saleId)
  return paginate(reader, messages(reader).where('saleId', '=', saleId), query, {
    by: ['at', 'messages.id'],
    order: 'desc',
    present,
  })
}

export async function getMessage(reader: Reader, id: string): Promise<Message> {
  return present((await messages(reader).where('messages.id', '=', id).executeTakeFirst()) ?? notFound())
}

function messages(reader: Reader) {
  return visibleMessages(reader)
    .innerJoin('users', 'users.id', 'messages.authorId')
    .select(['messages.id', 'saleId', 'authorId', 'text', 'audience', 'at'])
    .select(['users.name as authorName', 'users.role as authorRole'])
}

function present(row: InferResult<ReturnType<typeof messages>>[number]): Message {
  return { ...row, at: row.at.toISOString() }
}
