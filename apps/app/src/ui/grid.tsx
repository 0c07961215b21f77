import { Children, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Row } from './layout'

interface GridProps {
  gap: number
  /** A cell's least width, which decides how many fit on a line. */
  minWidth: number
  maxWidth?: number
  maxColumns?: number
  children: ReactNode
}

/** Cells of one width that fill the line and wrap. */
export function Grid({ gap, minWidth, maxWidth = Infinity, maxColumns = Infinity, children }: GridProps) {
  const [room, setRoom] = useState(0)
  const columns = Math.max(1, Math.min(maxColumns, Math.floor((room + gap) / (minWidth + gap))))
  // The measure may have been rounded up, by half a point at most.
  const width = Math.min(maxWidth, (room - 0.5 + gap) / columns - gap)
  return (
    <Row
      wrap
      gap={gap}
      style={{ alignItems: 'stretch' }}
      // A screen that is covered measures 0, and must keep its cells to keep its scroll position.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      {room > 0 && Children.map(children, (child) => <View style={{ width }}>{child}</View>)}
    </Row>
  )
}
