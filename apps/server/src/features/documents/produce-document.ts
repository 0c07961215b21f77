import type { Audience, DocumentPurpose } from '@crm/domain/documents/contract'
import { refuse } from '@crm/domain/errors'
import { type Language, PDF } from '@crm/domain/fields'
import { missingLegalDetails } from '@crm/domain/french-law/contract-details'
import type { Context, Tx } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'
import type { FileKey } from '../../platform/file-store.ts'
import { recordFile, storeFile } from '../../platform/files.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import type { PdfRequest } from '../../platform/pdf/typeset.ts'
import { addDocument } from './add-document.ts'
import type { SaleFacts } from './facts.ts'
import { fillTemplate } from './fill-template.ts'
import { mergeValuesOf } from './merge-values.ts'
import { KEY_TERMS, printableValues, valuesAt } from './printed-values.ts'
import { templateFor } from './templates.ts'
import { words } from './words.ts'

/** One of the organization's templates, or a letter of the product's own. */
export interface Source extends Pick<Row<'templates'>, 'name' | 'kind' | 'language' | 'body'> {
  id: string | null
  purpose?: DocumentPurpose
  contactId?: string
  /** More values for the body, under `letter`. */
  letter?: object
  /** PDFs to append. A contract has its project's annexes. */
  enclosures?: FileKey[]
  signature?: PdfRequest['signature']
}

/** Renders a document, by default the contract, and stores nothing. */
export async function renderDocument(context: Context, facts: SaleFacts, given?: Source) {
  const source: Source = given ?? (await templateFor(context, facts))
  const { language, kind, letter } = source
  const isContract = kind === 'contract'
  const draft =
    isContract && missingLegalDetails(facts.org.legalRules, facts.project, facts.annexes.length).length > 0
  const lot = `Lot ${facts.lines[0]?.lot}`
  const { markdown, used } = fillTemplate(source.body, { ...mergeValuesOf(facts, language), letter })
  const enclosures = isContract ? facts.annexes : (source.enclosures ?? [])
  const content = await renderPdf({
    markdown,
    language,
    title: `${source.name} · ${lot}`,
    author: facts.org.name,
    footer: `${source.name} · ${facts.project.name} · ${lot}`,
    signature: source.signature,
    warning: draft ? words[language].draft : undefined,
    annexes: await Promise.all(enclosures.map((file) => context.files.read(file))),
  })
  const name = `${source.name} - ${lot}${draft ? ` (${words[language].draftName})` : ''}.pdf`.replace(
    /[/\\]/g,
    '-',
  )
  const signable = isContract || source.purpose === 'amendment'
  const paths = [...used, ...(signable ? KEY_TERMS : []), ...(isContract ? ['annexes'] : [])]
  return {
    name,
    contentType: PDF,
    content,
    source,
    draft,
    values: valuesAt(paths, printableValues(facts, language)),
  }
}

export type ProducedDocument = Awaited<ReturnType<typeof produceDocument>>

/** Renders and stores a PDF, before the transaction that will record it. */
export async function produceDocument(context: Context, facts: SaleFacts, given?: Source) {
  const { source, values, draft, ...pdf } = await renderDocument(context, facts, given)
  const file = await storeFile(context, context.actor.orgId, pdf)
  return { file, source, values, draft, fingerprint: fingerprintOf(facts, source.language) }
}

interface Target {
  saleId: string
  /** Read again under the sale's lock. */
  facts: SaleFacts
  audience?: Audience
}

/** Records a PDF as the next version of its document, if what it prints still holds. */
export async function recordDocument(
  tx: Tx,
  produced: ProducedDocument,
  { saleId, facts, audience = 'team' }: Target,
) {
  const { file, source, values, draft } = produced
  const { kind, name, language, id: templateId, purpose = null, contactId = null } = source
  if (fingerprintOf(facts, language) !== produced.fingerprint) refuse({ code: 'sale_changed' })

  // A sale has one contract, whichever template made it, and keeps every amendment that was signed.
  const sameDocument =
    kind === 'contract' ? { kind } : { kind, templateId, purpose, contactId, signedOn: null }
  const [previous] = await tx.db
    .updateTable('documents')
    .set({ superseded: true })
    .where(({ and }) => and({ ...sameDocument, saleId, superseded: false }))
    .returning('version')
    .execute()
  // A partner reads nothing that a buyer entered.
  const ofContract = facts.buyers.some(({ entered }) => entered) ? 'buyer' : 'all'
  return addDocument(tx, {
    saleId,
    kind,
    name,
    draft,
    templateId,
    purpose,
    contactId,
    language,
    fileId: await recordFile(tx, file, facts.buyers[0]?.id ?? null),
    status: 'generated',
    audience: kind === 'contract' ? ofContract : audience,
    version: (previous?.version ?? 0) + 1,
    mergeValues: values,
  })
}

function fingerprintOf(facts: SaleFacts, language: Language): string {
  return JSON.stringify([mergeValuesOf(facts, language), facts.annexes.map(({ id }) => id)])
}
