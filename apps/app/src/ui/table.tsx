import type { SortOrder } from '@crm/domain/route'
import { t } from '@lingui/core/macro'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { keptStyle } from './kept-style'
import { Row } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

export interface Column<Item, Sort> {
  title: string
  /** Its share of the width. */
  flex: number
  /** A string is drawn as one line of text. */
  cell: (item: Item) => ReactNode
  sort?: Sort
  strong?: boolean
  right?: boolean
}

export interface Sorting<Sort> {
  sort: Sort
  order: SortOrder
  onChange: (sort: Sort, order: SortOrder) => void
}

const cellStyle = keptStyle((flex: number, right?: boolean) => ({
  flex,
  minWidth: 0,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 4,
  justifyContent: right ? 'flex-end' : 'flex-start',
}))
const textCellStyle = keptStyle((flex: number) => ({ flex, minWidth: 0 }))
const styles = StyleSheet.create({ head: { minHeight: 36 }, cells: { minHeight: 42 } })

export function TableHead<Item, Sort>({
  columns,
  sorting,
}: {
  columns: Column<Item, Sort>[]
  sorting?: Sorting<Sort>
}) {
  return (
    <Row gap={16}>
      {columns.map((column) => {
        const { title, sort } = column
        const order = sorting && sorting.sort === sort ? sorting.order : undefined
        const style = [cellStyle(column.flex, column.right), styles.head]
        const label = (
          <Text size="small" strong color={order ? 'text' : 'muted'} numberOfLines={1}>
            {title}
          </Text>
        )
        if (!sorting || sort === undefined)
          return (
            <Row key={title} style={style}>
              {label}
            </Row>
          )
        return (
          <Touchable
            key={title}
            aria-label={t`Sort by ${title}`}
            feedback="fade"
            style={style}
            onPress={() => sorting.onChange(sort, order === 'asc' ? 'desc' : 'asc')}
          >
            {label}
            {order && <Icon glyph={order === 'asc' ? ArrowUp : ArrowDown} size={14} />}
          </Touchable>
        )
      })}
    </Row>
  )
}

export function TableCells<Item, Sort>({ columns, item }: { columns: Column<Item, Sort>[]; item: Item }) {
  return (
    <Row gap={16} style={styles.cells}>
      {columns.map(({ title, cell, flex, strong, right }) => {
        const content = cell(item)
        return typeof content === 'string' ? (
          <Text
            key={title}
            strong={strong}
            align={right ? 'right' : undefined}
            numberOfLines={1}
            style={textCellStyle(flex)}
          >
            {content}
          </Text>
        ) : (
          <View key={title} style={cellStyle(flex, right)}>
            {content}
          </View>
        )
      })}
    </Row>
  )
}
