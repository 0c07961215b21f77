import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { ActionMenu } from '../../ui/menu'
import { useTheme } from '../../ui/theme'
import { ChangePricesDialog } from './change-prices-dialog'
import { WithholdDialog } from './withhold-dialog'

export function BatchButtons({ units, onDone }: { units: UnitSummary[]; onDone: () => void }) {
  const { wide } = useTheme()
  const [open, setOpen] = useState<'prices' | 'withhold' | 'release' | null>(null)
  const dialog = { units, onDone, onClose: () => setOpen(null) }
  const others = [
    units.some(({ status }) => status === 'available') && {
      label: t`Withhold from sale`,
      icon: EyeOff,
      writes: true,
      onPress: () => setOpen('withhold'),
    },
    units.some(({ status }) => status === 'withheld') && {
      label: t`Put back on sale`,
      icon: Eye,
      writes: true,
      onPress: () => setOpen('release'),
    },
  ].filter((action) => action !== false)
  return (
    <Row>
      {wide || others.length < 2 ? (
        others.map(({ label, onPress }) => <Button key={label} writes label={label} onPress={onPress} />)
      ) : (
        <ActionMenu framed actions={others} />
      )}
      <Button
        kind="primary"
        writes
        grow={!wide}
        label={t`Change prices`}
        disabled={units.length === 0}
        onPress={() => setOpen('prices')}
      />
      {open === 'prices' && <ChangePricesDialog {...dialog} />}
      {(open === 'withhold' || open === 'release') && (
        <WithholdDialog {...dialog} withheld={open === 'withhold'} />
      )}
    </Row>
  )
}
