import type { Language } from '@crm/domain/fields'
import type { MailKind } from '@crm/domain/mail/contract'
import { newId } from '../../platform/database/sql.ts'
import type { WorkTx } from '../../platform/work.ts'
import { holdsSecret, mailJob, signalOutbox } from './deliver-mail.ts'
import { greeting, type MailFacts, mails } from './wording.ts'

export interface Recipient {
  orgId: string
  name: string
  email: string
  language: Language
  /** Whose mail it is: a failure is flagged on them, and erasing them erases it. */
  about: ({ userId: string } | { contactId: string }) & { documentId?: string }
}

export interface Content<Kind extends MailKind> {
  kind: Kind
  facts: MailFacts[Kind]
  path?: string
  /** A code for the recipient alone, which the outbox never shows. */
  secret?: string
  fileId?: string
  replyTo?: string
}

/** Writes a mail in the outbox. With SMTP, it leaves once the transaction has committed. */
export async function sendMail<Kind extends MailKind>(
  tx: WorkTx,
  to: Recipient,
  { kind, facts, path, secret, fileId, replyTo }: Content<Kind>,
): Promise<void> {
  const { orgId, language } = to
  const [subject, ...paragraphs] = mails[language][kind](facts)
  const id = newId()
  await tx.db
    .insertInto('outbox')
    .values({
      ...to.about,
      id,
      orgId,
      kind,
      language,
      replyTo,
      subject,
      recipient: to.email,
      body: [greeting[language](to.name), ...paragraphs].join('\n\n'),
      path: tx.mailer || !holdsSecret(kind) ? path : null,
      secret,
      fileId,
      status: tx.mailer ? 'queued' : 'kept',
      createdAt: tx.now,
    })
    .execute()
  if (tx.mailer) await tx.jobs.enqueue(tx, mailJob, { mailId: id })
  signalOutbox(tx, orgId)
}
