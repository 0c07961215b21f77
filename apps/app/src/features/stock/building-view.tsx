import { getProjectSnapshot, SNAPSHOT_LIMITS } from '@crm/domain/offline/contract'
import { filterUnits } from '@crm/domain/offline/find'
import { arrangeUnits, type UnitGroup } from '@crm/domain/stock/arrange-units'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { LegendList } from '@legendapp/list/react-native'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { SLICE_SIDES, useCardSlices } from '../../ui/card-slice'
import { useRoom } from '../../ui/grid'
import { Row, Stack } from '../../ui/layout'
import { useStartAgain } from '../../ui/list'
import { ListState } from '../../ui/list-state'
import { Notice } from '../../ui/notice'
import { useEdgeToEdge } from '../../ui/scroll'
import { Text } from '../../ui/text'
import { makeStyles, useTheme } from '../../ui/theme'
import { tickOf } from '../../ui/ticks'
import { type BuildingRow, buildingRows, TILE_GAP } from './building-rows'
import { buildingLabel, floorLabel } from './labels'
import type { UnitListProps } from './unit-list'
import type { UnitSelection } from './unit-selection'
import { UnitTile } from './unit-tile'

const FLOOR_WIDTH = 60

/** A project's units as they stand: each building floor by floor, then houses and annexes. One read has them all. */
export const BuildingView = observer(function BuildingView({
  search,
  projectId,
  empty,
  selectedId,
  onSelect,
  ticks,
}: UnitListProps & { projectId: string }) {
  const { wide } = useTheme()
  const { data: snapshot, ...read } = useRead(getProjectSnapshot, { params: { id: projectId } })
  const { units, truncated } = snapshot?.data ?? {}
  const { query } = search
  const { room, onLayout } = useRoom()
  const groups = useMemo(() => arrangeUnits(filterUnits(units ?? [], query)), [units, query])
  const rows = useMemo(
    () => (room > 0 ? buildingRows(groups, room - SLICE_SIDES, wide ? FLOOR_WIDTH : 0) : []),
    [groups, room, wide],
  )
  const selection = useMemo(() => ({ selectedId, onSelect, ticks }), [selectedId, onSelect, ticks])
  const view = useStartAgain(query)
  const edges = useEdgeToEdge()
  const limit = currentFormats().number(SNAPSHOT_LIMITS.units)
  return (
    <Stack grow gap={12} onLayout={onLayout}>
      {truncated && (
        <Notice tone="grey" text={t`This view stops at ${limit} units. The list has them all.`} />
      )}
      {groups.length === 0 ? (
        <ListState
          list={{ ...read, items: units }}
          empty={empty}
          onClearFilters={search.filtered && search.clear}
        />
      ) : (
        <LegendList
          {...edges}
          ref={view}
          data={rows}
          extraData={selection}
          keyExtractor={placeOf}
          renderItem={({ item }) => <Line row={item} {...selection} />}
          recycleItems
          drawDistance={100}
          estimatedItemSize={90}
        />
      )}
    </Stack>
  )
})

// Lines and tiles are known by their place, so that a new filter fills them again instead of making others.
const placeOf = (_: unknown, index: number) => String(index)

function Line({
  row,
  selectedId,
  onSelect,
  ticks,
}: UnitSelection & Pick<UnitListProps, 'ticks'> & { row: BuildingRow }) {
  const styles = useStyles()
  const slices = useCardSlices()
  const { group, floor, units, tileWidth, first, last } = row
  return (
    <View style={[slices.any, first && slices.first, last && [slices.last, styles.last]]}>
      {first && (
        <Text heading={2} style={styles.title}>
          {groupTitle(group)}
        </Text>
      )}
      <View style={[styles.line, group.kind === 'building' && styles.besideFloor]}>
        {floor !== null && (
          <Text size="small" color="muted" style={styles.floor}>
            {floor === 0 ? t`Ground` : floorLabel(floor)}
          </Text>
        )}
        <Row gap={TILE_GAP} align="stretch">
          {units.map((unit, index) => (
            <UnitTile
              key={placeOf(unit, index)}
              unit={unit}
              width={tileWidth}
              selected={unit.id === selectedId}
              onSelect={onSelect}
              tick={ticks && tickOf(ticks, unit)}
              onToggle={ticks?.onToggle}
            />
          ))}
        </Row>
      </View>
    </View>
  )
}

function groupTitle({ kind, building }: UnitGroup<UnitSummary>): string {
  if (kind === 'houses') return t`Houses`
  if (kind === 'annexes') return t`Parkings and cellars`
  return building === null ? t`Apartments` : buildingLabel(building)
}

const useStyles = makeStyles(({ wide }) => ({
  title: { marginTop: 16, marginBottom: 4 },
  line: { paddingVertical: TILE_GAP / 2, gap: 4 },
  last: { paddingBottom: 12, marginBottom: 12 },
  besideFloor: { paddingLeft: wide ? FLOOR_WIDTH : 0 },
  floor: wide ? { position: 'absolute', top: 29, left: 0, width: FLOOR_WIDTH - 4 } : {},
}))
