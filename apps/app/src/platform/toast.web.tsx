import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { Toaster } from 'sonner'

// sonner-native's own web version is sonner too, but importing it brings Reanimated into the bundle.
export { toast } from 'sonner'

export function ToastProvider({ fontFamily, children }: { fontFamily: string; children: ReactNode }) {
  // A toast never swallows a tap meant for the header beneath it.
  const style = { fontFamily, fontSize: 15, pointerEvents: 'none' } as const
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        theme="system"
        containerAriaLabel={t`Messages`}
        toastOptions={{ style }}
      />
    </>
  )
}
