import type { LinkingOptions, ParamListBase } from '@react-navigation/native'
import { serverAddress } from '../platform/server-address'
import { fullScreens, type ScreenName, screens, tabs } from './screens'

const pathsOf = (names: readonly ScreenName[]) =>
  Object.fromEntries(names.map((name) => [name, screens[name].path]))

// A screen opened by its address gets its tab's first screen beneath it, to go back to.
const tabPaths = Object.fromEntries(
  Object.entries(tabs).map(([tab, names]) => [tab, { initialRouteName: names[0], screens: pathsOf(names) }]),
)

export const linking = {
  prefixes: ['newhomesales://', serverAddress],
  config: { screens: { Home: { screens: tabPaths }, ...pathsOf(fullScreens) } },
} as LinkingOptions<ParamListBase>
