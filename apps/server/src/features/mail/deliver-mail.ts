import type { MailKind } from '@crm/domain/mail/contract'
import type { Row } from '../../platform/database/tables.ts'
import type { Job } from '../../platform/jobs.ts'
import { transact, type Work, type WorkTx } from '../../platform/work.ts'
import { letterOf } from './letter.ts'
import { mailIsOutdated } from './outdated.ts'

const MINUTES_BEFORE_RETRY = [1, 5, 30]

export const mailJob: Job<{ mailId: string }> = {
  name: 'mail',
  async run(work, { mailId }) {
    const mail = await work.db
      .selectFrom('outbox')
      .innerJoin('organizations', 'organizations.id', 'outbox.orgId')
      .selectAll('outbox')
      .select(['organizations.name as orgName', mailIsOutdated(work.now).as('outdated')])
      .where(({ and }) => and({ 'outbox.id': mailId, status: 'queued' }))
      .executeTakeFirst()
    if (!mail) return
    if (mail.outdated) return transact(work, (tx) => keepUnsent(tx, mail))
    const failure = await attempt(work, mail)
    await transact(work, (tx) => recordAttempt(tx, mail, failure))
  },
}

/** A link that opens an account, or a code that signs, is for its recipient alone. */
export function holdsSecret(kind: MailKind): boolean {
  return kind === 'passwordReset' || kind === 'signingCode'
}

export function signalOutbox(tx: WorkTx, orgId: string): void {
  tx.signal({ kind: 'changed', orgId, subject: 'settings', roles: 'admins' })
}

/** Gives why it failed, or null. */
async function attempt(
  { db, files, mailer, address }: Work,
  mail: Row<'outbox'> & { orgName: string },
): Promise<string | null> {
  if (!mailer) return 'SMTP_URL is no longer set'
  try {
    const file =
      mail.fileId &&
      (await db.selectFrom('files').selectAll().where('id', '=', mail.fileId).executeTakeFirst())
    const attachments = file ? [{ filename: file.name, content: await files.read(file) }] : []
    await mailer.send({ ...letterOf(mail, mail.orgName, address), attachments })
    return null
  } catch (error) {
    return (error instanceof Error ? error.message : String(error)).slice(0, 300)
  }
}

async function keepUnsent(tx: WorkTx, { id, orgId }: Row<'outbox'>): Promise<void> {
  await tx.db.updateTable('outbox').set({ status: 'kept' }).where('id', '=', id).execute()
  signalOutbox(tx, orgId)
}

async function recordAttempt(tx: WorkTx, mail: Row<'outbox'>, failure: string | null): Promise<void> {
  const minutes = failure === null ? undefined : MINUTES_BEFORE_RETRY[mail.attempts]
  const status = minutes ? 'queued' : failure === null ? 'sent' : 'failed'
  const secret = holdsSecret(mail.kind)
  await tx.db
    .updateTable('outbox')
    .set({
      status,
      attempts: mail.attempts + 1,
      // A spam filter's refusal can quote the link or the code.
      failure: secret ? (failure?.replace(/\S*code=\S*|\d{6}/g, '…') ?? null) : failure,
      path: secret && status !== 'queued' ? null : mail.path,
      secret: status === 'queued' ? mail.secret : null,
    })
    .where('id', '=', mail.id)
    .execute()
  if (minutes)
    await tx.jobs.enqueue(tx, mailJob, { mailId: mail.id }, new Date(tx.now.getTime() + minutes * 60_000))
  if (status === 'failed') tx.signal({ kind: 'changed', orgId: mail.orgId, subject: 'sales', roles: 'team' })
  signalOutbox(tx, mail.orgId)
}
