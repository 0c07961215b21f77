import { useEffect } from 'react'
import { Platform } from 'react-native'

/** Has the browser ask before the page is reloaded or closed. */
export function useAskBeforeClosing(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined
    const listener = (event: BeforeUnloadEvent) => event.preventDefault()
    addEventListener('beforeunload', listener)
    return () => removeEventListener('beforeunload', listener)
  }, [unsaved])
}
