import type { Option } from '@crm/domain/options/contract'
import { getUnitSheet } from '@crm/domain/stock/price-contract'
import type { Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import Printer from 'lucide-react-native/icons/printer'
import Trash from 'lucide-react-native/icons/trash-2'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import { type ReactNode, useState } from 'react'
import { useFile } from '../../data/actions'
import { paths } from '../../data/paths'
import { currentLanguage } from '../../platform/language'
import { Button, type ButtonProps } from '../../ui/button'
import { ActionMenu } from '../../ui/menu'
import { ExtendOptionDialog } from '../options/extend-option-dialog'
import { HandOverDialog } from '../options/hand-over-dialog'
import { PlaceOptionDialog } from '../options/place-option-dialog'
import { ReleaseOptionDialog } from '../options/release-option-dialog'
import { JoinDialog } from '../waiting-list/join-dialog'
import { useQueue } from '../waiting-list/use-queue'
import { DeleteUnitDialog } from './delete-unit-dialog'

/**
 * What the user may do with a unit, in three pieces that a panel and a screen place differently. An open
 * dialog outlives its button, so that it can say why it failed when a colleague was faster.
 */
export function useUnitActions(unit: Unit, onDeleted: () => void) {
  const [dialog, setDialog] = useState<ReactNode>(null)
  const close = () => setDialog(null)
  const sheet = useFile(getUnitSheet)
  const { option, actions } = unit

  const onOption = (action: Option['actions'][number], label: string, Dialog: typeof ReleaseOptionDialog) =>
    option !== null &&
    option.actions.includes(action) && {
      label,
      onPress: () => setDialog(<Dialog option={option} onClose={close} />),
    }

  const offered: (ButtonProps | false)[] = [
    actions.includes('placeOption') && {
      label: t`Place option`,
      onPress: () => setDialog(<PlaceOptionDialog unit={unit} onClose={close} />),
    },
    actions.includes('reserve') && { label: t`Reserve`, href: paths.reserve(unit.id) },
    onOption('extend', t`Extend`, ExtendOptionDialog),
    onOption('release', t`Release`, ReleaseOptionDialog),
  ]
  const queue = useQueue(unit).canJoin && {
    label: t`Queue a client`,
    onPress: () => setDialog(<JoinDialog unit={unit} onClose={close} />),
  }
  // It is the main action of whoever can do nothing else, and a rare one for the holder.
  const onlyQueues = !offered.some(Boolean)
  const selling = onlyQueues || actions.includes('placeOption') || actions.includes('reserve')
  const buttons = (onlyQueues ? [queue] : offered)
    .filter((button) => button !== false)
    .map((button, index) => {
      const primary = selling && index === 0
      return (
        <Button
          key={button.label}
          {...button}
          writes
          kind={primary ? 'primary' : 'secondary'}
          grow={primary || !selling}
        />
      )
    })

  const handOver = onOption('handOver', t`Hand over`, HandOverDialog)
  const menu = (
    <ActionMenu
      pending={sheet.pending}
      actions={[
        {
          label: t`Unit sheet (PDF)`,
          icon: Printer,
          onPress: () => sheet.open({ params: { id: unit.id }, query: { language: currentLanguage() } }),
        },
        !onlyQueues && queue && { ...queue, writes: true, icon: ListPlus },
        handOver && { ...handOver, writes: true, icon: UserRoundPlus },
        actions.includes('edit') && { label: t`Edit`, icon: Pencil, href: paths.editUnit(unit.id) },
        actions.includes('delete') && {
          label: t`Delete`,
          icon: Trash,
          danger: true,
          onPress: () => setDialog(<DeleteUnitDialog unit={unit} onDeleted={onDeleted} onClose={close} />),
        },
      ]}
    />
  )
  return { buttons: buttons.length > 0 && buttons, menu, dialog }
}
