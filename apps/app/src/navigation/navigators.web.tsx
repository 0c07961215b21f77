// In a browser the phones' navigators only show one screen and hide the others, yet they bring headers and
// animations that weigh as much as React. These do that much, on the same routers.
import type { BottomTabNavigationEventMap } from '@react-navigation/bottom-tabs'
import {
  createNavigatorFactory,
  type ParamListBase,
  StackRouter,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native'
import { memo, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { TabBarProps } from './navigators'

export const Stack: unknown = createNavigatorFactory(StackNavigator)()
export const Tabs: unknown = createNavigatorFactory(TabNavigator)()

function StackNavigator(props: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props)
  return render(
    <View style={styles.fill}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} focused={index === state.index} />
      ))}
    </View>,
  )
}

function TabNavigator({
  tabBar,
  ...props
}: {
  tabBar: (props: TabBarProps) => ReactNode
  children: ReactNode
}) {
  const insets = useSafeAreaInsets()
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    { tabBarPosition?: 'left' | 'bottom' },
    BottomTabNavigationEventMap
  >(TabRouter, props)
  const beside = Object.values(descriptors).some(({ options }) => options.tabBarPosition === 'left')
  const bar = tabBar({ state, navigation, insets })
  return render(
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {beside && bar}
      <View style={styles.fill}>
        {state.routes.map(({ key }, index) => (
          <Scene key={key} descriptor={descriptors[key]} focused={index === state.index} />
        ))}
      </View>
      {!beside && bar}
    </View>,
  )
}

interface SceneProps {
  descriptor: { render: () => ReactNode } | undefined
  focused: boolean
}

/** A screen is drawn when it first comes into view, and keeps its state while it is covered. */
const Scene = memo(function Scene({ descriptor, focused }: SceneProps) {
  const [seen, setSeen] = useState(focused)
  if (focused && !seen) setSeen(true)
  return (
    seen && <View style={[StyleSheet.absoluteFill, !focused && styles.covered]}>{descriptor?.render()}</View>
  )
})

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  covered: { display: 'none' },
})
