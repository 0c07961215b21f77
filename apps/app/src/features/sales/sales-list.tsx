import type { SortOrder } from '@crm/domain/route'
import { listSales, type SaleSort, type SaleSummary } from '@crm/domain/sales/contract'
import { type SaleStep, saleSteps } from '@crm/domain/sales/steps'
import { exportSales } from '@crm/domain/spreadsheets/export-contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import FilePen from 'lucide-react-native/icons/file-pen-line'
import { observer } from 'mobx-react-lite'
import type { ReactNode } from 'react'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useFilters } from '../../data/filters'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { ChoiceFilter, FilterBar } from '../../ui/filters'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { List } from '../../ui/list'
import { SearchBox } from '../../ui/search-box'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { OwnerToggle } from '../accounts/owner-toggle'
import { ExportButton } from '../exports/export-button'
import { lateness } from './due'
import { buyersLabel, stepLabel } from './labels'
import { StepChip } from './step-chip'

interface Filters {
  q: string
  step: SaleStep[]
  projectId: string | undefined
  owner: 'mine' | 'all'
  sort: SaleSort
  order: SortOrder
}

const NO_FILTERS = { q: '', step: [], projectId: undefined, owner: 'all' } satisfies Partial<Filters>

/** The sales of one project, or of all. */
export const SalesList = observer(function SalesList({
  projectId,
  header,
}: {
  projectId?: string
  /** It follows the owner and the project, and makes way for a search. */
  header?: (scope: Pick<Filters, 'owner' | 'projectId'>) => ReactNode
}) {
  const { wide } = useTheme()
  const [filters, change] = useFilters<Filters>({ ...NO_FILTERS, sort: 'createdAt', order: 'desc' })
  const query = { ...filters, projectId: projectId ?? filters.projectId }
  const list = useList(listSales, { query })
  const projects = useList(listProjects, {}, { whole: true, enabled: !projectId }).items ?? []
  const searching = filters.q !== '' || filters.step.length > 0
  const filtered = searching || filters.projectId !== undefined || filters.owner === 'mine'
  const search = (
    <SearchBox label={t`Buyer or lot`} width={220} value={filters.q} onChange={(q) => change({ q })} />
  )
  const filterBar = (
    <FilterBar>
      {wide && search}
      <ChoiceFilter
        label={t`Step`}
        choices={saleSteps.map((value) => ({ value, label: stepLabel(value) }))}
        values={filters.step}
        onChange={(step) => change({ step })}
      />
      {!projectId && (
        <ChoiceFilter
          single
          label={t`Project`}
          choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
          values={filters.projectId ? [filters.projectId] : []}
          onChange={([chosen]) => change({ projectId: chosen })}
        />
      )}
      <OwnerToggle value={filters.owner} onChange={(owner) => change({ owner })} />
    </FilterBar>
  )

  return (
    <>
      <Row>
        <Stack grow>{wide ? filterBar : search}</Stack>
        <ExportButton route={exportSales} query={query} />
      </Row>
      {!wide && filterBar}
      <List<SaleSummary, SaleSort>
        list={list}
        header={!searching && header?.({ owner: query.owner, projectId: query.projectId })}
        empty={{
          icon: FilePen,
          title: t`No sales yet`,
          text: t`A sale begins when you reserve a unit.`,
          action: !projectId && { label: t`See the stock`, href: paths.stock },
        }}
        onClearFilters={filtered && (() => change(NO_FILTERS))}
        href={({ id }) => paths.sale(id)}
        sorting={{ ...filters, onChange: (sort, order) => change({ sort, order }) }}
        row={(sale) => <SaleRow sale={sale} />}
        columns={[
          { title: t`Buyers`, flex: 4, strong: true, cell: buyersLabel },
          {
            title: t`Lot`,
            flex: projectId ? 1 : 3.6,
            cell: (sale) => (projectId ? sale.lot : `${sale.lot} · ${sale.projectName}`),
          },
          {
            title: t`Net price`,
            flex: 1.6,
            right: true,
            sort: 'netPrice',
            cell: (sale) => currentFormats().money(sale.netPrice),
          },
          { title: t`Step`, flex: 2, sort: 'step', cell: (sale) => <StepChip sale={sale} /> },
          { title: t`Next step due`, flex: 2.3, cell: (sale) => <Due sale={sale} /> },
          { title: t`Owner`, flex: 2.2, cell: (sale) => sale.userName },
          {
            title: t({ message: 'Submitted', context: 'column of dates' }),
            flex: 1.8,
            sort: 'createdAt',
            cell: (sale) => shortDay(dayOfMoment(sale.createdAt)),
          },
        ]}
      />
    </>
  )
})

export function SaleRow({ sale }: { sale: SaleSummary }) {
  const late = lateness(sale.stepDueOn)
  const trailing = (
    <Stack gap={2} style={{ alignItems: 'flex-end' }}>
      {late ? (
        <Text size="small" strong color="red">
          {late}
        </Text>
      ) : (
        <Text strong>{currentFormats().money(sale.netPrice)}</Text>
      )}
      <StepChip sale={sale} />
    </Stack>
  )
  return <Item title={buyersLabel(sale)} detail={`${sale.lot} · ${sale.projectName}`} trailing={trailing} />
}

function Due({ sale: { stepDueOn } }: { sale: SaleSummary }) {
  const late = lateness(stepDueOn)
  return (
    <Text color={late ? 'red' : 'text'} strong={late !== null} numberOfLines={1}>
      {late ?? (stepDueOn && shortDay(stepDueOn))}
    </Text>
  )
}
