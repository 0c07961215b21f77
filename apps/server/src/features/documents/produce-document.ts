import type { Audience } from '@crm/domain/documents/contract'
import { refuse } from '@crm/domain/errors'
import { type Language, PDF } from '@crm/domain/fields'
import { missingLegalDetails } from '@crm/domain/french-law/contract-details'
import type { Context, Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { recordFile, storeFile } from '../../platform/files.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import type { SaleFacts } from './facts.ts'
import { fillTemplate } from './fill-template.ts'
import { mergeValuesOf } from './merge-values.ts'
import { templateFor } from './templates.ts'
import { words } from './words.ts'

/** Renders a template, by default the contract, and stores nothing. */
export async function renderDocument(context: Context, facts: SaleFacts, templateId?: string) {
  const template = await templateFor(context, facts, templateId)
  const { language, kind } = template
  const values = mergeValuesOf(facts, language)
  const isContract = kind === 'contract'
  const draft =
    isContract && missingLegalDetails(facts.org.legalRules, facts.project, facts.annexes.length).length > 0
  const lot = `Lot ${facts.lines[0]?.lot}`

  const content = await renderPdf({
    markdown: fillTemplate(template.body, values),
    language,
    title: `${template.name} · ${lot}`,
    author: facts.org.name,
    footer: `${template.name} · ${facts.project.name} · ${lot}`,
    warning: draft ? words[language].draft : undefined,
    annexes: isContract ? await Promise.all(facts.annexes.map((annex) => context.files.read(annex))) : [],
  })
  const name = `${template.name} - ${lot}${draft ? ` (${words[language].draftName})` : ''}.pdf`.replace(
    /[/\\]/g,
    '-',
  )
  return { name, contentType: PDF, content, template, values, draft }
}

export type ProducedDocument = Awaited<ReturnType<typeof produceDocument>>

/** Renders and stores a PDF, before the transaction that will record it. */
export async function produceDocument(context: Context, facts: SaleFacts, templateId?: string) {
  const { template, values, draft, ...pdf } = await renderDocument(context, facts, templateId)
  const file = await storeFile(context, context.actor.orgId, pdf)
  return { file, template, values, draft, fingerprint: fingerprintOf(facts, template.language) }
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
  const { file, template, values, draft } = produced
  const { kind, name } = template
  if (fingerprintOf(facts, template.language) !== produced.fingerprint) refuse({ code: 'sale_changed' })

  // A sale has one contract, whichever template made it.
  const [previous] = await tx.db
    .updateTable('documents')
    .set({ superseded: true })
    .where(({ and }) =>
      and({ saleId, kind, superseded: false, templateId: kind === 'contract' ? undefined : template.id }),
    )
    .returning('version')
    .execute()
  return tx.db
    .insertInto('documents')
    .values({
      id: newId(),
      orgId: file.orgId,
      saleId,
      kind,
      name,
      draft,
      templateId: template.id,
      fileId: await recordFile(tx, file, facts.buyers[0]?.id ?? null),
      status: 'generated',
      audience: kind === 'contract' ? 'all' : audience,
      version: (previous?.version ?? 0) + 1,
      mergeValues: values,
      byUserId: tx.actor.id,
      createdAt: tx.now,
    })
    .returning(['id', 'audience'])
    .executeTakeFirstOrThrow()
}

function fingerprintOf(facts: SaleFacts, language: Language): string {
  return JSON.stringify([mergeValuesOf(facts, language), facts.annexes.map(({ id }) => id)])
}
