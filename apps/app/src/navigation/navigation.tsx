import { t } from '@lingui/core/macro'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { MeContext } from '../data/me'
import { session } from '../data/session'
import { useLanguage } from '../platform/language'
import { Pending } from '../ui/states'
import { useTheme } from '../ui/theme'
import { Home } from './home'
import { linking } from './linking'
import { Stack, stackOptions, stackScreen } from './stack'

const PRODUCT = 'New Home Sales'

export const Navigation = observer(function Navigation() {
  const { colors, dark } = useTheme()
  const { status, user } = session
  useLanguage()
  if (status === 'starting') return null

  const base = dark ? DarkTheme : DefaultTheme
  const suffix = user?.organization.name ?? PRODUCT
  return (
    <MeContext value={user}>
      <NavigationContainer
        linking={linking}
        theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
        documentTitle={{ formatter: (options) => [options?.title, suffix].filter(Boolean).join(' · ') }}
      >
        {status === 'unreachable' ? (
          <Pending failure={t`Sign-in unavailable, retry`} retry={() => void session.start()} />
        ) : (
          // An address that needs a session is kept through sign-in.
          <Stack.Navigator screenOptions={stackOptions} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
            <Stack.Group navigationKey={user?.id ?? 'nobody'}>
              {!user && stackScreen('SignIn')}
              {user?.role === 'client' && stackScreen('Portal')}
              {user && user.role !== 'client' && (
                <>
                  <Stack.Screen name="Home" component={Home} />
                  {stackScreen('Reserve')}
                </>
              )}
              {stackScreen('SetUp')}
              {stackScreen('Invitation')}
            </Stack.Group>
          </Stack.Navigator>
        )}
      </NavigationContainer>
    </MeContext>
  )
})
