import { type Option, releaseOption } from '@crm/domain/options/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { toast } from '../../platform/toast'
import { ConfirmDialog } from '../../ui/dialog'

export function ReleaseOptionDialog({ option, onClose }: { option: Option; onClose: () => void }) {
  const { run, pending } = useWrite(releaseOption)
  const { id, lot } = option
  const contact = option.contactName ?? ''
  function done() {
    toast.success(t`Option ended on lot ${lot}`)
    onClose()
  }
  return (
    <ConfirmDialog
      title={t`Release lot ${lot}?`}
      text={t`The option for ${contact} ends now. The unit goes to the next client in line, or back on sale.`}
      cancelLabel={t`Keep option`}
      confirm={{
        kind: 'danger',
        writes: true,
        label: t`Release option`,
        pending,
        onPress: () => run({ params: { id } }, done),
      }}
      onClose={onClose}
    />
  )
}
