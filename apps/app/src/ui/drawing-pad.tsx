import { useRef, useState } from 'react'
import { type GestureResponderEvent, Platform, View } from 'react-native'
import { Path, Svg } from '../platform/svg'
import { makeStyles, radius } from './theme'

type Point = [number, number]

const INK = '#1B2321'

interface DrawingProps {
  label: string
  /** The units of the points, whatever the size on screen. */
  box: { width: number; height: number }
  strokes: Point[][]
}

/** Dark ink on paper, in either theme. */
export function Drawing({ label, box: { width, height }, strokes }: DrawingProps) {
  const styles = useStyles()
  const path = strokes.map((points) => `M${points[0]?.join()}L${points.join(' ')}`).join('')
  return (
    <View role="img" aria-label={label} style={[styles.paper, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={INK}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

/** Takes a finger's or a mouse's strokes. Keep it out of a scroll view, which on iOS would take them first. */
export function DrawingPad({ onStroke, ...drawing }: DrawingProps & { onStroke: (points: Point[]) => void }) {
  const { box, strokes } = drawing
  const scale = useRef(1)
  // The finger may lift before its last move has been drawn.
  const points = useRef<Point[]>([])
  const [wet, setWet] = useState<Point[]>([])

  function trace({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const within = (at: number, max: number) => Math.max(0, Math.min(max, Math.round(at * scale.current)))
    points.current = [...points.current, [within(locationX, box.width), within(locationY, box.height)]]
    setWet(points.current)
  }

  function lift() {
    onStroke(points.current)
    setWet((points.current = []))
  }

  return (
    <View
      style={Platform.select<object>({
        web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
      })}
      onLayout={({ nativeEvent }) => (scale.current = box.width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={trace}
      onResponderMove={trace}
      onResponderRelease={lift}
      onResponderTerminate={lift}
    >
      <Drawing {...drawing} strokes={wet.length > 0 ? [...strokes, wet] : strokes} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control,
  },
}))
