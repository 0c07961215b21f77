import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

/** Calls `act` for a key that `matches`, unless a dialog is open. Phones have no shortcuts. */
export function useShortcut(
  matches: (key: KeyboardEvent, typing: boolean) => boolean,
  act: () => void,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement
    if (document.querySelector('[aria-modal="true"]') || !matches(event, typing)) return
    event.preventDefault()
    act()
  })

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined
    // Captured, because text inputs stop their keys from bubbling.
    document.addEventListener('keydown', onKey, true)
    return () => document.removeEventListener('keydown', onKey, true)
  }, [])
}

export function isSearchKey({ key, ctrlKey, metaKey }: KeyboardEvent, typing: boolean): boolean {
  return (key === 'k' && (ctrlKey || metaKey)) || (key === '/' && !typing)
}
