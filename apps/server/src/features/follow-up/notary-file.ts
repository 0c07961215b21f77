import { basename, extname } from 'node:path'
import type { Context } from '../../access/actor.ts'
import { visibleDocuments, visibleUnits } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { FileKey } from '../../platform/file-store.ts'
import type { Download } from '../../platform/files.ts'
import { transact } from '../../platform/work.ts'
import { safeName, zipDownload } from '../../platform/zip.ts'
import { audit, changesOf } from '../audit/record.ts'
import { renderDocument } from '../documents/produce-document.ts'
import { factsOfSale } from '../sales/facts.ts'
import { getSaleRecord } from '../sales/sale-record.ts'
import { summaryOf } from './notary-summary.ts'
import { getFollowUp } from './queries.ts'

const WORDING = {
  en: { file: 'Notary file', summary: 'Summary', annexes: 'Annexes', plans: 'Plans' },
  fr: { file: 'Dossier notaire', summary: 'Synthèse', annexes: 'Annexes', plans: 'Plans' },
}

export async function notaryFile(context: Context, saleId: string): Promise<Download> {
  const { language } = context.actor.org
  const wording = WORDING[language]
  const sale = await getSaleRecord(context, saleId)
  const facts = await factsOfSale(context, sale)
  const summary = await renderDocument(
    context,
    facts,
    summaryOf(wording.summary, language, sale, await getFollowUp(context, saleId)),
  )
  const documents = await visibleDocuments(context)
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['files.id', 'files.orgId', 'files.name', 'documents.name as title'])
    .where(({ and }) => and({ saleId, superseded: false }))
    // The papers of a buyer who has left are not the notary's business.
    .where((eb) =>
      eb.or([eb('documents.contactId', 'is', null), isAnyOf('documents.contactId', sale.buyerContactIds)]),
    )
    .orderBy('documents.id')
    .execute()
  const plans = await visibleUnits(context)
    .innerJoin('files', 'files.id', 'units.planFileId')
    .select(['files.id', 'files.orgId', 'files.name', 'lot as title'])
    .where(
      isAnyOf(
        'units.id',
        sale.lines.map(({ unitId }) => unitId),
      ),
    )
    .execute()

  const inFolder = (folder: string, files: (FileKey & { name: string; title?: string })[]) =>
    files.map((file, index) => {
      const ending = extname(file.name)
      const title = basename(safeName(file.title ?? file.name), ending)
      return {
        path: `${folder}/${String(index + 1).padStart(2, '0')} ${title}${ending}`,
        read: () => context.files.read(file),
      }
    })
  const entries = [
    { path: `${wording.summary}.pdf`, read: () => Promise.resolve(summary.content) },
    ...inFolder('Documents', documents),
    ...inFolder(wording.plans, plans),
    ...inFolder(wording.annexes, facts.annexes),
  ]
  const name = safeName(`${wording.file} - ${facts.project.name} - Lot ${facts.lines[0]?.lot}.zip`)
  await transact(context, (tx) => audit(tx, 'dataExported', sale.unitId, changesOf({}, { file: name })))
  return zipDownload(name, entries)
}
