import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { Toaster } from 'sonner'

// sonner-native's own web version is sonner too, but importing it brings Reanimated into the bundle.
export { toast } from 'sonner'

const ABOVE_BUTTONS_AND_TABS = 136

export function ToastProvider({ fontFamily, children }: { fontFamily: string; children: ReactNode }) {
  // A toast never swallows a tap meant for what is beneath it.
  const style = { fontFamily, fontSize: 15, pointerEvents: 'none' } as const
  return (
    <>
      {children}
      <Toaster
        position="bottom-center"
        mobileOffset={{ bottom: ABOVE_BUTTONS_AND_TABS }}
        theme="system"
        containerAriaLabel={t`Messages`}
        toastOptions={{ style }}
      />
    </>
  )
}
