import type { Role } from '@crm/domain/accounts/roles'
import type { NotificationPayload } from '@crm/domain/inbox/events'
import { paths } from '../../data/paths'
import { toReply } from '../messages/reply-link'
import { sectionPath } from '../portal/section-links'

export function targetOf({ type, targetType, targetId }: NotificationPayload, role: Role): string {
  const buyer = role === 'client'
  if (type === 'message')
    return toReply(buyer ? sectionPath(targetId, 'messages') : paths.sale(targetId, 'discussion'))
  return paths[buyer ? 'purchase' : targetType](targetId)
}
