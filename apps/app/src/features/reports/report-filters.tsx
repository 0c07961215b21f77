import type { channels } from '@crm/domain/reports/filters'
import { t } from '@lingui/core/macro'
import { ChoiceFilter, FilterBar, Toggle } from '../../ui/filters'
import { Row, Stack } from '../../ui/layout'
import { useTheme } from '../../ui/theme'
import type { Measure } from './figures'
import { ProjectFilter } from './project-filter'

type Channel = (typeof channels)[number]

export interface ReportView {
  projectId?: string
  channel?: Channel
  measure: Measure
}

export function ReportFilters({
  view,
  onChange,
}: {
  view: ReportView
  onChange: (view: ReportView) => void
}) {
  const scope = (
    <FilterBar>
      <ProjectFilter value={view.projectId} onChange={(projectId) => onChange({ ...view, projectId })} />
      <ChoiceFilter<Channel>
        single
        label={t`Channel`}
        choices={[
          { value: 'direct', label: t`Direct sales` },
          { value: 'partner', label: t`Partners` },
        ]}
        values={view.channel ? [view.channel] : []}
        onChange={([channel]) => onChange({ ...view, channel })}
      />
    </FilterBar>
  )
  const measures = (
    <Toggle<Measure>
      label={t`Figures in`}
      choices={[
        { value: 'count', label: t`Units` },
        { value: 'beforeVat', label: t`€ before VAT` },
        { value: 'amount', label: t`€ with VAT` },
      ]}
      value={view.measure}
      onChange={(measure) => onChange({ ...view, measure })}
    />
  )
  return useTheme().wide ? (
    <Row spread wrap>
      {scope}
      {measures}
    </Row>
  ) : (
    <Stack gap={8}>
      {scope}
      {measures}
    </Stack>
  )
}
