import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { currentFormats } from '../platform/language'
import { Button } from './button'
import { Divided } from './card'

const STEP = 100

interface FirstFewProps<Item> {
  items: Item[]
  count: number
  children: (item: Item) => ReactNode
}

/** Rows in a dialog, where there may be thousands: the first ones, and more when they are asked for. */
export function FirstFew<Item>({ items, count, children }: FirstFewProps<Item>) {
  const [shown, setShown] = useState(count)
  const left = currentFormats().number(items.length - shown)
  return (
    <Divided>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button kind="quiet" label={t`Show more (${left})`} onPress={() => setShown(shown + STEP)} />
      )}
    </Divided>
  )
}
