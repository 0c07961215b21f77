import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Toaster } from 'sonner-native'

export { toast } from 'sonner-native'

const ABOVE_BUTTONS_AND_TABS = 136

export function ToastProvider({ fontFamily, children }: { fontFamily: string; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster
        position="bottom-center"
        offset={ABOVE_BUTTONS_AND_TABS}
        toastOptions={{ titleStyle: { fontFamily } }}
      />
    </GestureHandlerRootView>
  )
}
