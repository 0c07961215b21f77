import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { Query } from '@crm/domain/route'
import type { DiscountRequest, listDiscountRequests } from '@crm/domain/sales/discount-contract'
import { actionsOnDiscountRequest } from '@crm/domain/sales/policy'
import { type InferResult } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { dealMatches } from '../../access/deal-search.ts'
import { visibleDiscountRequests } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf } from '../../platform/database/sql.ts'

export function findDiscountRequests(reader: Reader, query: Query<typeof listDiscountRequests>) {
  let found = visibleDiscountRequests(reader)
  if (query.unitId) found = found.where('unitId', '=', query.unitId)
  if (query.status) found = found.where(isAnyOf('discountRequests.status', query.status))
  if (query.q) found = found.where(dealMatches(reader, 'discountRequests', query.q))
  return paginate(reader, discountRequests(reader, found), query, {
    counted: found,
    by: ['discountRequests.createdAt', 'discountRequests.id'],
    order: 'desc',
    present: (row) => present(reader, row),
  })
}

export async function getDiscountRequest(reader: Reader, id: string): Promise<DiscountRequest> {
  const row = await discountRequests(reader).where('discountRequests.id', '=', id).executeTakeFirst()
  return present(reader, row ?? notFound())
}

function discountRequests(reader: Reader, found = visibleDiscountRequests(reader)) {
  return found
    .innerJoin('units', 'units.id', 'discountRequests.unitId')
    .innerJoin('projects', 'projects.id', 'discountRequests.projectId')
    .innerJoin('contacts', 'contacts.id', 'discountRequests.contactId')
    .innerJoin('users', 'users.id', 'discountRequests.userId')
    .select(['discountRequests.id', 'unitId', 'discountRequests.projectId', 'contactId', 'userId'])
    .select(['discountRequests.price', 'amount', 'comment', 'discountRequests.status'])
    .select(['discountRequests.createdAt', 'lot', 'projects.name as projectName', 'users.name as userName'])
    .select(['firstName', 'lastName', 'companyName'])
}

function present(
  { actor }: Reader,
  row: InferResult<ReturnType<typeof discountRequests>>[number],
): DiscountRequest {
  const { firstName, lastName, companyName, createdAt, ...request } = row
  return {
    ...request,
    contactName: contactName({ firstName, lastName, companyName }),
    createdAt: createdAt.toISOString(),
    actions: actionsOnDiscountRequest(actor, request),
  }
}
