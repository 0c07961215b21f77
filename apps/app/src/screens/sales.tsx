import { t } from '@lingui/core/macro'
import { useMe } from '../data/me'
import type { DealsTab } from '../data/paths'
import { ToDo } from '../features/deadlines/to-do'
import { DiscountRequests } from '../features/discounts/discount-requests'
import { OptionList } from '../features/options/option-list'
import { RegisterClientButton } from '../features/registrations/register-client-button'
import { RegistrationList } from '../features/registrations/registration-list'
import { SalesList } from '../features/sales/sales-list'
import type { Choice } from '../ui/menu'
import { Screen } from '../ui/screen'
import { Tabs } from '../ui/tabs'
import type { ScreenProps } from './params'

export default function SalesScreen({ route, navigation }: ScreenProps<'Sales'>) {
  const tabs: Choice<DealsTab>[] = [
    { value: 'sales', label: t`Sales` },
    { value: 'options', label: t`Options` },
    { value: 'registrations', label: t`Registrations` },
  ]
  const tab = tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'sales'
  const registers = useMe().role === 'partner' && tab === 'registrations'
  return (
    <Screen title={t`Sales`} scroll={false} buttons={registers && <RegisterClientButton />}>
      <Tabs tabs={tabs} value={tab} onChange={(next) => navigation.setParams({ tab: next })} />
      {tab === 'sales' && (
        <SalesList
          header={(scope) => (
            <>
              <DiscountRequests />
              <ToDo {...scope} />
            </>
          )}
        />
      )}
      {tab === 'options' && <OptionList />}
      {tab === 'registrations' && <RegistrationList />}
    </Screen>
  )
}
