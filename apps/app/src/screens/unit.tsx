import { getUnit, type Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { UnitStatusChip } from '../features/stock/status-chips'
import { UnitDetail } from '../features/stock/unit-detail'
import { useUnitActions } from '../features/stock/use-unit-actions'
import { Card } from '../ui/card'
import { Row } from '../ui/layout'
import { LoadedScreen, Screen, useGoBack } from '../ui/screen'
import { useTheme } from '../ui/theme'
import type { ScreenProps } from './params'

export default function UnitScreen({ route }: ScreenProps<'Unit'>) {
  const read = useRead(getUnit, { params: { id: route.params.unitId } })
  return (
    <LoadedScreen read={read} back={{ label: t`Stock`, href: paths.stock }}>
      {(unit) => <LoadedUnit unit={unit} />}
    </LoadedScreen>
  )
}

function LoadedUnit({ unit }: { unit: Unit }) {
  const { wide } = useTheme()
  const back = { label: unit.projectName, href: paths.project(unit.projectId) }
  const { buttons, menu, dialog } = useUnitActions(unit, useGoBack(back.href))
  const { lot } = unit
  return (
    <Screen
      narrow
      title={t`Lot ${lot}`}
      subtitle={wide ? undefined : unit.projectName}
      status={<UnitStatusChip unit={unit} />}
      back={back}
      buttons={wide ? buttons && <Row>{buttons}</Row> : buttons}
      actions={menu}
    >
      <Card gap={16}>
        <UnitDetail unit={unit} />
      </Card>
      {dialog}
    </Screen>
  )
}
