import type { SaleLine } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { MenuItem } from '../../ui/menu'
import { Popover } from '../../ui/popover'
import { unitTypeLabel } from '../stock/labels'

interface AnnexPickerProps {
  annexes: SaleLine[]
  chosen: string[]
  onChange: (unitIds: string[]) => void
}

export function AnnexPicker({ annexes, chosen, onChange }: AnnexPickerProps) {
  const title = t`Add a parking or cellar`
  return (
    <Popover
      title={title}
      trigger={(open, isOpen) => (
        <Button
          icon={Plus}
          label={chosen.length > 0 ? t`Change the parkings and cellars` : title}
          aria-expanded={isOpen}
          onPress={open}
        />
      )}
    >
      {(close) =>
        annexes.map(({ unitId, type, lot, price }) => (
          <MenuItem
            key={unitId}
            role="checkbox"
            label={`${unitTypeLabel(type)} ${lot} · ${currentFormats().money(price)}`}
            checked={chosen.includes(unitId)}
            onPress={() => {
              onChange(chosen.includes(unitId) ? chosen.filter((id) => id !== unitId) : [...chosen, unitId])
              close()
            }}
          />
        ))
      }
    </Popover>
  )
}
