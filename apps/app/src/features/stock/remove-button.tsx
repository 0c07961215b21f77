import type { leaveWaitingList } from '@crm/domain/options/waiting-contract'
import type { removeKitFile } from '@crm/domain/partners/kit-contract'
import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { IconButton } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'

interface RemoveButtonProps {
  route: typeof leaveWaitingList | typeof removeKitFile
  id: string
  name: string
  effect: string
  confirmLabel: string
}

/** Takes a row out of its list, after asking. */
export function RemoveButton({ route, id, name, effect, confirmLabel }: RemoveButtonProps) {
  const [asking, setAsking] = useState(false)
  const { run, pending } = useWrite(route)
  const close = () => setAsking(false)
  return (
    <>
      <IconButton label={t`Remove ${name}`} icon={X} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={name}
          text={effect}
          confirm={{
            kind: 'danger',
            writes: true,
            label: confirmLabel,
            pending,
            onPress: () => run({ params: { id } }, close),
          }}
          onClose={close}
        />
      )}
    </>
  )
}
