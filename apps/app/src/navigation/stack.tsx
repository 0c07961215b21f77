import type { ParamListBase, RouteProp } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ComponentType, type ReactElement, Suspense } from 'react'
import { ScreenBoundary } from './screen-boundary'
import { type ScreenName, screens } from './screens'

export const Stack = createNativeStackNavigator()

export const stackOptions = { headerShown: false }

export function stackScreen(name: ScreenName) {
  // The registry has already matched each component with its own parameters.
  const component = screens[name].component as ComponentType<object>
  return <Stack.Screen key={name} name={name} component={component} layout={layout} />
}

function layout({ route, children }: { route: RouteProp<ParamListBase>; children: ReactElement }) {
  // A screen that is given another record starts afresh, with nothing left over from the last.
  const record = Object.entries(route.params ?? {}).filter(([param]) => param.endsWith('Id'))
  return (
    <ScreenBoundary key={record.join()}>
      <Suspense>{children}</Suspense>
    </ScreenBoundary>
  )
}
