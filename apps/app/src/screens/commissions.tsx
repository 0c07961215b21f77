import { type CommissionFilters, exportCommissions } from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { useFile } from '../data/actions'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { Statement } from '../features/commissions/statement'
import { currentLanguage } from '../platform/language'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'

export default function CommissionsScreen() {
  const [filters, setFilters] = useState<CommissionFilters>({})
  const { save, pending } = useFile(exportCommissions)
  const exportShown = () => save({ query: { ...filters, format: 'xlsx', language: currentLanguage() } })
  return (
    <Screen
      title={t`Commissions`}
      back={useBackToMore()}
      scroll={false}
      actions={<Button icon={Download} label={t`Export`} pending={pending} onPress={exportShown} />}
    >
      <Statement filters={filters} onChange={setFilters} />
    </Screen>
  )
}
