import { isTeam, SELLERS } from '@crm/domain/accounts/roles'
import { addToDay, type Day, dayOf } from '@crm/domain/calendar'
import { kindsShownTo } from '@crm/domain/deadlines/kinds'
import { ADMINS_DEADLINES, reminderPhase, remindsBuyers } from '@crm/domain/deadlines/reminders'
import { links } from '@crm/domain/links'
import { sql, type SqlBool } from 'kysely'
import type { OrgTx } from '../../access/actor.ts'
import { rulesOfOrganization } from '../../access/load-actors.ts'
import { clientsOfSale } from '../../access/sale-people.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Job } from '../../platform/jobs.ts'
import { transact } from '../../platform/work.ts'
import { mailBuyers } from '../accounts/mail-buyers.ts'
import { notify } from '../inbox/notify.ts'
import { toUser } from '../mail/recipients.ts'
import { sendMail } from '../mail/send-mail.ts'
import { describeDeadlines } from './describe.ts'
import { refreshDeadlines } from './refresh.ts'

const MORNING = '07:00'
/** The morning mail and the list have the rest. */
const MAX_IN_ONE_INBOX = 10

type Reminder = Awaited<ReturnType<typeof claimReminders>>[number]

/** Reminds each organization once a day, in its own morning. */
export const remindersJob: Job = {
  name: 'reminders',
  cron: '0 * * * *',
  async run(work) {
    const localTime = sql`(${work.now}::timestamptz at time zone time_zone)`
    const waiting = await work.db
      .selectFrom('organizations')
      .select('id')
      .where(
        sql<SqlBool>`${localTime}::time >= ${MORNING} and coalesce(reminded_on < ${localTime}::date, true)`,
      )
      .execute()
    for (const { id: orgId } of waiting) {
      const onItsBehalf = { ...work, actor: { orgId, org: await rulesOfOrganization(work.db, orgId) } }
      // One organization's fault must not silence the others, and it is tried again in an hour.
      await refreshDeadlines(onItsBehalf)
        .then(() => transact(onItsBehalf, remind))
        .catch((error: unknown) => work.report(error, 'job reminders'))
    }
  },
}

async function remind(tx: OrgTx): Promise<void> {
  const { orgId, org } = tx.actor
  const today = dayOf(tx.now, org.timeZone)
  const claimed = await tx.db
    .updateTable('organizations')
    .set({ remindedOn: today })
    .where('id', '=', orgId)
    .where('remindedOn', 'is distinct from', today)
    .returning('id')
    .executeTakeFirst()
  if (!claimed) return
  const reminders = await claimReminders(tx, today)
  await remindSellers(tx, reminders)
  await remindBuyers(
    tx,
    reminders.filter(({ kind, phase }) => remindsBuyers(kind, phase)),
  )
}

async function claimReminders({ db, actor: { orgId, org }, now }: OrgTx, today: Day) {
  const sent = sql<
    string[]
  >`array(select phase from reminders where deadline_id = deadlines.id and due_on = deadlines.due_on)`
  const near = await describeDeadlines(db.selectFrom('deadlines'), now)
    .select(['projectId', 'userId', 'partnerId', sent.as('sent')])
    .where('orgId', '=', orgId)
    .where('dueOn', '<=', addToDay(today, { days: org.delays.remindBefore }))
    .orderBy('dueOn')
    .execute()
  const due = near.flatMap((deadline) => {
    const phase = reminderPhase(deadline.dueOn, today, org.delays)
    return phase && !deadline.sent.includes(phase) ? { ...deadline, phase } : []
  })
  await insertMany(
    db,
    'reminders',
    due.map(({ id, dueOn, phase }) => ({ orgId, deadlineId: id, dueOn, phase })),
  )
  return due
}

async function remindSellers(tx: OrgTx, reminders: Reminder[]): Promise<void> {
  const { orgId, org } = tx.actor
  const projectIds = sql<string[]>`array(select project_id::text from user_projects where user_id = users.id)`
  const sellers = await tx.db
    .selectFrom('users')
    .selectAll()
    .select(projectIds.as('projectIds'))
    .where(({ and }) => and({ orgId, active: true }))
    .where('role', 'in', SELLERS)
    .where('passwordHash', 'is not', null)
    .execute()
  const admins = sellers.filter(({ role }) => role === 'admin')

  // The deal's owner in the team, or else the admins; and its partner, for what a partner is shown.
  function recipientsOf({ kind, projectId, userId, partnerId }: Reminder) {
    const reaching = (id: string | null) =>
      sellers.filter(
        (user) => user.id === id && (user.allProjects || !projectId || user.projectIds.includes(projectId)),
      )
    const owners = ADMINS_DEADLINES.includes(kind) ? [] : reaching(userId).filter(isTeam)
    const team = owners.length > 0 || kind === 'optionEnd' || kind === 'callBack' ? owners : admins
    return [...team, ...(kindsShownTo('partner').includes(kind) ? reaching(partnerId) : [])]
  }

  const addressed = reminders.flatMap((reminder) =>
    recipientsOf(reminder).map((user) => ({ user, reminder })),
  )
  for (const [user, theirs] of Map.groupBy(addressed, (each) => each.user)) {
    const tasks = theirs.map(({ reminder }) => reminder)
    await sendMail(tx, toUser(user, org), {
      kind: 'morningList',
      // A name in a colleague's mail would outlive its owner's erasure.
      facts: { tasks: tasks.map((task) => ({ ...task, subject: null })) },
      path: links.toDo,
    })
    for (const task of tasks.slice(0, MAX_IN_ONE_INBOX)) await notifyOf(tx, task, [user.id])
  }
}

async function remindBuyers(tx: OrgTx, reminders: Reminder[]): Promise<void> {
  const bySale = Map.groupBy(reminders, ({ targetId }) => targetId)
  const sales = await tx.db
    .selectFrom('sales')
    .select(['id', 'imported', clientsOfSale.as('clientIds')])
    .where(isAnyOf('id', [...bySale.keys()]))
    .execute()
  // The buyers of an imported sale hear nothing until they have joined the portal.
  for (const { id: saleId, clientIds } of sales.filter(
    (sale) => !sale.imported || sale.clientIds.length > 0,
  )) {
    const tasks = bySale.get(saleId) ?? []
    await mailBuyers(tx, { saleId }, 'buyerReminder', {
      tasks: tasks.map(({ kind, dueOn, subject }) => ({ kind, dueOn, subject })),
    })
    if (tasks[0]) await notifyOf(tx, tasks[0], clientIds)
  }
}

function notifyOf(
  tx: OrgTx,
  { kind, dueOn, lot, projectId, targetType, targetId }: Reminder,
  userIds: string[],
) {
  const notice = {
    orgId: tx.actor.orgId,
    projectId,
    targetId,
    params: { lot: lot ?? undefined, deadline: kind, dueOn },
    byUserId: null,
  }
  return notify(tx, { ...notice, event: `${targetType}Reminder` }, { userIds })
}
