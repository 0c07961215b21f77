import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { MeContext } from '../data/me'
import { session } from '../data/session'
import { useSendingVisits } from '../data/visits/use-sending'
import { UnderOfflineBanner } from '../features/offline/offline-banner'
import { useLanguage } from '../platform/language'
import { chooseServer, serverAddress } from '../platform/server-address'
import { useTheme } from '../ui/theme'
import { Arrivals } from './arrivals'
import { Home } from './home'
import { notePlace } from './last-place'
import { addressOf, linking } from './linking'
import { Stack } from './navigators'
import { stackOptions, stackScreen } from './stack'

const PRODUCT = 'New Home Sales'

export const Navigation = observer(function Navigation() {
  const { colors, dark } = useTheme()
  const { status, user } = session
  const root = useNavigationContainerRef()
  const [ready, setReady] = useState(false)
  useLanguage()
  useSendingVisits(user)
  if (status === 'starting') return null
  const base = dark ? DarkTheme : DefaultTheme
  const needsServer = serverAddress() === ''
  const suffix = user?.organization.name ?? PRODUCT

  function moved() {
    const state = root.getRootState()
    if (state) notePlace(addressOf(state))
    setReady(true)
  }

  return (
    <MeContext value={user}>
      <UnderOfflineBanner>
        <NavigationContainer
          ref={root}
          linking={linking}
          theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
          documentTitle={{ formatter: (options) => [options?.title, suffix].filter(Boolean).join(' · ') }}
          onReady={moved}
          onStateChange={moved}
        >
          {/* An address that needs a session is kept through sign-in. */}
          <Stack.Navigator screenOptions={stackOptions} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
            <Stack.Group navigationKey={user?.id ?? 'nobody'}>
              {needsServer && stackScreen('Connect')}
              {!user && (['SignIn', 'ForgotPassword'] as const).map(stackScreen)}
              {user?.role === 'client' && (['Portal', 'PortalInbox'] as const).map(stackScreen)}
              {user && user.role !== 'client' && (
                <>
                  <Stack.Screen name="Home" component={Home} />
                  {(['Reserve', 'Handover'] as const).map(stackScreen)}
                </>
              )}
              {(['SetUp', 'Invitation', 'ResetPassword'] as const).map(stackScreen)}
              {chooseServer && !needsServer && stackScreen('Connect')}
            </Stack.Group>
          </Stack.Navigator>
          {ready && user && <Arrivals key={user.id} user={user} />}
        </NavigationContainer>
      </UnderOfflineBanner>
    </MeContext>
  )
})
