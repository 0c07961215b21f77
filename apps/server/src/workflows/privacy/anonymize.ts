import { laterDay } from '@crm/domain/calendar'
import { notFound } from '@crm/domain/errors'
import { sql, type SqlBool } from 'kysely'
import { today, type Tx } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { endSessionsOf } from '../../features/accounts/sessions.ts'
import { audit } from '../../features/audit/record.ts'
import { announceContactChange } from '../../features/contacts/announce-change.ts'
import { BLANK_CONTACT, saveContactEdits } from '../../features/contacts/save-contacts.ts'
import { updateMany } from '../../platform/database/many-rows.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { removeFilesJob } from '../../platform/files.ts'
import { planErasure } from './retention.ts'

const NOBODY = { en: 'Anonymized', fr: 'Anonymisé' }

/** Rows that are about the person and nothing else. */
const THEIR_OWN = [
  'buyerDetails',
  'callBacks',
  'consents',
  'contactNotes',
  'discountRequests',
  'emailChanges',
  'invitations',
  'outbox',
  'prospects',
  'registrations',
  'signers',
  'waitingEntries',
  'wishedProjects',
] as const

type Plan = Awaited<ReturnType<typeof planErasure>>

/** A sale keeps its figures under a blank contact. Someone who never bought is deleted outright. */
export async function anonymize(tx: Tx, id: string): Promise<string> {
  const {
    db,
    actor: { orgId, org },
  } = tx
  const contact =
    (await visibleContacts(tx).selectAll().where('id', '=', id).forUpdate().executeTakeFirst()) ?? notFound()
  const plan = await planErasure(tx, id)

  const accountId = await closeAccount(tx, id)
  for (const table of THEIR_OWN) await db.deleteFrom(table).where('contactId', '=', id).execute()
  for (const table of ['notifications', 'auditEntries'] as const)
    await db
      .deleteFrom(table)
      .where('orgId', '=', orgId)
      .where('targetId', 'in', [id, accountId ?? id])
      .execute()
  await db.updateTable('options').set({ comment: '' }).where('contactId', '=', id).execute()
  await blankFreeText(
    tx,
    plan.sales.filter(({ isShared }) => !isShared).map((sale) => sale.id),
  )
  await removeDocuments(tx, id, plan)

  if (plan.sales.length === 0) await db.deleteFrom('contacts').where('id', '=', id).execute()
  else {
    const keptUntil = plan.kept.map(({ until }) => until).reduce(laterDay, '') || null
    await db
      .updateTable('contacts')
      .set({ anonymizedOn: today(tx), keptUntil })
      .where('id', '=', id)
      .execute()
    const name = NOBODY[org.language]
    await saveContactEdits(tx, [
      {
        before: contact,
        after: { ...BLANK_CONTACT, lastName: name, companyName: contact.companyName && name },
      },
    ])
  }
  await audit(tx, 'contactAnonymized', orgId)
  announceContactChange(tx, contact.ownerId)
  return id
}

/** Gives the id of their portal account, unless a spouse still uses it. */
async function closeAccount(tx: Tx, contactId: string): Promise<string | undefined> {
  const {
    db,
    actor: { orgId, org },
  } = tx
  const link = await db
    .deleteFrom('clientContacts')
    .where('contactId', '=', contactId)
    .returning('userId')
    .executeTakeFirst()
  if (
    !link ||
    (await db
      .selectFrom('clientContacts')
      .select('contactId')
      .where('userId', '=', link.userId)
      .executeTakeFirst())
  )
    return undefined
  const { userId: id } = link
  await db
    .updateTable('users')
    .set({ name: NOBODY[org.language], email: `${id}@anonymized.invalid`, passwordHash: null, active: false })
    .where('id', '=', id)
    .execute()
  await endSessionsOf(tx, { id, orgId })
  for (const table of ['outbox', 'notifications', 'passwordResets'] as const)
    await db.deleteFrom(table).where('userId', '=', id).execute()
  await db.deleteFrom('messages').where('orgId', '=', orgId).where('authorId', '=', id).execute()
  return id
}

/** Of sales that no other buyer has. */
async function blankFreeText({ db }: Tx, saleIds: string[]): Promise<void> {
  const ofSales = isAnyOf('saleId', saleIds)
  for (const table of ['messages', 'snags', 'attachments'] as const)
    await db.deleteFrom(table).where(ofSales).execute()
  await db.updateTable('saleEvents').set({ note: null }).where(ofSales).execute()
  await db.updateTable('payments').set({ reference: null }).where(ofSales).execute()
}

async function removeDocuments(tx: Tx, contactId: string, { kept, removed }: Plan): Promise<void> {
  const {
    db,
    actor: { orgId },
  } = tx
  const ids = removed.map(({ id }) => id)
  const signings = db.selectFrom('signings').select('id').where(isAnyOf('documentId', ids))
  await db.deleteFrom('signers').where('signingId', 'in', signings).execute()
  for (const table of ['signings', 'outbox'] as const)
    await db.deleteFrom(table).where(isAnyOf('documentId', ids)).execute()
  await db.updateTable('fundCalls').set({ documentId: null }).where(isAnyOf('documentId', ids)).execute()
  await db.updateTable('withdrawalNotices').set({ proofId: null }).where(isAnyOf('proofId', ids)).execute()
  await db.deleteFrom('documents').where(isAnyOf('id', ids)).execute()

  // A kept PDF names them. Its row, and its file's, need not.
  const titled = kept.map((document) => ({
    ...document,
    name:
      document.purpose === 'noticeProof'
        ? `Lot ${document.lot}`
        : document.contactId
          ? document.name.replace(/ · .*/, '')
          : document.name,
  }))
  await updateMany(
    db,
    'documents',
    titled.map(({ id, name }) => ({ id, name, mergeValues: null })),
  )
  for (const { fileId, name } of titled)
    await db
      .updateTable('files')
      .set({ name: sql`${name} || substring(name from '[.][^.]*$')` })
      .where('id', '=', fileId)
      .execute()

  const files = await db
    .deleteFrom('files')
    .where((file) =>
      file.or([
        file('contactId', '=', contactId),
        isAnyOf(
          'id',
          removed.flatMap(({ fileId }) => fileId ?? []),
        ),
      ]),
    )
    .where(
      sql<SqlBool>`not exists (select from documents where file_id = files.id) and not exists (select from attachments where id = files.id)`,
    )
    .returning('id')
    .execute()
  await tx.jobs.enqueue(tx, removeFilesJob, { orgId, ids: files.map(({ id }) => id) })
}
