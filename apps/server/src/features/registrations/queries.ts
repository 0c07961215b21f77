import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { listRegistrations, Registration } from '@crm/domain/registrations/contract'
import type { Query } from '@crm/domain/route'
import { type InferResult } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { dealMatches } from '../../access/deal-search.ts'
import { visibleRegistrations } from '../../access/scopes.ts'
import { registrationStatus } from '../../access/statuses.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { type Claim, claimsOn, identityOf, isHeldByAnother } from './claims.ts'

export function findRegistrations(reader: Reader, query: Query<typeof listRegistrations>) {
  const { contactId, projectId } = query
  let found = visibleRegistrations(reader).where(({ and }) => and({ contactId, projectId }))
  if (query.q) found = found.where(dealMatches(reader, 'registrations', query.q))
  return paginate(reader, registrations(reader, found), query, {
    counted: found,
    scattered: Boolean(query.q),
    by: ['registrations.createdAt', 'registrations.id'],
    order: 'desc',
    present,
  })
}

export async function getRegistration(reader: Reader, id: string): Promise<Registration> {
  return present(
    (await registrations(reader).where('registrations.id', '=', id).executeTakeFirst()) ?? notFound(),
  )
}

export async function checkRegistration(reader: Reader, claim: Claim) {
  const held = await isHeldByAnother(reader, claim.projectId, [await identityOf(reader, claim)])
  return { status: held ? 'refused' : 'accepted' } as const
}

export async function partnersHolding(reader: Reader, claim: Claim) {
  const claims = await claimsOn(reader, claim.projectId, [await identityOf(reader, claim)])
    .innerJoin('users', 'users.id', 'registrations.partnerId')
    .select(['users.name', 'registrations.expiresAt'])
    .execute()
  return { partners: claims.map(({ name, expiresAt }) => ({ name, until: expiresAt.toISOString() })) }
}

function registrations(reader: Reader, found = visibleRegistrations(reader)) {
  return found
    .innerJoin('projects', 'projects.id', 'registrations.projectId')
    .innerJoin('users', 'users.id', 'registrations.partnerId')
    .innerJoin('contacts', 'contacts.id', 'registrations.contactId')
    .select(['firstName', 'lastName', 'companyName'])
    .select([
      'registrations.id',
      'contactId',
      'projectId',
      'partnerId',
      'expiresAt',
      'registrations.createdAt',
    ])
    .select([
      'projects.name as projectName',
      'users.name as partnerName',
      registrationStatus(reader.now).as('status'),
    ])
}

function present(row: InferResult<ReturnType<typeof registrations>>[number]): Registration {
  const { firstName, lastName, companyName, ...registration } = row
  return {
    ...registration,
    contactName: contactName({ firstName, lastName, companyName }),
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  }
}
