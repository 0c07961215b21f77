import { eventKinds } from '@crm/domain/inbox/events'
import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk'
import { sql, type SqlBool } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { isAnyOf, newId } from '../../platform/database/sql.ts'
import type { Job } from '../../platform/jobs.ts'
import type { PushService } from '../../platform/push-service.ts'
import { transact, type Work } from '../../platform/work.ts'
import { wordNotification } from './wording.ts'

/** Expo advises this wait, and keeps receipts for a day. */
const RECEIPTS_AFTER_MS = 15 * 60_000

type Message = ExpoPushMessage & { to: string }

/** A device belongs to a session, so signing out or being deactivated silences it. */
export async function saveDevice({ db, actor }: Tx, token: string): Promise<void> {
  const { orgId, sessionId, id: userId } = actor
  await db
    .deleteFrom('devices')
    .where((device) => device('token', '=', token).or('sessionId', '=', sessionId))
    .execute()
  await db
    .insertInto('devices')
    .values({ id: newId(), orgId, userId, sessionId, token })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export const pushJob: Job<{ notificationIds: string[] }> = {
  name: 'push',
  async run(work, { notificationIds }) {
    const { pushService } = work
    if (!pushService) return
    const due = await dueOnDevices(work, notificationIds)
    const deviceOfToken = new Map(due.map(({ token, deviceId }) => [token, deviceId]))
    for (const chunk of pushService.chunkPushNotifications(due.map(messageOf))) {
      const answers = await sendChunk(pushService, chunk as Message[])
      const outcomes = answers.map(([token, ticket]) => [deviceOfToken.get(token) ?? '', ticket] as const)
      const deviceOfTicket = Object.fromEntries(
        outcomes.flatMap(([deviceId, ticket]) => (ticket.status === 'ok' ? [[ticket.id, deviceId]] : [])),
      )
      await forgetDeadDevices(work, outcomes)
      await transact(work, (tx) =>
        tx.jobs.enqueue(
          tx,
          pushReceiptsJob,
          { deviceOfTicket },
          new Date(tx.now.getTime() + RECEIPTS_AFTER_MS),
        ),
      )
    }
  },
}

/** Apple and Google tell only afterwards that an app is gone, and block senders who keep writing to it. */
export const pushReceiptsJob: Job<{ deviceOfTicket: Record<string, string> }> = {
  name: 'push-receipts',
  async run(work, { deviceOfTicket }) {
    const { pushService } = work
    if (!pushService) return
    for (const ids of pushService.chunkPushNotificationReceiptIds(Object.keys(deviceOfTicket))) {
      const receipts = Object.entries(await pushService.getPushNotificationReceiptsAsync(ids))
      await forgetDeadDevices(
        work,
        receipts.map(([id, receipt]) => [deviceOfTicket[id] ?? '', receipt]),
      )
    }
  },
}

function dueOnDevices({ db }: Work, notificationIds: string[]) {
  return db
    .selectFrom('notifications')
    .innerJoin('devices', 'devices.userId', 'notifications.userId')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .leftJoin('projects', 'projects.id', 'notifications.projectId')
    .leftJoin('users as author', 'author.id', 'notifications.byUserId')
    .select(['notifications.id', 'event', 'params', 'targetId', 'token', 'devices.id as deviceId'])
    .select(['projects.name as projectName', 'author.name as byName', 'organizations.name as orgName'])
    .select(({ fn }) => fn.coalesce('users.language', 'organizations.language').as('language'))
    .where(isAnyOf('notifications.id', notificationIds))
    .where(({ and }) => and({ 'users.pushEnabled': true, read: false }))
    .where(sql<SqlBool>`notifications.by_user_id is distinct from users.id`)
    .execute()
}

function messageOf(due: Awaited<ReturnType<typeof dueOnDevices>>[number]): Message {
  return {
    to: due.token,
    title: due.orgName,
    body: wordNotification(due, due.language),
    data: { ...eventKinds[due.event], targetId: due.targetId },
    sound: 'default',
    // If the job runs twice, the second message replaces the first.
    collapseId: due.id,
    tag: due.id,
  }
}

async function sendChunk(service: PushService, chunk: Message[]): Promise<[token: string, ExpoPushTicket][]> {
  try {
    const tickets = await service.sendPushNotificationsAsync(chunk)
    return tickets.map((ticket, index) => [chunk[index]?.to ?? '', ticket])
  } catch (error) {
    // One request serves one build of the app, and a team may have two in use.
    const mixed = error instanceof Error && 'code' in error && error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS'
    if (!mixed || chunk.length === 1) throw error
    return (await Promise.all(chunk.map((message) => sendChunk(service, [message])))).flat()
  }
}

async function forgetDeadDevices(
  { db, report }: Work,
  outcomes: (readonly [deviceId: string, ExpoPushReceipt])[],
): Promise<void> {
  const failures = outcomes.flatMap(([deviceId, outcome]) =>
    outcome.status === 'ok' ? [] : { deviceId, code: outcome.details?.error },
  )
  const dead = failures.filter(({ code }) => code === 'DeviceNotRegistered')
  await db
    .deleteFrom('devices')
    .where(
      isAnyOf(
        'id',
        dead.map(({ deviceId }) => deviceId),
      ),
    )
    .execute()
  const other = failures.find((failure) => !dead.includes(failure))
  if (other) report(new Error(`Expo could not deliver a notification: ${other.code}`), 'push')
}
