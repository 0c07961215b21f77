import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

// Offline means that the product's server does not answer, which a network's own state cannot tell.
onlineManager.setEventListener(() => undefined)

export function isOffline(): boolean {
  return !onlineManager.isOnline()
}

export function setOffline(offline: boolean): void {
  onlineManager.setOnline(!offline)
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener)
}

export function useOffline(): boolean {
  return useSyncExternalStore(onConnectivityChange, isOffline)
}
