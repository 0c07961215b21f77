import type { Day } from '@crm/domain/calendar'
import type { Deal, Rules, SaleToFollow } from '@crm/domain/deadlines/rules'
import { statementOf } from '@crm/domain/payments/statement'
import { sql } from 'kysely'
import { signingStatus } from '../../access/statuses.ts'
import type { Db } from '../../platform/database/database.ts'
import { dayIn, isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { accountOfSale, type SaleAccount } from '../payments/accounts.ts'
import { standingOfBuyers } from '../sales/sale-record.ts'

type Place = Pick<
  Row<'deadlines'>,
  'dealId' | 'saleId' | 'unitId' | 'projectId' | 'contactId' | 'userId' | 'partnerId'
>

/** The facts of the call-backs, running options, pending discount requests and sales that have these ids. */
export async function loadDeals(
  db: Db,
  ids: string[],
  { timeZone }: Rules,
): Promise<{ place: Place; deal: Deal }[]> {
  const options = await db
    .selectFrom('options')
    .selectAll()
    .where(isAnyOf('id', ids))
    .where('status', '=', 'active')
    .execute()
  const requests = await db
    .selectFrom('discountRequests')
    .selectAll()
    .select(dayIn(timeZone, 'createdAt').as('askedOn'))
    .where(isAnyOf('id', ids))
    .where('status', '=', 'pending')
    .execute()
  const sales = await salesToFollow(db, timeZone).where(isAnyOf('sales.id', ids)).execute()
  const callBacks = await db
    .selectFrom('callBacks')
    .selectAll()
    .select(
      sql<string | null>`(select id from users where id = user_id and role = 'partner')`.as('partnerId'),
    )
    .where(isAnyOf('id', ids))
    .execute()
  return [
    ...callBacks.map((call) => ({
      place: placeOf({ ...call, unitId: null, projectId: null }),
      deal: { callBackOn: call.dueOn },
    })),
    ...options.map((option) => ({ place: placeOf(option), deal: { option } })),
    ...requests.map((discountRequest) => ({
      place: placeOf({ ...discountRequest, partnerId: null }),
      deal: { discountRequest },
    })),
    ...sales.map((sale) => ({
      place: placeOf({ ...sale, contactId: sale.buyers[0]?.id ?? null }, sale.id),
      deal: { sale: { ...sale, unpaidCalls: unpaidCalls(sale.account) } },
    })),
  ]
}

function placeOf(
  deal: Omit<Place, 'dealId' | 'saleId'> & { id: string },
  saleId: string | null = null,
): Place {
  const { id: dealId, unitId, projectId, contactId, userId, partnerId } = deal
  return { dealId, saleId, unitId, projectId, contactId, userId, partnerId }
}

function unpaidCalls(account: SaleAccount) {
  // What is due does not depend on the day.
  return statementOf(account, '1970-01-01').calls.flatMap(({ id, dueOn, due }) =>
    dueOn && due > 0 ? { id, dueOn, due } : [],
  )
}

function salesToFollow(db: Db, timeZone: string) {
  const papers = sql<SaleToFollow['papers']>`to_json(array(
    select json_build_object('id', documents.id, 'dueOn', due_on, 'receivedOn', ${dayIn(timeZone, 'files.createdAt')})
    from documents left join files on files.id = file_id
    where sale_id = sales.id and due_on is not null and not accepted and not superseded
  ))`
  const signing = sql<SaleToFollow['signing']>`(
    select json_build_object(
      'documentId', document_id,
      'sentOn', ${dayIn(timeZone, 'sentAt')},
      'awaitsBuyers', exists (select from signers where signing_id = signings.id and signed_at is null)
    )
    from signings where sale_id = sales.id and ${signingStatus} = 'open'
  )`
  return db
    .selectFrom('sales')
    .innerJoin('projects', 'projects.id', 'sales.projectId')
    .selectAll('sales')
    .select(['deliveryQuarter', sql<boolean>`correction_note is not null`.as('sentBack')])
    .select([standingOfBuyers.as('buyers'), papers.as('papers'), signing.as('signing')])
    .select([
      accountOfSale.as('account'),
      sql<Day | null>`(select min(reported_on) from snags where sale_id = sales.id and snags.status = 'open')`.as(
        'oldestSnagOn',
      ),
    ])
}
