import { notFound } from '@crm/domain/errors'
import type * as routes from '@crm/domain/payments/bank-contract'
import { statementOf } from '@crm/domain/payments/statement'
import type { Body } from '@crm/domain/route'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { projectTeam } from '../../access/project-team.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { isoTime } from '../../platform/database/sql.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { audit, changesOf } from '../audit/record.ts'
import { tellBuyers } from '../inbox/notify-readers.ts'
import { notify } from '../inbox/notify.ts'
import { toUser } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { announceProject } from '../stock/announce-units.ts'
import { accountOfSale, deededSales, lockPayments } from './accounts.ts'

/** The caller has reached the project, or a deeded sale of it, within scope. */
export async function bankAccountOf({ db }: Reader, projectId: string) {
  const found = db
    .selectFrom('bankAccounts')
    .select(['iban', 'holder', isoTime('changedAt').$castTo<string | null>().as('changedAt')])
  return (await found.where('projectId', '=', projectId).executeTakeFirst()) ?? null
}

export async function setBankAccount(
  tx: Tx,
  projectId: string,
  { iban, holder }: Body<typeof routes.setBankAccount>,
) {
  const { db, actor, now } = tx
  const { orgId } = actor
  const project =
    (await visibleProjects(tx).select('name').where('id', '=', projectId).executeTakeFirst()) ?? notFound()
  await lockPayments(tx, projectId)
  const before = await bankAccountOf(tx, projectId)
  if (before?.iban === iban && before.holder === holder) return
  await db
    .insertInto('bankAccounts')
    .values({ orgId, projectId, iban, holder })
    .onConflict((conflict) => conflict.column('projectId').doUpdateSet({ iban, holder, changedAt: now }))
    .execute()
  await audit(tx, 'bankAccountSet', projectId, changesOf(before ?? {}, { iban, holder }))
  announceProject(tx, projectId)

  const admins = await projectTeam(db, { orgId, projectId }).selectAll().where('role', '=', 'admin').execute()
  for (const admin of admins)
    await sendMail(tx, toUser(admin, actor.org), {
      kind: 'bankAccountSet',
      facts: { project: project.name, by: actor.name },
    })
  await notify(
    tx,
    { orgId, projectId, event: 'bankAccountSet', targetId: projectId, params: {}, byUserId: actor.id },
    { userIds: admins.map(({ id }) => id) },
  )
  if (before) await alertBuyers(tx, projectId)
}

/** Those who still have something to pay. */
async function alertBuyers(tx: Tx, projectId: string): Promise<void> {
  for (const { id: saleId, account } of await deededSales(tx, projectId)
    .select(['id', accountOfSale.as('account')])
    .execute()) {
    if (statementOf(account, today(tx)).totals.paid >= account.price) continue
    await mailBuyers(tx, { saleId }, 'bankAccountChanged', {})
    await tellBuyers(tx, saleId, 'bankAccountChanged')
  }
}
