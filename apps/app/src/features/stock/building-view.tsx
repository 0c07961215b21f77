import { arrangeUnits, type UnitGroup } from '@crm/domain/stock/arrange-units'
import { listUnits, type UnitSummary } from '@crm/domain/stock/unit-contract'
import { LegendList } from '@legendapp/list/react-native'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useList } from '../../data/queries'
import { Card } from '../../ui/card'
import { Grid } from '../../ui/grid'
import { Stack } from '../../ui/layout'
import { ListState } from '../../ui/list-state'
import { useEdgeToEdge } from '../../ui/scroll'
import { Text } from '../../ui/text'
import { makeStyles, useTheme } from '../../ui/theme'
import { buildingLabel, floorLabel } from './labels'
import type { UnitListProps } from './unit-list'
import type { UnitSelection } from './unit-selection'
import { UnitTile } from './unit-tile'

/** A project's units as they stand: each building floor by floor, then houses and annexes. */
export const BuildingView = observer(function BuildingView({
  search,
  projectId,
  empty,
  ...selection
}: UnitListProps & { projectId: string }) {
  const list = useList(listUnits, { query: { ...search.query, projectId } }, { whole: true })
  const groups = useMemo(() => arrangeUnits(list.items ?? []), [list.items])
  const edges = useEdgeToEdge()
  if (groups.length === 0)
    return <ListState list={list} empty={empty} onClearFilters={search.filtered && search.clear} />
  return (
    <LegendList
      {...edges}
      data={groups}
      extraData={selection}
      keyExtractor={({ kind, building }) => `${kind} ${building}`}
      renderItem={({ item }) => <Group group={item} {...selection} />}
      recycleItems={false}
      estimatedItemSize={600}
    />
  )
})

function Group({ group, selectedId, onSelect }: UnitSelection & { group: UnitGroup<UnitSummary> }) {
  const { wide } = useTheme()
  const styles = useStyles()
  // Every floor takes the columns of the longest, so that tiles line up from one to the next.
  const longest = Math.max(...group.levels.map(({ units }) => units.length))
  return (
    <Card title={groupTitle(group)} style={styles.group}>
      {group.levels.map(({ floor, units }) => (
        <View key={floor} style={styles.level}>
          {floor !== null && (
            <Text size="small" color="muted" style={styles.floor}>
              {floor === 0 ? t`Ground` : floorLabel(floor)}
            </Text>
          )}
          <Stack grow={wide}>
            <Grid gap={8} minWidth={128} maxWidth={220} maxColumns={Math.max(longest, 2)}>
              {units.map((unit) => (
                <UnitTile key={unit.id} unit={unit} selected={unit.id === selectedId} onSelect={onSelect} />
              ))}
            </Grid>
          </Stack>
        </View>
      ))}
    </Card>
  )
}

function groupTitle({ kind, building }: UnitGroup<UnitSummary>): string {
  if (kind === 'houses') return t`Houses`
  if (kind === 'annexes') return t`Parkings and cellars`
  return building === null ? t`Apartments` : buildingLabel(building)
}

const useStyles = makeStyles(({ wide }) => ({
  group: { marginBottom: 12 },
  level: { flexDirection: wide ? 'row' : 'column', gap: 4 },
  floor: wide ? { width: 56, paddingTop: 25 } : {},
}))
