import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { listOptions, Option } from '@crm/domain/options/contract'
import { actionsOnOption } from '@crm/domain/options/policy'
import type { Query } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { dealMatches } from '../../access/deal-search.ts'
import { visibleOptions, visibleUsers } from '../../access/scopes.ts'
import { optionStatus } from '../../access/statuses.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { isAnyOf } from '../../platform/database/sql.ts'

export function findOptions(reader: Reader, query: Query<typeof listOptions>) {
  let found = visibleOptions(reader)
  if (query.contactId) found = found.where('options.contactId', '=', query.contactId)
  if (query.unitId) found = found.where('options.unitId', '=', query.unitId)
  // The stored status has an index, and differs only while a lapsed option is still `active`.
  if (query.status)
    found = found
      .where(isAnyOf('options.status', [...query.status, 'active']))
      .where(optionStatus(reader.now), 'in', query.status)
  if (query.q) found = found.where(dealMatches(reader, 'options', query.q))
  return paginate(reader, options(reader, found), query, {
    counted: found,
    scattered: Boolean(query.q ?? query.status),
    by: ['options.createdAt', 'options.id'],
    order: 'desc',
    present: (row) => present(reader, row),
  })
}

export async function findOption(reader: Reader, id: string): Promise<Option | undefined> {
  const row = await options(reader).where('options.id', '=', id).executeTakeFirst()
  return row && present(reader, row)
}

export async function getOption(reader: Reader, id: string): Promise<Option> {
  return (await findOption(reader, id)) ?? notFound()
}

const frozenPrice = sql<number>`(select sum(price)::bigint from option_lines where option_id = options.id)`

function options(reader: Reader, found = visibleOptions(reader)) {
  return found
    .innerJoin('units', 'units.id', 'options.unitId')
    .innerJoin('projects', 'projects.id', 'options.projectId')
    .innerJoin('users', 'users.id', 'options.userId')
    .leftJoin('contacts', 'contacts.id', 'options.contactId')
    .select(['options.id', 'options.unitId', 'options.projectId', 'options.contactId', 'options.userId'])
    .select(['options.partnerId', 'options.comment', 'options.expiresAt', 'options.createdAt'])
    .select(['units.lot', 'projects.name as projectName', 'users.name as userName'])
    .select(['contacts.firstName', 'contacts.lastName', 'contacts.companyName'])
    .select([optionStatus(reader.now).as('status'), frozenPrice.as('price')])
}

function present({ actor }: Reader, row: InferResult<ReturnType<typeof options>>[number]): Option {
  const { firstName, lastName, companyName, expiresAt, createdAt, ...option } = row
  const contactExists = firstName !== null && lastName !== null
  return {
    ...option,
    contactName: contactExists ? contactName({ firstName, lastName, companyName }) : null,
    expiresAt: expiresAt.toISOString(),
    createdAt: createdAt.toISOString(),
    actions: actionsOnOption(actor, option),
  }
}

export async function countActiveOptions(
  { db, now }: Pick<Reader, 'db' | 'now'>,
  userId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('options')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow()
  return count
}

export async function getQuota(reader: Reader) {
  const { optionQuota } = await visibleUsers(reader)
    .select('optionQuota')
    .where('id', '=', reader.actor.id)
    .executeTakeFirstOrThrow()
  return { quota: optionQuota, active: await countActiveOptions(reader, reader.actor.id) }
}
