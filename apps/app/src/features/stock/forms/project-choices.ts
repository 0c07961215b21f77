import type { ProjectStatus } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { today } from '../../../data/dates'
import { currentFormats } from '../../../platform/language'
import type { Choice } from '../../../ui/menu'

export const contractParties = [
  'sellingCompany',
  'notary',
  'escrowHolder',
  'completionGuarantor',
  'mediator',
] as const

export function projectStatusChoices(): Choice<ProjectStatus>[] {
  return [
    { value: 'launched', label: t`Launched` },
    { value: 'draft', label: t`Draft` },
    { value: 'delivered', label: t`Delivered` },
  ]
}

const YEARS_OFFERED = 7

/** From last year on, and the project's own quarter wherever it falls. */
export function quarterChoices(current?: string): Choice<string>[] {
  const firstYear = Number(today().slice(0, 4)) - 1
  const offered = Array.from(
    { length: YEARS_OFFERED * 4 },
    (_, index) => `${firstYear + Math.floor(index / 4)}-Q${(index % 4) + 1}`,
  )
  const quarters = current && !offered.includes(current) ? [current, ...offered] : offered
  return quarters.map((value) => ({ value, label: currentFormats().quarter(value) }))
}
