import type { Expo } from 'expo-server-sdk'
import type { Settings } from './settings.ts'

export type PushService = Expo

export async function openPushService({ expoPush, expoAccessToken }: Settings): Promise<PushService | null> {
  return expoPush ? new (await import('expo-server-sdk')).Expo({ accessToken: expoAccessToken }) : null
}
