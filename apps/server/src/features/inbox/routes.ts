import * as routes from '@crm/domain/inbox/contract'
import { read, write } from '../../http/endpoint.ts'
import { markRead } from './mark-read.ts'
import { findNotifications, getNotification } from './queries.ts'

export const inboxEndpoints = [
  read(routes.listNotifications, (context, { query }) => findNotifications(context, query)),
  write(routes.readNotification, {
    async change(tx, { params }) {
      await markRead(tx, params.id)
      return params.id
    },
    present: getNotification,
  }),
  write(routes.readAllNotifications, { change: (tx) => markRead(tx) }),
]
