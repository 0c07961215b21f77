import { deleteUnit, type UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { toast } from '../../platform/toast'
import { ConfirmDialog } from '../../ui/dialog'

interface DeleteUnitProps {
  unit: UnitSummary
  onDeleted: () => void
  onClose: () => void
}

export function DeleteUnitDialog({ unit: { id, lot }, onDeleted, onClose }: DeleteUnitProps) {
  const { run, pending } = useWrite(deleteUnit)
  function done() {
    toast.success(t`Lot ${lot} deleted`)
    onClose()
    onDeleted()
  }
  return (
    <ConfirmDialog
      title={t`Delete lot ${lot}?`}
      text={t`The unit and its plan are removed for good.`}
      confirm={{
        kind: 'danger',
        label: t`Delete unit`,
        pending,
        onPress: () => run({ params: { id } }, done),
      }}
      onClose={onClose}
    />
  )
}
