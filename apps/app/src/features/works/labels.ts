import type { WorksMilestone } from '@crm/domain/payments/schedule'
import { t } from '@lingui/core/macro'

export function milestoneLabel(milestone: WorksMilestone | null): string {
  if (milestone === null) return t`No milestone`
  const name = {
    foundations: t`Foundations`,
    watertight: t`Watertight`,
    completion: t`Completion`,
    handover: t`Handover`,
  }[milestone].toLowerCase()
  return t`Milestone: ${name}`
}

export function placeLabel(building: string | null): string {
  return building === null ? t`Whole project` : t`Building ${building}`
}

export function placeChoices(buildings: string[]) {
  return [null, ...buildings].map((value) => ({ value, label: placeLabel(value) }))
}
