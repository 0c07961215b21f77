import { t } from '@lingui/core/macro'
import { DiscountRequests } from '../features/discounts/discount-requests'
import { SalesList } from '../features/sales/sales-list'
import { Screen } from '../ui/screen'

export default function SalesScreen() {
  return (
    <Screen title={t`Sales`} scroll={false}>
      <SalesList header={<DiscountRequests />} />
    </Screen>
  )
}
