import type { Role } from '@crm/domain/accounts/roles'
import type { NotificationEvent, NotificationPayload } from '@crm/domain/inbox/events'
import { paths } from '../../data/paths'
import { toReply } from '../messages/reply-link'
import { type SectionName, sectionPath } from '../portal/section-links'

const SECTIONS: Partial<Record<NotificationEvent, SectionName>> = {
  fundsCalled: 'payments',
  fundCallVoided: 'payments',
  paymentRecorded: 'payments',
  bankAccountChanged: 'payments',
  newsPosted: 'news',
  deliveryMoved: 'news',
  slotsOffered: 'handover',
  handoverBooked: 'handover',
  snagFixed: 'snags',
}

/** A system notification does not name its event, and opens the record itself. */
export function targetOf(
  { type, targetType, targetId, event }: NotificationPayload & { event?: NotificationEvent },
  role: Role,
): string {
  const buyer = role === 'client'
  const section = event && SECTIONS[event]
  if (buyer && section) return sectionPath(targetId, section)
  if (type === 'message')
    return toReply(buyer ? sectionPath(targetId, 'messages') : paths.sale(targetId, 'discussion'))
  return paths[buyer ? 'purchase' : targetType](targetId)
}
