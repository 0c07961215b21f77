import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Toaster } from 'sonner-native'

export { toast } from 'sonner-native'

export function ToastProvider({ fontFamily, children }: { fontFamily: string; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster toastOptions={{ titleStyle: { fontFamily } }} />
    </GestureHandlerRootView>
  )
}
