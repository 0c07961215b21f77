import { type ComponentRef, type ReactNode, useRef, useState } from 'react'
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native'
import { Backdrop, Dialog } from './dialog'
import { makeStyles, radius, useTheme } from './theme'

interface PopoverProps {
  title: string
  trigger: (open: () => void, isOpen: boolean) => ReactNode
  /** The sheet's buttons, on phones. */
  footer?: (close: () => void) => ReactNode
  children: (close: () => void) => ReactNode
}

interface Frame {
  x: number
  y: number
  width: number
  height: number
}

const MIN_WIDTH = 260
const MAX_HEIGHT = 380
const MARGIN = 8

/** Opens next to its trigger at a desk, and as a sheet on phones. */
export function Popover({ title, trigger, footer, children }: PopoverProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const screen = useWindowDimensions()
  const anchor = useRef<ComponentRef<typeof View>>(null)
  const [frame, setFrame] = useState<Frame | null>(null)
  const open = () =>
    anchor.current?.measureInWindow((x, y, width, height) => setFrame({ x, y, width, height }))
  const close = () => setFrame(null)

  return (
    <View ref={anchor} collapsable={false}>
      {trigger(open, frame !== null)}
      {frame && !wide && (
        <Dialog title={title} onClose={close} footer={footer?.(close)}>
          <View>{children(close)}</View>
        </Dialog>
      )}
      {frame && wide && (
        <Modal transparent aria-label={title} onRequestClose={close}>
          <Backdrop onPress={close} />
          <ScrollView
            style={[styles.popover, placeBeside(frame, screen)]}
            keyboardShouldPersistTaps="handled"
          >
            {children(close)}
          </ScrollView>
        </Modal>
      )}
    </View>
  )
}

function placeBeside(anchor: Frame, screen: { width: number; height: number }) {
  const width = Math.max(anchor.width, MIN_WIDTH)
  const left = anchor.x + width + MARGIN > screen.width ? anchor.x + anchor.width - width : anchor.x
  const below = screen.height - anchor.y - anchor.height
  return below >= Math.min(MAX_HEIGHT, anchor.y)
    ? { width, left, top: anchor.y + anchor.height + 4, maxHeight: Math.min(MAX_HEIGHT, below - MARGIN) }
    : {
        width,
        left,
        bottom: screen.height - anchor.y + 4,
        maxHeight: Math.min(MAX_HEIGHT, anchor.y - MARGIN),
      }
}

const useStyles = makeStyles(({ colors }) => ({
  popover: {
    position: 'absolute',
    padding: 4,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.14)',
  },
}))
