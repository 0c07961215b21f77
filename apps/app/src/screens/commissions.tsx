import { type CommissionFilters, exportCommissions } from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { Statement } from '../features/commissions/statement'
import { ExportButton } from '../features/exports/export-button'
import { Screen } from '../ui/screen'

export default function CommissionsScreen() {
  const [filters, setFilters] = useState<CommissionFilters>({})
  return (
    <Screen
      title={t`Commissions`}
      back={useBackToMore()}
      scroll={false}
      actions={<ExportButton route={exportCommissions} query={filters} />}
    >
      <Statement filters={filters} onChange={setFilters} />
    </Screen>
  )
}
