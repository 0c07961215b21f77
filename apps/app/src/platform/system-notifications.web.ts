import type { Permission } from './permission'
import type { SystemNotifications } from './system-notifications'

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'refused',
  default: 'unasked',
}
const supported = 'Notification' in globalThis
const shown = new Set<Notification>()
const listeners = new Set<(data: unknown) => void>()

export const systemNotifications: SystemNotifications = {
  asksAtSignIn: false,
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'refused'),
  ask: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'refused'),
  pushToken: async () => null,
  async show({ title, body, data }) {
    // The badge is enough for someone who is looking at the page.
    if (document.hasFocus()) return
    // With one tag, several open tabs show it once.
    const notification = new Notification(title, { body, tag: body, icon: '/icon-192.png' })
    shown.add(notification)
    notification.onclose = () => shown.delete(notification)
    notification.onclick = () => {
      focus()
      notification.close()
      for (const listener of listeners) listener(data)
    }
  },
  onTap(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
  async clear() {
    for (const notification of shown) notification.close()
  },
}
