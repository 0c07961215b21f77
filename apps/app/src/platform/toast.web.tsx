import { t } from '@lingui/core/macro'
import { useEffect, useState } from 'react'
// sonner-native's own web version is sonner too, but importing it brings Reanimated into the bundle.
import type * as Sonner from 'sonner'
import { fetchCode } from './fetch-code'
import type { Toast, ToastProviderProps } from './toast'

const ABOVE_BUTTONS_AND_TABS = 136

let becomeReady: (sonner: typeof Sonner) => void
const ready = new Promise<typeof Sonner>((resolve) => (becomeReady = resolve))

export const toast: Toast = {
  success: (...words) => void ready.then((sonner) => sonner.toast.success(...words)),
  error: (...words) => void ready.then((sonner) => sonner.toast.error(...words)),
}

export function ToastProvider({ fontFamily, fetchedAfter, children }: ToastProviderProps) {
  const [sonner, setSonner] = useState<typeof Sonner>()
  useEffect(() => {
    void fetchedAfter().then(async () => setSonner(await fetchCode(() => import('sonner'))))
  }, [fetchedAfter])
  useEffect(() => {
    if (sonner) becomeReady(sonner)
  }, [sonner])
  // A toast never swallows a tap meant for what is beneath it.
  const style = { fontFamily, fontSize: 15, pointerEvents: 'none' } as const
  return (
    <>
      {children}
      {sonner && (
        <sonner.Toaster
          position="bottom-center"
          mobileOffset={{ bottom: ABOVE_BUTTONS_AND_TABS }}
          theme="system"
          containerAriaLabel={t`Messages`}
          toastOptions={{ style }}
        />
      )}
    </>
  )
}
