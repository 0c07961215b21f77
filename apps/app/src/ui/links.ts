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
    const navigators = focusedNavigators(root.getRootState())
    const open = CommonActions.navigate(screen.name, screen.params, { pop: true })
    if (navigators.at(-1)?.routeNames.includes(screen.name)) return root.dispatch(open)

    // A nested address would drop a form left open in the other tab. Its own stack asks first.
    const tabs = navigators.find(({ type }) => type === 'tab')
    const tab = tabs?.routes.find((route) => route.state?.routes[0]?.name === screen.name)
    if (!tab?.state?.key)
      return root.dispatch(getActionFromState(state, config) ?? CommonActions.reset(state))
    root.dispatch(CommonActions.navigate(tab.name))
    root.dispatch({ ...open, target: tab.state.key })
  }
}

/** From the root inwards. */
function focusedNavigators(state: NavigationState | undefined): NavigationState[] {
  if (!state) return []
  const inner = state.routes[state.index]?.state
  return [state, ...(inner?.stale === false ? focusedNavigators(inner) : [])]
}
