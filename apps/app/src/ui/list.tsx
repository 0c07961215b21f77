import { LegendList } from '@legendapp/list/react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Stack } from './layout'
import { ListState, type ListStateProps } from './list-state'
import { useEdgeToEdge } from './scroll'
import { type Column, type Sorting, TableCells, TableHead } from './table'
import { makeStyles, radius, useTheme } from './theme'
import { Touchable } from './touchable'

interface ListProps<Item, Sort> extends ListStateProps {
  list: ListStateProps['list'] & { items?: readonly Item[]; loadMore: () => void }
  /** The row on a phone, and at a desk too when there are no `columns`. */
  row: (item: Item) => ReactNode
  columns?: (Column<Item, Sort> | false)[]
  sorting?: Sorting<Sort>
  href?: (item: Item) => string
  /** Takes a plain tap instead of `href`, to open a panel or a dialog. */
  onSelect?: (item: Item) => void
  selectedId?: string
  /** Scrolls away with the rows. */
  header?: ReactNode
}

/** The one list: a sortable table at a desk, two-line rows on a phone, and every state without rows. */
export function List<Item extends { id: string }, Sort>(props: ListProps<Item, Sort>) {
  const { list, row, sorting, href, onSelect, selectedId, header } = props
  const { wide } = useTheme()
  const styles = useStyles()
  const edges = useEdgeToEdge()
  const items = list.items ?? []
  const columns = wide ? props.columns?.filter((column) => column !== false) : undefined

  function renderItem({ item, index }: { item: Item; index: number }) {
    const selected = item.id === selectedId
    const first = index === 0 && !columns
    return (
      <Touchable
        href={href?.(item)}
        onPress={onSelect && (() => onSelect(item))}
        feedback={selected ? 'fade' : 'fill'}
        style={[
          styles.row,
          first && styles.first,
          index === items.length - 1 && styles.last,
          selected && styles.selected,
        ]}
      >
        <View style={!first && styles.divided}>
          {columns ? <TableCells columns={columns} item={item} /> : row(item)}
        </View>
      </Touchable>
    )
  }

  return (
    <LegendList
      data={items}
      extraData={props}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      recycleItems={false}
      estimatedItemSize={columns ? 43 : 62}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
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
            <View style={[styles.row, styles.first]}>
              <TableHead columns={columns} sorting={sorting} />
            </View>
          )}
        </>
      }
    />
  )
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingBottom: 12 },
  row: {
    paddingHorizontal: 16,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.tint },
}))
