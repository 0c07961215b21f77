import { useEffect, useEffectEvent } from 'react'

/** Takes the text that is pasted outside any field. */
export function usePastedText(onPaste: (text: string) => void, enabled: boolean): void {
  const take = useEffectEvent(({ target, clipboardData }: ClipboardEvent) => {
    const text = clipboardData?.getData('text/plain')
    if (text?.trim() && !(target instanceof Element && target.matches('input, textarea'))) onPaste(text)
  })
  useEffect(() => {
    if (!enabled) return undefined
    const listening = new AbortController()
    window.addEventListener('paste', (event) => take(event), { signal: listening.signal })
    return () => listening.abort()
  }, [enabled])
}
