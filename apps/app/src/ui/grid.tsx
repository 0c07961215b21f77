import { Children, type ReactNode, startTransition, useDeferredValue, useState } from 'react'
import { type LayoutChangeEvent, View } from 'react-native'
import { Row } from './layout'

interface Cells {
  gap: number
  /** A cell's least width, which decides how many fit on a line. */
  minWidth: number
  maxWidth?: number
  maxColumns?: number
}

const FIRST_LINES = 4

/** Cells of one width that fill the line and wrap. The first lines are drawn without waiting for the others. */
export function Grid({ children, ...cells }: Cells & { children: ReactNode }) {
  const { room, onLayout } = useRoom()
  const { width, columns } = fitCells(room, cells)
  const drawn = useDeferredValue(room > 0 && Children.count(children) > 0) ? Infinity : columns * FIRST_LINES
  return (
    <Row wrap gap={cells.gap} align="stretch" onLayout={onLayout}>
      {room > 0 &&
        Children.map(children, (child, index) => index < drawn && <View style={{ width }}>{child}</View>)}
    </Row>
  )
}

export function fitCells(room: number, { gap, minWidth, maxWidth = Infinity, maxColumns = Infinity }: Cells) {
  const columns = Math.max(1, Math.min(maxColumns, Math.floor((room + gap) / (minWidth + gap))))
  // The measure may have been rounded up, by half a point at most.
  return { columns, width: Math.min(maxWidth, (room - 0.5 + gap) / columns - gap) }
}

/** The width of the view that is given `onLayout`, or 0 until it is known. */
export function useRoom() {
  const [room, setRoom] = useState(0)
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (room === 0) setRoom(layout.width)
    // A screen that is covered measures 0, and must keep its cells to keep its scroll position.
    else if (layout.width > 0) startTransition(() => setRoom(layout.width))
  }
  return { room, onLayout }
}
