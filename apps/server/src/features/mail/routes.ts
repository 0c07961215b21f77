import * as routes from '@crm/domain/mail/contract'
import { read, write } from '../../http/endpoint.ts'
import { findMail, getMail, resendMail } from './outbox.ts'

export const mailEndpoints = [
  read(routes.listOutbox, (context, { query }) => findMail(context, query)),
  write(routes.resendMail, { change: (tx, { params }) => resendMail(tx, params.id), present: getMail }),
]
