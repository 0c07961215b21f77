import type { ComponentType, ReactElement } from 'react'
import { Stack } from './navigators'
import { ScreenBoundary } from './screen-boundary'
import { type ScreenName, screens } from './screens'

export const stackOptions = { headerShown: false }

export function stackScreen(name: ScreenName) {
  // The registry has already matched each component with its own parameters.
  const component = screens[name].component as ComponentType<object>
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={layout}
      getId={name === 'Portal' ? undefined : recordOf}
    />
  )
}

/** Another record gets a screen of its own, with nothing left over from the last. */
function recordOf({ params = {} }: { params?: object }): string {
  return Object.entries(params)
    .filter(([param]) => param.endsWith('Id'))
    .join()
}

function layout({ children }: { children: ReactElement }) {
  return <ScreenBoundary>{children}</ScreenBoundary>
}
