import { useIsFocused } from '@react-navigation/native'
import Upload from 'lucide-react-native/icons/upload'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFileDrop } from '../platform/file-drop'
import { type PickedFile, pickFiles } from '../platform/files'
import { Button } from './button'
import { type Glyph, Icon } from './icon'
import { Row, Stack } from './layout'
import { Text } from './text'
import { makeStyles, radius } from './theme'

interface DropTargetProps {
  /** `Drop the plans here`. It shows only where files can be dragged. */
  title: string
  hint: string
  /** The button that opens the picker. */
  label: string
  icon?: Glyph
  /** The content types that the picker offers. What is dropped is not filtered. */
  accepted: string[]
  multiple?: boolean
  /** Gets one file or more. */
  onFiles: (files: PickedFile[]) => void
  onFailure: (error: unknown) => void
  /** More buttons. */
  children?: ReactNode
}

/** Takes files from the picker, or dropped on the window while it shows. */
export function DropTarget({
  title,
  hint,
  label,
  icon = Upload,
  accepted,
  multiple = false,
  onFiles,
  onFailure,
  children,
}: DropTargetProps) {
  const styles = useStyles()
  const { possible, hovering } = useFileDrop(onFiles, useIsFocused())
  const pick = () =>
    void pickFiles(accepted, { multiple }).then((files) => files.length > 0 && onFiles(files), onFailure)
  return (
    <Stack gap={16} style={[styles.target, hovering && styles.hovering]}>
      <View style={styles.disc}>
        <Icon glyph={icon} color="accent" size={24} />
      </View>
      <Stack gap={2} style={styles.words}>
        {possible && (
          <Text strong align="center">
            {title}
          </Text>
        )}
        <Text color="muted" align="center">
          {hint}
        </Text>
      </Stack>
      <Row wrap style={styles.buttons}>
        <Button kind="primary" writes label={label} onPress={pick} />
        {children}
      </Row>
    </Stack>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  target: {
    alignItems: 'center',
    paddingVertical: wide ? 48 : 32,
    paddingHorizontal: 16,
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.control,
    borderRadius: radius.card,
  },
  hovering: { backgroundColor: colors.tint, borderColor: colors.accent },
  disc: { padding: 12, borderRadius: radius.pill, backgroundColor: colors.tint },
  words: { maxWidth: 420 },
  buttons: { justifyContent: 'center' },
}))
