import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native'
import { APP_SCHEME } from '../data/paths'
import { fullScreens, type ScreenName, screens, tabOf, tabs } from './screens'

const pathsOf = (names: readonly ScreenName[]) =>
  Object.fromEntries(names.map((name) => [name, screens[name].path]))

// A screen opened by its address gets its tab's first screen beneath it, to go back to.
const tabPaths = Object.fromEntries(
  Object.entries(tabs).map(([tab, names]) => [tab, { initialRouteName: names[0], screens: pathsOf(names) }]),
)

const config = {
  screens: { Home: { screens: tabPaths }, ...pathsOf(fullScreens) },
} as LinkingOptions<ParamListBase>['config']

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [APP_SCHEME],
  config,
  getPathFromState: addressOf,
}

/** A screen has one address, whichever tab it was opened in. */
export function addressOf(state: Parameters<typeof getPathFromState>[0]): string {
  const screen = findFocusedRoute(state)
  const tab = tabOf(screen?.name)
  if (!screen || !tab) return getPathFromState(state, config)
  const inItsTab = { routes: [{ name: tab, state: { routes: [screen] } }] }
  return getPathFromState({ routes: [{ name: 'Home', state: inItsTab }] }, config)
}
