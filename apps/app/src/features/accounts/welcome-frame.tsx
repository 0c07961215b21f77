import House from 'lucide-react-native/icons/house'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Card } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { useTitle } from '../../ui/screen'
import { Text } from '../../ui/text'
import { makeStyles, radius } from '../../ui/theme'
import { LanguageToggle } from './language-toggle'

interface WelcomeFrameProps {
  title: string
  subtitle?: string
  /** A card of its own above the form. */
  above?: ReactNode
  children: ReactNode
}

/** The frame of the screens that come before a session. */
export function WelcomeFrame({ title, subtitle, above, children }: WelcomeFrameProps) {
  const styles = useStyles()
  useTitle(title)
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Row style={styles.brand}>
            <View style={styles.logo}>
              <Icon glyph={House} color="onAccent" size={20} />
            </View>
            <Text size="large">New Home Sales</Text>
          </Row>
          {above}
          <Card gap={16} style={styles.card}>
            <Stack gap={4}>
              <Text heading={1} size="title">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
            </Stack>
            {children}
          </Card>
          <View style={styles.centred}>
            <LanguageToggle />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

const useStyles = makeStyles(({ colors, wide }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: 16,
    gap: 16,
  },
  brand: { alignSelf: 'center', gap: 10, paddingVertical: 8 },
  logo: { padding: 8, borderRadius: radius.control, backgroundColor: colors.accent },
  card: { padding: wide ? 24 : 16 },
  centred: { alignItems: 'center' },
}))
