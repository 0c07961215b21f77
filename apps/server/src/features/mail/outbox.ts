import { authorize, notFound, refuse } from '@crm/domain/errors'
import type { Mail } from '@crm/domain/mail/contract'
import type { PageQuery } from '@crm/domain/route'
import { type InferResult, sql } from 'kysely'
import type { Context, Reader, Tx } from '../../access/actor.ts'
import { visibleOutbox } from '../../access/scopes.ts'
import { paginate } from '../../platform/database/paginate.ts'
import { contains } from '../../platform/database/sql.ts'
import { holdsSecret, mailJob, signalOutbox } from './deliver-mail.ts'
import { mailIsOutdated } from './outdated.ts'

export function findMail(context: Context, query: PageQuery) {
  let found = mails(context)
  if (query.q) found = found.where(contains(sql.ref('recipient'), query.q.toLowerCase()))
  return paginate(context, found, query, {
    by: ['createdAt', 'id'],
    order: 'desc',
    scattered: Boolean(query.q),
    present: (row) => present(context, row),
  })
}

export async function getMail(context: Context, id: string): Promise<Mail> {
  return present(context, (await mailById(context, id).executeTakeFirst()) ?? notFound())
}

export async function resendMail(tx: Tx, id: string): Promise<string> {
  const mail = (await mailById(tx, id).forNoKeyUpdate().executeTakeFirst()) ?? notFound()
  if (!tx.mailer) refuse({ code: 'mail_not_set_up' })
  if (mail.status === 'queued') return id
  authorize(canResend(mail))
  await tx.db.updateTable('outbox').set({ status: 'queued', attempts: 0 }).where('id', '=', id).execute()
  await tx.jobs.enqueue(tx, mailJob, { mailId: id })
  signalOutbox(tx, mail.orgId)
  return id
}

function mailById(reader: Reader, id: string) {
  return mails(reader).where('id', '=', id)
}

function mails(reader: Reader) {
  return visibleOutbox(reader).selectAll().select(mailIsOutdated(reader.now).as('outdated'))
}

type StoredMail = InferResult<ReturnType<typeof mails>>[number]

function canResend({ status, kind, outdated }: StoredMail): boolean {
  return (status === 'failed' || status === 'kept') && !holdsSecret(kind) && !outdated
}

function present({ address, mailer }: Context, mail: StoredMail): Mail {
  const { id, recipient, subject, body, path, status, attempts, failure } = mail
  return {
    id,
    recipient,
    subject,
    body,
    status,
    attempts,
    failure,
    link: path && !holdsSecret(mail.kind) && !mail.outdated ? address + path : null,
    createdAt: mail.createdAt.toISOString(),
    actions: mailer && canResend(mail) ? ['resend'] : [],
  }
}
