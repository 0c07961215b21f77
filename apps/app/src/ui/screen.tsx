import { t } from '@lingui/core/macro'
import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { type ReactNode, useEffect } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './button'
import { Footer } from './footer'
import { Row, Stack } from './layout'
import { useFollowLink } from './links'
import { Pending, type Reading } from './states'
import { Text } from './text'
import { makeStyles, useTheme } from './theme'
import { Touchable } from './touchable'

interface HeaderProps {
  title: string
  subtitle?: string
  /** A chip beside the title. */
  status?: ReactNode
  /** The screen above: a breadcrumb at a desk, a back arrow on a phone. */
  back?: { label: string; href: string }
  /** At the right of the title. On a phone, keep to icons. */
  actions?: ReactNode
}

interface ScreenProps extends HeaderProps {
  /** The main buttons: beside the title at a desk, at the bottom on a phone, within thumb reach. */
  buttons?: ReactNode
  /** A detail panel beside the screen, shown at a desk only. */
  aside?: ReactNode
  /** Stays under the title while the content scrolls. */
  banner?: ReactNode
  /** False when the content scrolls itself, as a `List` does. */
  scroll?: boolean
  /** Keeps forms and settings to a readable width. */
  narrow?: boolean
  children: ReactNode
}

export function Screen({
  buttons,
  banner,
  aside,
  scroll = true,
  narrow,
  actions,
  children,
  ...header
}: ScreenProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  useTitle(header.title)

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.main}>
        <View style={narrow && styles.narrow}>
          <Header
            {...header}
            actions={
              wide ? (
                <Row>
                  {buttons}
                  {actions}
                </Row>
              ) : (
                actions
              )
            }
          />
          {banner && <View style={styles.banner}>{banner}</View>}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, narrow && styles.narrow]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.filled, narrow && styles.narrow]}>{children}</View>
        )}
        {!wide && buttons && <Footer>{buttons}</Footer>}
      </KeyboardAvoidingView>
      {wide && aside && (
        <View role="complementary" style={styles.aside}>
          {aside}
        </View>
      )}
    </View>
  )
}

/** A screen whose title and content wait for a record. */
export function LoadedScreen<Data>({ read, back, children }: LoadedScreenProps<Data>) {
  if (read.data !== undefined) return children(read.data)
  return (
    <Screen title={read.failure ? t`Unavailable` : t`Loading`} back={back}>
      <Pending failure={read.failure} retry={read.retry} />
    </Screen>
  )
}

interface LoadedScreenProps<Data> extends Pick<HeaderProps, 'back'> {
  read: Reading & { data?: Data }
  children: (data: Data) => ReactNode
}

/** Names the browser's tab. `Screen` does it for its own title. */
export function useTitle(title: string): void {
  const navigation = useNavigation()
  useEffect(() => navigation.setOptions({ title }), [navigation, title])
}

/** Returns to the previous screen of this stack, or to `href` when the screen was opened by its address. */
export function useGoBack(href: string): () => void {
  const navigation = useNavigation()
  const follow = useFollowLink()
  return () => (navigation.getState()?.index ? navigation.goBack() : follow(href))
}

function Header({ title, subtitle, status, back, actions }: HeaderProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const goBack = useGoBack(back?.href ?? '/')
  return (
    <Row style={styles.header}>
      {back && !wide && (
        <View style={styles.back}>
          <IconButton label={t`Back`} icon={ChevronLeft} onPress={goBack} />
        </View>
      )}
      <Stack grow>
        {back && wide && (
          <Touchable href={back.href} feedback="fade" style={styles.crumb}>
            <Text size="small" color="muted">{`${back.label} ›`}</Text>
          </Touchable>
        )}
        <Row wrap style={{ rowGap: 0 }}>
          <Text heading={1} size={back && !wide ? 'large' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {status}
        </Row>
        {subtitle !== undefined && (
          <Text color="muted" size={wide ? 'body' : 'small'}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1, minWidth: 0 },
  narrow: { width: '100%', maxWidth: 760 },
  header: { paddingHorizontal: gutter, paddingTop: 16, paddingBottom: wide ? 16 : 12, minHeight: 72 },
  banner: { paddingHorizontal: gutter, paddingBottom: 12 },
  back: { marginLeft: -12, marginRight: -4 },
  crumb: { alignSelf: 'flex-start', paddingVertical: 3, marginBottom: -2 },
  content: { paddingHorizontal: gutter, paddingBottom: 24, gap: wide ? 16 : 12 },
  filled: { flex: 1, paddingHorizontal: gutter, gap: 12 },

  aside: { width: 350, backgroundColor: colors.card, borderLeftWidth: 1, borderColor: colors.border },
}))
