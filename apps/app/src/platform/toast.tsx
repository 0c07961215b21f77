import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { toast as sonner, Toaster } from 'sonner-native'

export type Toast = Record<'success' | 'error', (text: string, more?: { description?: string }) => void>

export interface ToastProviderProps {
  fontFamily: string
  /** When a browser may fetch the toasts' code. */
  fetchedAfter: () => Promise<void>
  children: ReactNode
}

export const toast: Toast = sonner

const ABOVE_BUTTONS_AND_TABS = 136

export function ToastProvider({ fontFamily, children }: ToastProviderProps) {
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
