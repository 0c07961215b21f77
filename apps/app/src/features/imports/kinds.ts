import { PLAIN_TEXT } from '@crm/domain/fields'
import {
  type ContactColumn,
  contactColumns,
  type GridColumn,
  gridColumns,
} from '@crm/domain/spreadsheets/columns'
import { importContacts, importGrid } from '@crm/domain/spreadsheets/contract'
import { plural, t } from '@lingui/core/macro'
import { contactColumnLabels, gridColumnLabels } from './column-labels'

export type ImportColumn = GridColumn | ContactColumn

/** All that differs between importing a grid and importing contacts. */
export interface ImportKind {
  route: typeof importGrid | typeof importContacts
  params?: { id: string }
  accepted: string[]
  dropTitle: string
  hint: string
  /** A few lines of a file that would do. */
  example: { columns: ImportColumn[]; rows: string[][]; more: string }
  columns: readonly ImportColumn[]
  /** The heading of what names a line. */
  nameLabel: string
  label: (field: string) => string
  count: (lines: number) => string
  imported: (added: number) => string
}

// Android has its own name for CSV. An .xls is offered, so that its owner is told how to save it.
const SPREADSHEETS = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel.sheet.macroenabled.12',
  'application/vnd.ms-excel',
  'application/vnd.oasis.opendocument.spreadsheet',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  PLAIN_TEXT,
]

const among = (labels: Record<string, string>) => (field: string) => labels[field] ?? field

export function gridImport(projectId: string): ImportKind {
  const labels = gridColumnLabels()
  return {
    route: importGrid,
    params: { id: projectId },
    accepted: SPREADSHEETS,
    dropTitle: t`Drop your price grid here`,
    hint: t`Your own Excel or CSV file, as it is. You see a preview before anything is saved.`,
    example: {
      columns: ['lot', 'type', 'floor', 'surfaceM2', 'price'],
      rows: [
        ['A01', 'T2', '0', '44', '214\u00A0000'],
        ['A11', 'T3', '1', '62', '287\u00A0000'],
      ],
      more: t`With a status, a buyer and a date, running sales come in too. Lots and prices alone update the prices.`,
    },
    columns: gridColumns,
    nameLabel: labels.lot,
    label: among({ ...labels, homeId: labels.home, step: t`Sale` }),
    count: (units) => plural(units, { one: '# unit', other: '# units' }),
    imported: (added) => plural(added, { one: '# unit imported', other: '# units imported' }),
  }
}

export function contactsImport(): ImportKind {
  return {
    route: importContacts,
    accepted: [...SPREADSHEETS, 'text/vcard', 'text/x-vcard'],
    dropTitle: t`Drop your contacts here`,
    hint: t`An Excel or CSV file, or a vCard from a phone, Outlook or Gmail. You see a preview before anything is saved.`,
    example: {
      columns: ['lastName', 'firstName', 'phone'],
      rows: [
        ['Martin', 'Anne', '06 39 98 00 01'],
        ['Roux', 'Karim', '06 39 98 00 02'],
      ],
      more: t`An e-mail does as well as a phone. People you already have are updated, not added twice.`,
    },
    columns: contactColumns,
    nameLabel: t`Name`,
    label: among(contactColumnLabels()),
    count: (contacts) => plural(contacts, { one: '# contact', other: '# contacts' }),
    imported: (added) => plural(added, { one: '# contact imported', other: '# contacts imported' }),
  }
}
