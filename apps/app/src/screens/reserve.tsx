import { Refusal } from '@crm/domain/errors'
import { getQuote, getSale, type Sale } from '@crm/domain/sales/contract'
import { listDiscountRequests } from '@crm/domain/sales/discount-contract'
import { t } from '@lingui/core/macro'
import { StackActions } from '@react-navigation/native'
import { today } from '../data/dates'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { ReservationWizard } from '../features/reservation/reservation-wizard'
import { WizardFrame } from '../features/reservation/wizard-frame'
import { toast } from '../platform/toast'
import { useGoBack } from '../ui/screen'
import { Pending } from '../ui/states'
import type { ScreenProps } from './params'

export default function ReserveScreen({ route, navigation }: ScreenProps<'Reserve'>) {
  const { unitId, saleId } = route.params
  const me = useMe()
  // The form takes its first values from these, so none may come from the cache.
  const quote = useRead(getQuote, { params: { id: unitId }, query: { saleId } }, { fresh: true })
  const sale = useRead(
    getSale,
    { params: { id: saleId ?? '' } },
    { fresh: true, enabled: saleId !== undefined },
  )
  const requests = useRead(listDiscountRequests, { query: { unitId } }, { fresh: true })
  const close = useGoBack(saleId ? paths.sale(saleId) : paths.unit(unitId))

  function showSale({ id }: Sale) {
    toast.success(t`Reservation submitted for approval`)
    const params = { screen: 'Sale', initial: false, params: { saleId: id } }
    navigation.dispatch(StackActions.popTo('Home', { screen: 'SalesTab', params }))
  }

  if (!quote.data || !requests.data || (saleId && !sale.data)) {
    return (
      <WizardFrame title={t`Reserve`} onClose={close}>
        <Pending {...([quote, sale, requests].find(({ failure }) => failure) ?? quote)} />
      </WizardFrame>
    )
  }
  return (
    <ReservationWizard
      unitId={unitId}
      situation={{ me, today: today(), quote: quote.data, requests: requests.data.items, sale: sale.data }}
      obstacle={quote.error instanceof Refusal ? quote.failure : null}
      onSubmitted={showSale}
      onClose={close}
    />
  )
}
