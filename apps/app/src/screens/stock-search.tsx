import { exportUnits } from '@crm/domain/spreadsheets/export-contract'
import { t } from '@lingui/core/macro'
import House from 'lucide-react-native/icons/house'
import { paths } from '../data/paths'
import { ExportButton } from '../features/exports/export-button'
import { StockFilters } from '../features/stock/stock-filters'
import { UnitList } from '../features/stock/unit-list'
import { UnitPanel } from '../features/stock/unit-panel'
import { unitSearchOf } from '../features/stock/unit-search'
import { useUnitSelection } from '../features/stock/unit-selection'
import { Screen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function StockSearchScreen({ route, navigation }: ScreenProps<'StockSearch'>) {
  const search = unitSearchOf()
  const closePanel = () => navigation.setParams({ selected: undefined })
  const selection = useUnitSelection(route.params?.selected)
  const empty = {
    icon: House,
    title: t`No units yet`,
    action: { label: t`See the projects`, href: paths.stock },
  }
  return (
    <Screen
      title={t`Search the stock`}
      back={{ label: t`Stock`, href: paths.stock }}
      scroll={false}
      actions={<ExportButton route={exportUnits} query={() => search.sortedQuery} />}
      aside={selection.selectedId && <UnitPanel unitId={selection.selectedId} onClose={closePanel} />}
    >
      <StockFilters search={search} />
      <UnitList search={search} empty={empty} {...selection} />
    </Screen>
  )
}
