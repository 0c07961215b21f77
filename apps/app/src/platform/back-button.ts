import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `active`, Android's back button does this instead of leaving the screen. */
export function useBackButton(active: boolean, act: () => void): void {
  const onBack = useEffectEvent(act)
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [active])
}
