import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { currentFormats } from '../platform/language'
import { Button } from './button'
import { Row } from './layout'

const STEP = 100

interface FirstFewProps<Item> {
  items: Item[]
  count: number
  children: (shown: Item[]) => ReactNode
}

/** The start of a list that may have thousands of items, and more when they are asked for. */
export function FirstFew<Item>({ items, count, children }: FirstFewProps<Item>) {
  const [asked, setAsked] = useState(count)
  // The button would take as much room as one more item.
  const whole = items.length - asked <= 1
  const left = currentFormats().number(items.length - asked)
  return (
    <>
      {children(whole ? items : items.slice(0, asked))}
      {!whole && (
        <Row style={{ marginLeft: -8 }}>
          <Button kind="quiet" label={t`Show more (${left})`} onPress={() => setAsked(asked + STEP)} />
        </Row>
      )}
    </>
  )
}
