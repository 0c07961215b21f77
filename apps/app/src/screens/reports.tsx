import { listSales } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import { useState } from 'react'
import { shortDay, today } from '../data/dates'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { PeriodPicker } from '../features/reports/period-picker'
import { type Period, spanOf } from '../features/reports/periods'
import { Report } from '../features/reports/report'
import { ReportFilters, type ReportView } from '../features/reports/report-filters'
import { currentFormats } from '../platform/language'
import { Card } from '../ui/card'
import { Screen } from '../ui/screen'
import { EmptyState } from '../ui/states'
import { useTheme } from '../ui/theme'

export default function ReportsScreen() {
  const back = useBackToMore()
  const writeDay = useTheme().wide ? currentFormats().longDay : shortDay
  const [period, setPeriod] = useState<Period>('twelveMonths')
  const [view, setView] = useState<ReportView>({ measure: 'count' })
  const noSales = useRead(listSales, { query: { limit: 1 } }).data?.items.length === 0
  const span = spanOf(period, today())

  if (noSales)
    return (
      <Screen title={t`Reports`} back={back}>
        <Card>
          <EmptyState
            icon={ChartColumn}
            title={t`No sales yet`}
            text={t`Reports begin with the first approved reservation.`}
            action={{ label: t`See the stock`, href: paths.stock }}
          />
        </Card>
      </Screen>
    )
  return (
    <Screen
      title={t`Reports`}
      subtitle={`${writeDay(span.from)} – ${writeDay(span.to)}`}
      back={back}
      actions={<PeriodPicker period={period} onChange={setPeriod} />}
    >
      <ReportFilters view={view} onChange={setView} />
      <Report span={span} {...view} />
    </Screen>
  )
}
