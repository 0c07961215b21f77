import type { ProjectStatus } from '@crm/domain/stock/project-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { Chip } from '../../ui/chip'
import { unitStandingLabel, unitStatusTone } from './labels'

export function UnitStatusChip({ unit }: { unit: UnitSummary }) {
  return <Chip label={unitStandingLabel(unit)} tone={unitStatusTone[unit.status]} />
}

/** A launched project is the usual case, and gets no chip. */
export function ProjectStatusChip({ status }: { status: ProjectStatus }) {
  if (status === 'launched') return null
  return status === 'draft' ? (
    <Chip label={t`Draft`} tone="amber" />
  ) : (
    <Chip label={t`Delivered`} tone="grey" />
  )
}
