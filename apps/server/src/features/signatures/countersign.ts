import type { Day } from '@crm/domain/calendar'
import { refuse } from '@crm/domain/errors'
import { PDF } from '@crm/domain/fields'
import { type Context, today, type Tx } from '../../access/actor.ts'
import { type StoredFile, storeFile } from '../../platform/files.ts'
import { inPdfWorker, renderPdf } from '../../platform/pdf/render-pdf.ts'
import { loadSecret } from '../../platform/secrets.ts'
import { addSignedCopy, recordFileOfSale } from '../documents/add-document.ts'
import { keyChanges } from '../documents/drift.ts'
import { reopenWithdrawal } from '../follow-up/withdrawal.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { changeStep } from '../sales/change-step.ts'
import { factsOfSale } from '../sales/facts.ts'
import { evidenceOf, evidenceWords } from './evidence.ts'
import { lockOpenSigning, lockUnsigned, readOpenSigning } from './locks.ts'
import { signersOf } from './queries.ts'
import { voidOpenSigning } from './send-for-signing.ts'

/** Makes the one PDF of the document and its evidence, and seals it. */
export async function prepareSealedCopy(
  context: Context,
  signingId: string,
  ipAddress: string,
): Promise<StoredFile> {
  const { db, actor, now } = context
  const signing = await readOpenSigning(context, signingId)
  const signers = await signersOf(context, signingId)
  if (!signers.every(({ signedAt }) => signedAt)) refuse({ code: 'signing_closed' })
  const original = await db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .selectAll('files')
    .select('language')
    .where('documents.id', '=', signing.documentId)
    .executeTakeFirstOrThrow()
  const language = original.language ?? actor.org.language
  const { title, signedName } = evidenceWords[language]
  const markdown = await evidenceOf(context, { ...signing, signers, original, language, ipAddress })
  const evidence = await renderPdf({
    markdown,
    language,
    title,
    author: actor.org.name,
    footer: title,
    annexes: [],
  })
  const pdf = await inPdfWorker('join', [await context.files.read(original), evidence])
  const key = await loadSecret(db, 'seal-key', () => inPdfWorker('makeSealKey', undefined))
  const content = Buffer.from(await inPdfWorker('seal', { pdf, key, at: now }))
  return storeFile(context, actor.orgId, {
    name: original.name.replace(/\.pdf$/, ` (${signedName}).pdf`),
    content,
    contentType: PDF,
  })
}

export async function countersign(tx: Tx, id: string, sealed: StoredFile): Promise<string> {
  const { documentId } = await lockOpenSigning(tx, id)
  const { sale, document } = await lockUnsigned(tx, documentId)
  // After a swap, the seller would be promising a unit that is on sale again.
  if (keyChanges(document, await factsOfSale(tx, sale)).length > 0) refuse({ code: 'contract_out_of_date' })
  await tx.db.updateTable('signings').set({ status: 'completed' }).where('id', '=', id).execute()
  await recordSignedCopy(tx, documentId, sealed, today(tx))
  return id
}

/** A contract's signed copy moves its sale to `signed`, and an amendment's opens a new withdrawal period. */
export async function recordSignedCopy(
  tx: Tx,
  documentId: string,
  file: StoredFile,
  on: Day,
): Promise<string> {
  const { sale, document } = await lockUnsigned(tx, documentId)
  await voidOpenSigning(tx, sale.id)
  const copy = await addSignedCopy(tx, document, await recordFileOfSale(tx, sale.id, file), on)
  if (sale.signedOn) {
    if (on < sale.signedOn || on > today(tx))
      refuse({ code: 'step_date_out_of_range', earliest: sale.signedOn, latest: today(tx) })
    await reopenWithdrawal(tx, sale.id, on)
    await tellReaders(tx, copy, 'documentAdded')
  } else await changeStep(tx, sale.id, { to: 'signed', on })
  return copy.id
}
