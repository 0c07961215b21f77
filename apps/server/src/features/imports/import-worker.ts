import { contactTable } from './reading/contact-lines.ts'
import { gridTable } from './reading/grid-lines.ts'
import { type ImportedFile, readTable } from './reading/read-table.ts'

export const readGrid = (file: ImportedFile) => readTable(file, gridTable())
export const readContacts = (file: ImportedFile) => readTable(file, contactTable)
