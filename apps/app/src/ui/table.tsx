import type { SortOrder } from '@crm/domain/route'
import { t } from '@lingui/core/macro'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { Icon } from './icon'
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

const cellStyle = ({ flex, right }: { flex: number; right?: boolean }) =>
  ({
    flex,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    justifyContent: right ? 'flex-end' : 'flex-start',
  }) as const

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
        const style = [cellStyle(column), { minHeight: 36 }]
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
    <Row gap={16} style={{ minHeight: 42 }}>
      {columns.map((column) => {
        const content = column.cell(item)
        return (
          <Row key={column.title} style={cellStyle(column)}>
            {typeof content === 'string' ? (
              <Text strong={column.strong} numberOfLines={1}>
                {content}
              </Text>
            ) : (
              content
            )}
          </Row>
        )
      })}
    </Row>
  )
}
