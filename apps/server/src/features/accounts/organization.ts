import { DEFAULT_TIME_ZONE } from '@crm/domain/calendar'
import type { Delays } from '@crm/domain/deadlines/delays'
import type * as routes from '@crm/domain/organization/contract'
import type { Body } from '@crm/domain/route'
import type { Reader, Tx } from '../../access/actor.ts'
import { delaysOfOrganization } from '../../access/load-actors.ts'
import { checkVersion, newId, nextVersion } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'
import { auditEdit, changesOf } from '../audit/record.ts'

export async function createOrganization(
  tx: WorkTx,
  settings: Pick<routes.Organization, 'name' | 'language' | 'legalRules'>,
): Promise<string> {
  const id = newId()
  await tx.db
    .insertInto('organizations')
    .values({ ...settings, id, timeZone: DEFAULT_TIME_ZONE, createdAt: tx.now })
    .execute()
  return id
}

export async function getOrganization(reader: Reader): Promise<routes.Organization> {
  const { createdAt, ...settings } = await ownOrganization(reader).executeTakeFirstOrThrow()
  return { ...settings, createdAt: createdAt.toISOString() }
}

export async function editOrganization(tx: Tx, { version, ...edit }: Body<typeof routes.editOrganization>) {
  const organization = await ownOrganization(tx).forNoKeyUpdate().executeTakeFirstOrThrow()
  checkVersion(organization, version)
  await tx.db
    .updateTable('organizations')
    .set({ ...edit, version: nextVersion })
    .where('id', '=', organization.id)
    .execute()
  await auditEdit(tx, 'organizationEdited', organization.id, {
    ...changesOf(organization, { ...edit, delays: undefined }),
    ...changesOf(asDays(organization.delays), asDays(edit.delays)),
  })
  tx.signal({ kind: 'access', orgId: organization.id })
  return organization.id
}

function ownOrganization({ db, actor }: Reader) {
  return db
    .selectFrom('organizations')
    .select(['id', 'name', 'optionDays', 'registrationDays', 'timeZone', 'language', 'legalRules'])
    .select(['version', 'createdAt', delaysOfOrganization.as('delays')])
    .where('id', '=', actor.orgId)
}

/** In the audit trail, `deposit` would read as an amount. */
function asDays(delays: Partial<Delays> = {}) {
  return Object.fromEntries(Object.entries(delays).map(([name, days]) => [`${name}Days`, days]))
}
