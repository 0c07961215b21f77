import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { Context } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { audit } from '../../features/audit/record.ts'
import { filteredSales } from '../../features/sales/find-sales.ts'
import { saleSummaries } from '../../features/sales/summaries.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Download } from '../../platform/files.ts'
import { transact } from '../../platform/work.ts'
import { safeName, zipDownload } from '../../platform/zip.ts'

const ABOUT_THEM = [
  'buyerDetails',
  'consents',
  'contactNotes',
  'discountRequests',
  'emailChanges',
  'options',
  'outbox',
  'prospects',
  'registrations',
  'signers',
  'waitingEntries',
  'wishedProjects',
  'withdrawalNotices',
] as const
const OF_THEIR_SALES = ['saleLines', 'saleEvents', 'fundCalls', 'payments', 'snags'] as const
/** Keys that open something, or that only the product's own searches use. */
const LEFT_OUT = new Set(['orgId', 'path', 'secret', 'codeHash', 'searchText', 'sortName'])

/** A co-buyer's own papers are not in it. */
export async function personalData(context: Context, id: string): Promise<Download> {
  const { db } = context
  const contact =
    (await visibleContacts(context).selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound()
  const sales = await saleSummaries(context, filteredSales(context, { contactId: id })).execute()
  const ofSales = isAnyOf(
    'saleId',
    sales.map((sale) => sale.id),
  )
  const data: Record<string, unknown> = { contact, sales }
  for (const table of ABOUT_THEM)
    data[table] = await db.selectFrom(table).selectAll().where('contactId', '=', id).execute()
  for (const table of OF_THEIR_SALES)
    data[table] = await db.selectFrom(table).selectAll().where(ofSales).execute()
  data.messages = await db
    .selectFrom('messages')
    .select(['text', 'at'])
    .where(ofSales)
    .orderBy('at')
    .execute()

  const generatedOrTheirs = db
    .selectFrom('documents')
    .select('fileId')
    .where(ofSales)
    .where((document) => document('status', '=', 'generated').or('contactId', '=', id))
  const ofOthers = db
    .selectFrom('documents')
    .select('fileId')
    .where('contactId', '<>', id)
    .where('fileId', 'is not', null)
    .where(ofSales)
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where((file) => file('contactId', '=', id).or('id', 'in', generatedOrTheirs))
    .where('id', 'not in', ofOthers)
    .orderBy('id')
    .execute()
  await transact(context, (tx) => audit(tx, 'dataExported', id))
  const json = JSON.stringify(data, (key, value: unknown) => (LEFT_OUT.has(key) ? undefined : value), 2)
  return zipDownload(safeName(`${contactName(contact)}.zip`), [
    { path: 'data.json', read: () => Promise.resolve(Buffer.from(json)) },
    ...files.map((file, index) => ({
      path: `files/${index + 1} ${safeName(file.name)}`,
      read: () => context.files.read(file),
    })),
  ])
}
