import { listNotifications, registerDevice } from '@crm/domain/inbox/contract'
import type { NotificationPayload } from '@crm/domain/inbox/events'
import { api } from '../../data/api'
import { session } from '../../data/session'
import { currentLanguage } from '../../platform/language'
import type { Permission } from '../../platform/permission'
import { systemNotifications } from '../../platform/system-notifications'

let pushedUserId: string | undefined

/** This device's side of the notifier. Whatever fails here, the Inbox has the record. */
export const deviceNotifier = {
  async registerDevice({ ask }: { ask: boolean }): Promise<Permission> {
    const { user, server } = session
    const known = await systemNotifications.permission()
    const permission = known === 'unasked' && ask ? await systemNotifications.ask() : known
    if (permission === 'granted' && server?.sendsPush) {
      const token = await systemNotifications.pushToken()
      if (token) await api(registerDevice, { body: { token } })
      pushedUserId = token ? user?.id : undefined
    }
    return permission
  },

  /** Shows what came through the channel, unless Expo is about to push the same. */
  async deliver(payload: NotificationPayload): Promise<void> {
    const { user } = session
    if (
      !user?.pushEnabled ||
      pushedUserId === user.id ||
      (await systemNotifications.permission()) !== 'granted'
    )
      return
    const { items } = await api(listNotifications, {
      query: { unread: 'true', limit: 20, language: currentLanguage() },
    })
    const notification = items.find(
      ({ targetId, type }) => targetId === payload.targetId && type === payload.type,
    )
    if (notification && !notification.own)
      await systemNotifications.show({
        title: user.organization.name,
        body: notification.text,
        data: payload,
      })
  },
}
