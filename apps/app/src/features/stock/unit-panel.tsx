import { getUnit, type Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { Panel } from '../../ui/panel'
import { Pending } from '../../ui/states'
import { UnitStatusChip } from './status-chips'
import { UnitDetail } from './unit-detail'
import { useUnitActions } from './use-unit-actions'

export function UnitPanel({ unitId, onClose }: { unitId: string; onClose: () => void }) {
  const { data: unit, failure, retry } = useRead(getUnit, { params: { id: unitId } })
  if (unit) return <LoadedPanel key={unit.id} unit={unit} onClose={onClose} />
  return (
    <Panel title={failure ? t`Unavailable` : t`Loading`} onClose={onClose}>
      <Pending failure={failure} retry={retry} />
    </Panel>
  )
}

function LoadedPanel({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const { buttons, menu, dialog } = useUnitActions(unit, onClose)
  const { lot } = unit
  return (
    <Panel title={t`Lot ${lot}`} status={<UnitStatusChip unit={unit} />} actions={menu} onClose={onClose}>
      <UnitDetail unit={unit} buttons={buttons} />
      {dialog}
    </Panel>
  )
}
