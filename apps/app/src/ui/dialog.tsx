import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, type ButtonProps, IconButton } from './button'
import { Row } from './layout'
import { Text } from './text'
import { makeStyles, radius, useTheme } from './theme'

export interface DialogProps {
  title: string
  onClose: () => void
  /** The buttons, the main one last. */
  footer?: ReactNode
  children: ReactNode
}

/** A sheet on phones and a modal at a desk. It is open for as long as it is rendered. */
export function Dialog({ title, onClose, footer, children }: DialogProps) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + 24 }]}>
        <Backdrop onPress={onClose} />
        <View style={[styles.dialog, { paddingBottom: bottom }]}>
          <Row spread style={styles.header}>
            <Text heading={2} size="large">
              {title}
            </Text>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && (
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

/** Takes the taps beside an overlay. The keyboard skips it, having Esc. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  )
}

interface ConfirmProps extends Pick<DialogProps, 'title' | 'onClose'> {
  text: string
  confirm: ButtonProps
  cancelLabel?: string
  children?: ReactNode
}

export function ConfirmDialog({ text, confirm, cancelLabel = t`Cancel`, children, ...dialog }: ConfirmProps) {
  const { wide } = useTheme()
  const footer = (
    <>
      <Button label={cancelLabel} onPress={dialog.onClose} />
      <Button kind="primary" grow={!wide} {...confirm} />
    </>
  )
  return (
    <Dialog {...dialog} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Dialog>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: wide ? 'flex-start' : 'flex-end',
  },
  dialog: {
    width: wide ? 520 : '100%',
    flexShrink: 1,
    marginTop: wide ? 48 : 0,
    marginBottom: wide ? 24 : 0,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderBottomLeftRadius: wide ? radius.card : 0,
    borderBottomRightRadius: wide ? radius.card : 0,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.2)',
  },
  header: { paddingLeft: wide ? 20 : 16, paddingRight: wide ? 12 : 6, paddingTop: 12, paddingBottom: 4 },
  body: { padding: wide ? 20 : 16, paddingTop: 4, gap: 16 },
  footer: {
    justifyContent: 'flex-end',
    paddingHorizontal: wide ? 20 : 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}))
