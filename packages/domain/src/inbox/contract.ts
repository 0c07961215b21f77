import { z } from 'zod'
import { EVERYONE } from '../accounts/roles.ts'
import { id, instant, language } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { notificationEvents, notificationParams, notificationTypes, targetTypes } from './events.ts'

const notification = z.object({
  id,
  userId: id,
  type: z.enum(notificationTypes),
  event: z.enum(notificationEvents),
  params: notificationParams,
  targetType: z.enum(targetTypes),
  targetId: id,
  text: z.string(),
  read: z.boolean(),
  /** The reader did it themselves. */
  own: z.boolean(),
  at: instant,
})
export type Notification = z.output<typeof notification>

export const listNotifications = defineRoute({
  method: 'GET',
  path: '/notifications',
  summary: 'List the user’s notifications, newest first, worded in `language` or else their own',
  access: EVERYONE,
  query: pageQuery.extend({ unread: z.stringbool().optional(), language: language.optional() }),
  output: pageOf(notification),
})

export const readNotification = defineRoute({
  method: 'POST',
  path: '/notifications/:id/read',
  summary: 'Mark a notification as read',
  access: EVERYONE,
  output: notification,
})

export const readAllNotifications = defineRoute({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark all of the user’s notifications as read, or those about one record',
  access: EVERYONE,
  body: z.object({ targetId: id.optional() }),
})

export const registerDevice = defineRoute({
  method: 'POST',
  path: '/devices',
  summary: 'Have Expo push this session’s notifications to a phone, if the server is set up for it',
  access: EVERYONE,
  body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/) }),
})
