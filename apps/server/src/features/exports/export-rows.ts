import { refuse } from '@crm/domain/errors'
import type { Language } from '@crm/domain/fields'
import { MAX_ROWS } from '@crm/domain/spreadsheets/contract'
import type { ExportQuery } from '@crm/domain/spreadsheets/export-query'
import { type SelectQueryBuilder, sql } from 'kysely'
import { type Context, languageOf, today } from '../../access/actor.ts'
import type { Download } from '../../platform/files.ts'
import { inThreads } from '../../platform/threads.ts'
import { transact } from '../../platform/work.ts'
import { audit, changesOf } from '../audit/record.ts'
import type * as worker from './export-worker.ts'

export type Wording = Record<Language, string>

export interface Export<Item> {
  name: Wording
  columns: (Wording & {
    kind?: worker.CellKind
    value: (item: Item, language: Language) => worker.CellValue
  })[]
}

const inWorker = inThreads<typeof worker>({
  worker: 'export-worker',
  beside: import.meta,
  megabytes: 1024,
  whenOutOfMemory: { code: 'too_many_rows', maxRows: MAX_ROWS },
})

/** Writes what a scoped query finds as a spreadsheet, and logs who took it. */
export async function exportRows<DB, Table extends keyof DB, Item>(
  context: Context,
  options: ExportQuery,
  sheet: Export<NoInfer<Item>>,
  query: SelectQueryBuilder<DB, Table, Item>,
): Promise<Download> {
  const beyondLimit = await query.clearSelect().clearOrderBy().offset(sql.lit(MAX_ROWS)).limit(1).execute()
  if (beyondLimit.length > 0) refuse({ code: 'too_many_rows', maxRows: MAX_ROWS })
  return exportItems(context, options, sheet, (await query.execute()) as Item[])
}

export async function exportItems<Item>(
  context: Context,
  { format, language = languageOf(context) }: ExportQuery,
  { name, columns }: Export<Item>,
  items: Item[],
): Promise<Download> {
  const content = await inWorker(format, {
    name: name[language],
    language,
    columns: columns.map((column) => ({ heading: column[language], kind: column.kind ?? 'text' })),
    rows: items.map((item) => columns.map(({ value }) => value(item, language))),
  })
  const fileName = `${name[language]} ${today(context)}.${format}`
  await transact(context, (tx) =>
    audit(tx, 'dataExported', tx.actor.orgId, changesOf({}, { file: fileName, rows: items.length })),
  )
  return { name: fileName, contentType: CONTENT_TYPES[format], content: Buffer.from(content) }
}

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}
