import { Fragment } from 'react'
import { useLanguage } from '../platform/language'
import { useTheme } from '../ui/theme'
import { Stack, Tabs } from './navigators'
import { type ScreenName, stackableScreens, tabs } from './screens'
import { Sidebar } from './sidebar'
import { stackOptions, stackScreen } from './stack'
import { TabBar } from './tab-bar'

/** The five tabs of everyone who sells: a bar on phones, a sidebar at a desk. */
export function Home() {
  const { wide } = useTheme()
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(props) => (wide ? <Sidebar {...props} /> : <TabBar {...props} />)}
    >
      {Object.entries(tabs).map(([tab, [first]]) => (
        <Tabs.Screen key={tab} name={tab}>
          {() => <TabStack first={first} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}

function TabStack({ first }: { first: ScreenName }) {
  const language = useLanguage()
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      // Draws every screen again in a new language, and keeps the stack as it is.
      layout={({ children }) => <Fragment key={language}>{children}</Fragment>}
    >
      {[first, ...stackableScreens].map(stackScreen)}
    </Stack.Navigator>
  )
}
