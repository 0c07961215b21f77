import * as routes from '@crm/domain/messages/contract'
import { read, write } from '../../http/endpoint.ts'
import { postMessage } from './post-message.ts'
import { findMessages, getMessage } from './queries.ts'

export const messageEndpoints = [
  read(routes.listMessages, (context, { params, query }) => findMessages(context, params.id, query)),
  write(routes.postMessage, {
    change: (tx, { params, body }) => postMessage(tx, params.id, body),
    present: getMessage,
  }),
]
