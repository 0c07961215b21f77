import { getSale, type Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { buyersLabel, lotsLabel } from '../features/sales/labels'
import { useSaleActions } from '../features/sales/sale-actions'
import { SaleDetail } from '../features/sales/sale-detail'
import { StepChip } from '../features/sales/step-chip'
import { LoadedScreen, Screen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function SaleScreen({ route, navigation }: ScreenProps<'Sale'>) {
  const read = useRead(getSale, { params: { id: route.params.saleId } })
  const back = { label: t`Sales`, href: paths.sales }
  return (
    <LoadedScreen read={read} back={back}>
      {(sale) => (
        <LoadedSale sale={sale} back={back}>
          <SaleDetail
            sale={sale}
            tab={route.params.tab}
            onTab={(next) => navigation.setParams({ tab: next })}
          />
        </LoadedSale>
      )}
    </LoadedScreen>
  )
}

function LoadedSale({
  sale,
  back,
  children,
}: {
  sale: Sale
  children: ReactNode
  back: { label: string; href: string }
}) {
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
      {children}
      {dialog}
    </Screen>
  )
}
