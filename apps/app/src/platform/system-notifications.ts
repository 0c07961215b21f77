import { t } from '@lingui/core/macro'
import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { type Permission, permissionOf } from './permission'

export interface SystemNotifications {
  /** A browser asks only after a tap. */
  asksAtSignIn: boolean
  permission: () => Promise<Permission>
  ask: () => Promise<Permission>
  /** Null when this build cannot be pushed to. */
  pushToken: () => Promise<string | null>
  show: (content: { title: string; body: string; data: Record<string, unknown> }) => Promise<unknown>
  /** Passes on the data of each notification that is tapped, first the one that started the app. */
  onTap: (listener: (data: unknown) => void) => () => void
  clear: () => Promise<void>
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

export const systemNotifications: SystemNotifications = {
  asksAtSignIn: true,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async ask() {
    // Android asks only an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: t`Inbox`,
        importance: Notifications.AndroidImportance.HIGH,
      })
    }
    return permissionOf(await Notifications.requestPermissionsAsync())
  },
  async pushToken() {
    const projectId =
      Constants.easConfig?.projectId ??
      (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)?.projectId
    return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null
  },
  show: (content) => Notifications.scheduleNotificationAsync({ content, trigger: null }),
  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      listener(response.notification.request.content.data)
    }
    take(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(take)
    return () => subscription.remove()
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
}
