import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { useTheme } from '../../ui/theme'
import { AllotDialog, EndAllotmentDialog } from './allot-dialogs'

interface AllotButtonsProps {
  projectId: string
  units: UnitSummary[]
  onDone: () => void
}

export function AllotButtons({ projectId, units, onDone }: AllotButtonsProps) {
  const { wide } = useTheme()
  const [open, setOpen] = useState<'allot' | 'end' | null>(null)
  const dialog = { units, onDone, onClose: () => setOpen(null) }
  const disabled = units.length === 0
  return (
    <Row>
      <Button writes label={t`End the allotment`} disabled={disabled} onPress={() => setOpen('end')} />
      <Button
        kind="primary"
        writes
        grow={!wide}
        label={t`Allot units`}
        disabled={disabled}
        onPress={() => setOpen('allot')}
      />
      {open === 'allot' && <AllotDialog {...dialog} projectId={projectId} />}
      {open === 'end' && <EndAllotmentDialog {...dialog} />}
    </Row>
  )
}
