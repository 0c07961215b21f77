import type { Role } from '@crm/domain/accounts/roles'
import type { NotificationPayload } from '@crm/domain/inbox/events'
import { paths } from '../../data/paths'

export function targetOf({ type, targetType, targetId }: NotificationPayload, role: Role): string {
  if (role === 'client') return paths.purchase(targetId)
  return targetType === 'sale'
    ? paths.sale(targetId, type === 'message' ? 'discussion' : undefined)
    : paths[targetType](targetId)
}
