import { LegendList, type LegendListRef } from '@legendapp/list/react-native'
import { memo, type ReactNode, useEffect, useMemo, useRef } from 'react'
import { View } from 'react-native'
import { useCardSlices } from './card-slice'
import { Row, Stack } from './layout'
import { ListState, type ListStateProps } from './list-state'
import { useEdgeToEdge } from './scroll'
import { type Column, type Sorting, TableCells, TableHead } from './table'
import { makeStyles, useTheme } from './theme'
import { asCheckbox, TickMark, tickOf, type Ticks, type TickState } from './ticks'
import { Touchable } from './touchable'

interface Rows<Item> {
  /** Changes with the filters. */
  name: string
  items?: readonly Item[]
  hasMore: boolean
  hasEarlier: boolean
  loadMore: () => void
  loadEarlier: () => void
  /** Rows leave at one end as others come at the other. */
  sliding: boolean
}

interface ListProps<Item, Sort> extends ListStateProps {
  list: ListStateProps['list'] & Rows<Item>
  /** The row on a phone, and at a desk too when there are no `columns`. */
  row: (item: Item) => ReactNode
  columns?: (Column<Item, Sort> | false)[]
  sorting?: Sorting<Sort>
  href?: (item: Item) => string
  /** Takes a plain tap instead of `href`, to open a panel or a dialog. */
  onSelect?: (item: Item) => void
  /** A finger or a button has come down on the row. */
  onTouch?: (item: Item) => void
  selectedId?: string
  ticks?: Ticks<Item>
  /** Scrolls away with the rows. */
  header?: ReactNode
  /** For rows that keep no state: one that leaves the view is used again for another record. */
  recycled?: boolean
}

/**
 * The one list: a sortable table at a desk, two-line rows on a phone, and every state without rows. Rows are
 * drawn again when `row`, `columns`, `href` or `onSelect` change, so a long list keeps those steady.
 */
export function List<Item extends { id: string }, Sort>(props: ListProps<Item, Sort>) {
  const { list, row, sorting, href, onSelect, onTouch, selectedId, ticks, header, recycled = false } = props
  const { wide } = useTheme()
  const styles = useStyles()
  const slices = useCardSlices()
  const edges = useEdgeToEdge()
  const items: readonly Item[] = list.items ?? []
  const columns = useMemo(
    () => (wide ? props.columns?.filter((column) => column !== false) : undefined),
    [wide, props.columns],
  )
  // The card's rounded ends. They stay the same as pages come, which would otherwise draw every row again.
  const firstId = columns || list.hasEarlier ? undefined : items[0]?.id
  const lastId = list.hasMore ? undefined : items.at(-1)?.id
  const drawnWith = useMemo(
    () => [row, columns, href, onSelect, onTouch, selectedId, ticks, firstId, lastId, styles],
    [row, columns, href, onSelect, onTouch, selectedId, ticks, firstId, lastId, styles],
  )
  const head = useMemo(() => columns && <TableHead columns={columns} sorting={sorting} />, [columns, sorting])
  const view = useStartAgain(list.name)

  function renderItem({ item }: { item: Item }) {
    const tick = ticks && tickOf(ticks, item)
    const selected = item.id === selectedId || tick === 'on'
    const first = item.id === firstId
    const pressing = tick
      ? asCheckbox(tick, () => ticks.onToggle(item))
      : {
          href: href?.(item),
          onPress: onSelect && (() => onSelect(item)),
          onPointerDown: onTouch && (() => onTouch(item)),
        }
    return (
      <Touchable
        {...pressing}
        feedback={selected ? 'fade' : 'fill'}
        style={[
          slices.any,
          first && slices.first,
          item.id === lastId && slices.last,
          selected && styles.selected,
        ]}
      >
        <Content item={item} row={row} columns={columns} first={first} tick={tick} />
      </Touchable>
    )
  }

  return (
    <LegendList
      ref={view}
      data={items}
      extraData={drawnWith}
      keyExtractor={idOf}
      renderItem={renderItem}
      recycleItems={recycled}
      drawDistance={150}
      estimatedItemSize={columns ? 43 : 62}
      maintainVisibleContentPosition={list.sliding || undefined}
      onStartReached={list.loadEarlier}
      onStartReachedThreshold={2}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      {...edges}
      ListHeaderComponent={
        <>
          {header && (
            <Stack gap={12} style={styles.header}>
              {header}
            </Stack>
          )}
          {items.length === 0 && <ListState {...props} />}
          {items.length > 0 && columns && (
            <View style={[slices.any, slices.first]}>
              <View style={ticks && styles.pastTicks}>{head}</View>
            </View>
          )}
        </>
      }
    />
  )
}

/** Gives the ref of a list that goes back to its top when `filters` change. */
export function useStartAgain(filters: unknown) {
  const view = useRef<LegendListRef>(null)
  useEffect(() => {
    void view.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filters])
  return view
}

const idOf = ({ id }: { id: string }) => id

interface ContentProps<Item, Sort> extends Pick<ListProps<Item, Sort>, 'row'> {
  item: Item
  columns?: Column<Item, Sort>[]
  first: boolean
  tick?: TickState
}

function RowContent<Item, Sort>({ item, row, columns, first, tick }: ContentProps<Item, Sort>) {
  const styles = useStyles()
  const content = columns ? <TableCells columns={columns} item={item} /> : row(item)
  return (
    <View style={!first && styles.divided}>
      {tick ? (
        <Row gap={12}>
          <TickMark tick={tick} />
          <Stack grow>{content}</Stack>
        </Row>
      ) : (
        content
      )}
    </View>
  )
}

const Content = memo(RowContent) as typeof RowContent

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingBottom: 12 },
  pastTicks: { paddingLeft: 30 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.tint },
}))
