import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import House from 'lucide-react-native/icons/house'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ListIcon from 'lucide-react-native/icons/list'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { observer } from 'mobx-react-lite'
import { paths } from '../../data/paths'
import { IconButton } from '../../ui/button'
import { FilterBar, Toggle } from '../../ui/filters'
import { Row, Stack } from '../../ui/layout'
import { SearchBox } from '../../ui/search-box'
import type { EmptyStateProps } from '../../ui/states'
import { useTheme } from '../../ui/theme'
import { BatchBar } from '../prices/batch-bar'
import type { UnitBatch } from '../prices/unit-batch'
import { BuildingView } from './building-view'
import { UnitFilters } from './unit-filters'
import { UnitList } from './unit-list'
import { unitSearchOf } from './unit-search'
import type { UnitSelection } from './unit-selection'

/** The Units tab. It fills its parent. */
export const ProjectUnits = observer(function ProjectUnits({
  project,
  batch,
  ...selection
}: UnitSelection & { project: Project; batch: UnitBatch }) {
  const { wide } = useTheme()
  const search = unitSearchOf(project.id)
  const view = search.viewAt(wide)
  const Units = view === 'list' ? UnitList : BuildingView
  const lotSearch = {
    label: t`Lot number`,
    value: search.filters.q,
    onChange: (q: string) => search.filter({ q }),
  }
  const filters = <UnitFilters search={search} floors={project.floors} />
  const views = [
    { value: 'list' as const, label: t`List`, icon: ListIcon },
    { value: 'building' as const, label: t`Building`, icon: LayoutGrid },
  ]
  return (
    <>
      {wide ? (
        <Row wrap align="flex-start">
          <Stack style={{ flexGrow: 1, flexBasis: 400, flexShrink: 1 }}>
            <FilterBar>
              <SearchBox {...lotSearch} width={160} />
              {filters}
            </FilterBar>
          </Stack>
          <Toggle label={t`View`} choices={views} value={view} onChange={search.show} />
        </Row>
      ) : (
        <>
          {search.lotBoxShown && <SearchBox {...lotSearch} autoFocus={lotSearch.value === ''} />}
          <FilterBar>{filters}</FilterBar>
        </>
      )}
      <Units
        search={search}
        projectId={project.id}
        empty={noUnits(project)}
        {...selection}
        ticks={batch.ticks}
      />
      {batch.ticks && <BatchBar projectId={project.id} search={search} batch={batch} />}
    </>
  )
})

/** On a phone the lot search and the view fold into two icons, which leaves the screen to the rows. */
export const UnitTools = observer(function UnitTools({ projectId }: { projectId: string }) {
  const search = unitSearchOf(projectId)
  return (
    <Row gap={0}>
      <IconButton
        label={search.lotBoxShown ? t`Close the search` : t`Find a lot`}
        icon={search.lotBoxShown ? X : Search}
        onPress={search.toggleLotBox}
      />
      {search.viewAt(false) === 'list' ? (
        <IconButton label={t`Show the building`} icon={LayoutGrid} onPress={() => search.show('building')} />
      ) : (
        <IconButton label={t`Show the list`} icon={ListIcon} onPress={() => search.show('list')} />
      )}
    </Row>
  )
})

function noUnits({ id, actions }: Project): EmptyStateProps {
  const canAdd = actions.includes('addUnit')
  return {
    icon: House,
    title: t`No units yet`,
    text: canAdd
      ? t`Bring in your spreadsheet as it is, or add the units one by one.`
      : t`They appear here once an admin puts them on sale.`,
    action: canAdd && { label: t`Import a price grid`, href: paths.importGrid(id) },
  }
}
