import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'

interface ShortenedProps<Item> {
  items: Item[]
  count: number
  children: (shown: Item[]) => ReactNode
}

/** The start of a list, given whole so that it can be drawn as a table, with a button for the rest. */
export function Shortened<Item>({ items, count, children }: ShortenedProps<Item>) {
  const [whole, setWhole] = useState(false)
  const more = items.length - count
  // The button would take as much room as one more item.
  if (whole || more <= 1) return children(items)
  return (
    <>
      {children(items.slice(0, count))}
      <Row style={{ marginLeft: -8 }}>
        <Button kind="quiet" label={t`Show ${more} more`} onPress={() => setWhole(true)} />
      </Row>
    </>
  )
}
