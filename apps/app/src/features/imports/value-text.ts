import type { MaritalStatus } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import type { SaleStep } from '@crm/domain/sales/steps'
import type { ImportValue } from '@crm/domain/spreadsheets/contract'
import type { UnitStatus, UnitType } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { languageChoices } from '../accounts/labels'
import { maritalStatusLabel } from '../contacts/labels'
import { stepLabel } from '../sales/labels'
import { floorNumber, orientationLabel, unitStatusLabel, unitTypeLabel } from '../stock/labels'

/** A value of the preview, as the other screens word it. */
export function valueText(field: string, value: ImportValue): string {
  if (value === null) return '—'
  return typeof value === 'number' ? numberText(field, value) : wordsText(field, value)
}

function numberText(field: string, value: number): string {
  const { money, area, percent, number } = currentFormats()
  const writers: Record<string, (value: number) => string> = {
    price: money,
    budget: money,
    surfaceM2: area,
    outdoorM2: area,
    vatRate: percent,
    floor: floorNumber,
  }
  return (writers[field] ?? number)(value)
}

function wordsText(field: string, value: string): string {
  switch (field) {
    case 'type':
      return unitTypeLabel(value as UnitType)
    case 'status':
      return unitStatusLabel(value as UnitStatus)
    case 'step':
      return stepLabel(value as SaleStep)
    case 'maritalStatus':
      return maritalStatusLabel(value as MaritalStatus)
    case 'orientation':
      return orientationLabel(value)
    case 'phone':
      return formatPhone(value)
    case 'language':
      return languageChoices.find((choice) => choice.value === value)?.label ?? value
    case 'statusOn':
    case 'birthDate':
      return shortDay(value)
    default:
      return value
  }
}

export function placeText({ sheet, line }: { sheet: string | null; line: number }): string {
  return sheet === null ? t`Line ${line}` : t`${sheet}, line ${line}`
}
