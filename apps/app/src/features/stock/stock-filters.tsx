import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { type ComponentRef, useCallback, useRef } from 'react'
import type { TextInput } from 'react-native'
import { useList } from '../../data/queries'
import { ChoiceFilter, FilterBar } from '../../ui/filters'
import { SearchBox } from '../../ui/search-box'
import { useTheme } from '../../ui/theme'
import { UnitFilters } from './unit-filters'
import type { UnitSearch } from './unit-search'
import { useFloors } from './use-floors'

/** The search box and the filters over the stock of every project. */
export const StockFilters = observer(function StockFilters({ search }: { search: UnitSearch }) {
  const { wide } = useTheme()
  const { q, projectId } = search.filters
  const projects = useList(listProjects, {}, { whole: true }).items ?? []
  const floors = useFloors(projectId)

  const box = useRef<ComponentRef<typeof TextInput>>(null)

  // On a phone, coming back from a unit must not raise the keyboard over the results.
  useFocusEffect(
    useCallback(() => {
      if (wide) box.current?.focus()
    }, [wide]),
  )

  const searchBox = (
    <SearchBox
      ref={box}
      autoFocus
      width={200}
      label={t`Lot number`}
      value={q}
      onChange={(typed) => search.filter({ q: typed })}
    />
  )
  return (
    <>
      {!wide && searchBox}
      <FilterBar>
        {wide && searchBox}
        <ChoiceFilter
          single
          label={t`Project`}
          choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
          values={projectId ? [projectId] : []}
          onChange={([chosen]) => search.filter({ projectId: chosen })}
        />
        <UnitFilters search={search} floors={floors} />
      </FilterBar>
    </>
  )
})
