import { isTeam } from '@crm/domain/accounts/roles'
import * as routes from '@crm/domain/accounts/user-contract'
import { refuse, refuseField } from '@crm/domain/errors'
import type { Body } from '@crm/domain/route'
import type { Reader, Tx } from '../access/actor.ts'
import { visibleContacts, visibleOptions, visibleProjects, visibleSales } from '../access/scopes.ts'
import { optionStatus } from '../access/statuses.ts'
import { editUser } from '../features/accounts/edit-user.ts'
import { getUser } from '../features/accounts/queries.ts'
import { audit } from '../features/audit/record.ts'
import { handOverCallBacks } from '../features/contacts/call-backs.ts'
import { handOverContacts } from '../features/contacts/hand-over-contacts.ts'
import { handOverOption } from '../features/options/hand-over-option.ts'
import { lockUnits } from '../features/options/lock-units.ts'
import { handOverWaitingEntries } from '../features/options/waiting-list.ts'
import { handOverSales } from '../features/sales/hand-over-sales.ts'
import { read, write } from '../http/endpoint.ts'
import { isAnyOf } from '../platform/database/sql.ts'

export const portfolioEndpoints = [
  read(routes.getPortfolio, (context, { params }) => countPortfolio(context, params.id)),
  write(routes.handOverPortfolio, {
    change: (tx, { params, body }) => handOver(tx, params.id, body),
    present: getUser,
  }),
]

async function handOver(
  tx: Tx,
  fromId: string,
  { userId: toId, deactivate }: Body<typeof routes.handOverPortfolio>,
) {
  await getUser(tx, fromId)
  const colleague = await getUser(tx, toId)
  if (toId === fromId || !isTeam(colleague) || !colleague.active || !colleague.joined)
    refuseField('userId', 'invalid')

  const before = await dealsOf(tx, fromId)
  const locked = await lockUnits(
    tx,
    [...before.options, ...before.sales].map(({ unitId }) => unitId),
  )
  const { options, sales } = await dealsOf(tx, fromId)
  const deals = [...options, ...sales]
  // The user made a deal while we waited. Locking its unit now, out of order, could deadlock.
  if (!deals.every(({ unitId }) => locked.some(({ id }) => id === unitId))) refuse({ code: 'stale_version' })
  await refuseIfOutOfReach(tx, colleague, deals)

  if (deactivate) await editUser(tx, fromId, { active: false })
  for (const { id } of options) await handOverOption(tx, id, toId)
  await handOverSales(
    tx,
    sales.map(({ id }) => id),
    toId,
  )
  await handOverContacts(tx, fromId, toId)
  await handOverWaitingEntries(tx, fromId, toId)
  await handOverCallBacks(tx, fromId, toId)
  await audit(tx, 'portfolioHandedOver', fromId, { colleague: { from: null, to: colleague.name } })
  return fromId
}

async function refuseIfOutOfReach(
  tx: Tx,
  { projectIds }: routes.User,
  deals: { projectId: string }[],
): Promise<void> {
  const unseen = deals.map(({ projectId }) => projectId).filter((id) => projectIds?.includes(id) === false)
  if (unseen.length === 0) return
  const projects = await visibleProjects(tx)
    .select('name')
    .where(isAnyOf('id', unseen))
    .orderBy('name')
    .execute()
  refuse({ code: 'colleague_lacks_projects', projects: projects.map(({ name }) => name) })
}

async function countPortfolio(reader: Reader, userId: string) {
  await getUser(reader, userId)
  const { options, sales } = await dealsOf(reader, userId)
  const owned = await visibleContacts(reader)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow()
  return { contacts: owned.count, options: options.length, sales: sales.length }
}

async function dealsOf(reader: Reader, userId: string) {
  const columns = ['id', 'unitId', 'projectId'] as const
  return {
    options: await visibleOptions(reader)
      .select(columns)
      .where('userId', '=', userId)
      .where(optionStatus(reader.now), '=', 'active')
      .execute(),
    sales: await visibleSales(reader).select(columns).where('userId', '=', userId).execute(),
  }
}
