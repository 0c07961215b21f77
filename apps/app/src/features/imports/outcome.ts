import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import type { LineError } from '@crm/domain/spreadsheets/line-errors'
import { plural, t } from '@lingui/core/macro'
import type { ImportKind } from './kinds'

/** A whole sheet went unread, so the counts do not tell what would be left out. */
export function hasUnreadSheet({ errorCodes }: ImportResult): boolean {
  return errorCodes.includes('column_missing') || errorCodes.includes('column_ambiguous')
}

const holds = ({ columns }: ImportResult, ...fields: (string | null)[]) =>
  columns.some(({ field }) => fields.includes(field))

const STAND_INS: Record<string, string[]> = {
  price: ['priceBeforeVat'],
  lastName: ['firstName', 'name', 'companyName'],
  reservedOn: ['statusOn'],
  deedOn: ['statusOn'],
  deliveredOn: ['statusOn'],
}

/** A value is missing because no column holds it, not because its cell is blank. */
export function lacksColumn(result: ImportResult, { code, field }: LineError): boolean {
  return code === 'required' && !holds(result, field, ...(STAND_INS[field ?? ''] ?? []))
}

export function needsMatching(result: ImportResult): boolean {
  const { errors, errorCodes } = result
  return (
    hasUnreadSheet(result) ||
    errors.some((error) => lacksColumn(result, error)) ||
    (errorCodes.includes('vat_rate_missing') && !holds(result, 'vatRate')) ||
    (errorCodes.includes('email_or_phone_required') && !holds(result, 'email', 'phone'))
  )
}

/** The main button says what it does, or why it can do nothing. */
export function mainAction(kind: ImportKind, result: ImportResult): { label: string; disabled: boolean } {
  const { created, updated, invalid } = result
  if (hasUnreadSheet(result)) return { label: t`Match the columns first`, disabled: true }
  if (result.errorCodes.includes('date_order_unclear'))
    return { label: t`Answer the question first`, disabled: true }
  if (created + updated === 0) return { label: t`Nothing to import`, disabled: true }
  const records = kind.count(created + updated)
  const lines = plural(invalid, { one: '# line', other: '# lines' })
  return {
    label: invalid > 0 ? t`Import ${records} and leave out ${lines}` : t`Import ${records}`,
    disabled: false,
  }
}
