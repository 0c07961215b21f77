import { getSalesReport } from '@crm/domain/reports/contract'
import { t } from '@lingui/core/macro'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Landmark from 'lucide-react-native/icons/landmark'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { useRead } from '../../data/queries'
import { Card } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Columns, Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import type { Behind } from './figures'
import { Headlines, PricesAndStock } from './headlines'
import { MonthlyChart } from './monthly-chart'
import type { Span } from './periods'
import { Rankings } from './rankings'
import type { ReportView } from './report-filters'
import { SalesBehind } from './sales-behind'
import { CancellationReasons, Conversion } from './shares'

export function Report({ span, projectId, channel, measure }: ReportView & { span: Span }) {
  const query = { ...span, projectId, channel }
  const { data: report, outdated, failure, retry } = useRead(getSalesReport, { query }, { keepsLast: true })
  const [behind, setBehind] = useState<Behind>()
  if (!report) return <Pending failure={failure} retry={retry} />
  const section = { report, measure, onOpen: setBehind }
  return (
    <Stack gap={12} aria-busy={outdated} style={outdated && { opacity: 0.5 }}>
      <Headlines {...section} />
      <MonthlyChart {...section} span={span} />
      <PricesAndStock {...section} projectId={projectId} />
      {projectId !== undefined && (
        <Card style={{ paddingVertical: 4 }}>
          <Item
            title={t`The bank’s view`}
            detail={t`This project’s pre-sales against its lender’s threshold`}
            leading={<Icon glyph={Landmark} />}
            mark={<Icon glyph={ChevronRight} color="muted" />}
            href={paths.project(projectId, 'sales')}
          />
        </Card>
      )}
      <Columns>
        <Conversion {...section} />
        <CancellationReasons {...section} />
      </Columns>
      <Rankings {...section} />
      {behind && (
        <SalesBehind
          {...behind}
          filters={{ ...query, ...behind.filters }}
          onClose={() => setBehind(undefined)}
        />
      )}
    </Stack>
  )
}
