import { getSale, type Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { buyersLabel, lotsLabel } from '../features/sales/labels'
import { useSaleActions } from '../features/sales/sale-actions'
import { SaleDetail } from '../features/sales/sale-detail'
import { StepChip } from '../features/sales/step-chip'
import { LoadedScreen, Screen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function SaleScreen({ route }: ScreenProps<'Sale'>) {
  const read = useRead(getSale, { params: { id: route.params.saleId } })
  const back = { label: t`Sales`, href: paths.sales }
  return (
    <LoadedScreen read={read} back={back}>
      {(sale) => <LoadedSale sale={sale} back={back} />}
    </LoadedScreen>
  )
}

function LoadedSale({ sale, back }: { sale: Sale; back: { label: string; href: string } }) {
  const { button, menu, dialog } = useSaleActions(sale)
  return (
    <Screen
      title={buyersLabel(sale)}
      subtitle={`${lotsLabel(sale)} · ${sale.projectName}`}
      status={<StepChip sale={sale} />}
      back={back}
      buttons={button}
      actions={menu}
    >
      <SaleDetail sale={sale} />
      {dialog}
    </Screen>
  )
}
