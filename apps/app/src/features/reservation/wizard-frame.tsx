import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { IconButton } from '../../ui/button'
import { Footer } from '../../ui/footer'
import { Row, Stack } from '../../ui/layout'
import { useTitle } from '../../ui/screen'
import { Text } from '../../ui/text'
import { makeStyles, radius, useTheme } from '../../ui/theme'
import { wizardSteps } from './values'

interface WizardFrameProps {
  title: string
  /** Counted from 1. */
  step?: number
  onClose: () => void
  /** Beside the step at a desk, beneath it on a phone. */
  summary?: ReactNode
  buttons?: ReactNode
  children: ReactNode
}

export function WizardFrame({ title, step = 0, onClose, summary, buttons, children }: WizardFrameProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const count = wizardSteps.length
  useTitle(title)
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <Stack gap={8} style={[styles.column, styles.header]}>
          <Row gap={4} style={styles.close}>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
            <Text heading={1} size="large" style={styles.grown}>
              {title}
            </Text>
            {step > 0 && <Text size="small" color="muted">{t`${step} of ${count}`}</Text>}
          </Row>
          <Row gap={4}>
            {wizardSteps.map(({ name }, index) => (
              <View key={name} style={[styles.segment, index < step && styles.reached]} />
            ))}
          </Row>
        </Stack>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          <Stack gap={16} grow={wide}>
            {children}
            {wide && <Row style={styles.inlineButtons}>{buttons}</Row>}
          </Stack>
          {summary && <View style={wide && styles.summary}>{summary}</View>}
        </ScrollView>
        {!wide && buttons && <Footer>{buttons}</Footer>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

const useStyles = makeStyles(({ colors, wide, gutter }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: 940, alignSelf: 'center', paddingHorizontal: gutter },
  header: { paddingTop: wide ? 40 : 12 },
  close: { marginLeft: -10 },
  grown: { flex: 1 },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  content: { paddingVertical: wide ? 28 : 20, flexDirection: wide ? 'row' : 'column', gap: wide ? 40 : 16 },
  summary: { width: 330 },
  inlineButtons: { paddingTop: 8 },
}))
