import {
  CommonActions,
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  LinkingContext,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native'
import { use } from 'react'

/** Opens an address on top of the current screen when its stack can, so that Back always returns here. */
export function useFollowLink(): (href: string) => void {
  // Not useLinkBuilder, which would draw every link again whenever the screen's address changes.
  const root = use(NavigationContainerRefContext)
  const config = use(LinkingContext).options?.config
  return (href) => {
    const state = getStateFromPath(href, config)
    const screen = state && findFocusedRoute(state)
    if (!root || !screen) throw new Error(`No screen has the address ${href}`)
    const here = focusedNavigator(root.getRootState())?.routeNames.includes(screen.name)
    const action = here
      ? CommonActions.navigate(screen.name, screen.params, { pop: true })
      : getActionFromState(state, config)
    root.dispatch(action ?? CommonActions.reset(state))
  }
}

function focusedNavigator(state: NavigationState | undefined): NavigationState | undefined {
  const inner = state?.routes[state.index]?.state
  return inner?.stale === false ? focusedNavigator(inner) : state
}
