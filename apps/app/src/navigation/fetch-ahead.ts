import { findFocusedRoute, getStateFromPath } from '@react-navigation/native'
import { Platform } from 'react-native'
import { afterFirstScreen } from '../data/first-screen'
import { hadSession, whileSignedIn } from '../data/session'
import { linking } from './linking'
import { type ScreenName, screens } from './screens'

const MOST_USED: ScreenName[] = ['Project', 'Unit']

/** Fetches a returning user's screen while their session is renewed, and later those that they will open next. */
export function fetchScreensAhead(): () => void {
  if (Platform.OS === 'web' && hadSession()) {
    const state = getStateFromPath(location.pathname, linking.config)
    fetchScreen(((state && findFocusedRoute(state)?.name) ?? 'Stock') as ScreenName)
  }
  return whileSignedIn(({ role }) => {
    if (role !== 'client') void afterFirstScreen().then(() => MOST_USED.forEach(fetchScreen))
    return () => {}
  })
}

// A screen tries again when it is opened, and says then what went wrong.
function fetchScreen(name: ScreenName): void {
  screens[name].component.fetch().catch(() => {})
}
