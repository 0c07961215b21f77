import * as routes from '@crm/domain/inbox/contract'
import { read, write } from '../../http/endpoint.ts'
import { markRead } from './mark-read.ts'
import { notifierOf } from './notifier.ts'
import { findNotifications, getNotification } from './queries.ts'

export const inboxEndpoints = [
  read(routes.listNotifications, (context, { query }) => findNotifications(context, query)),
  write(routes.readNotification, {
    async change(tx, { params }) {
      await markRead(tx, params)
      return params.id
    },
    present: getNotification,
  }),
  write(routes.readAllNotifications, { change: (tx, { body }) => markRead(tx, body) }),
  write(routes.registerDevice, { change: (tx, { body }) => notifierOf(tx).registerDevice(tx, body.token) }),
]
