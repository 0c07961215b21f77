import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationState,
  useLinkBuilder,
} from '@react-navigation/native'
import { use } from 'react'

/** Where a link leads: React Navigation nests one of these in the `params` of each navigator on the way. */
interface Destination {
  screen?: string
  params?: Destination
}

/** Opens an address on top of the current screen when its stack can, so that Back always returns here. */
export function useFollowLink(): (href: string) => void {
  const root = use(NavigationContainerRefContext)
  const { buildAction } = useLinkBuilder()
  return (href) => {
    const action = buildAction(href)
    let destination = ('payload' in action ? action.payload : {}) as Destination
    while (destination.params?.screen) destination = destination.params
    const { screen, params } = destination
    const here = screen && focusedNavigator(root?.getRootState())?.routeNames.includes(screen)
    root?.dispatch(here ? CommonActions.navigate(screen, params, { pop: true }) : action)
  }
}

function focusedNavigator(state: NavigationState | undefined): NavigationState | undefined {
  const inner = state?.routes[state.index]?.state
  return inner?.stale === false ? focusedNavigator(inner) : state
}
