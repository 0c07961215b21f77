import type { Day } from '@crm/domain/calendar'
import type { Delivery, KeyScope, WebhookEvent } from '@crm/domain/integrations/contract'
import type { CommissionBase } from '@crm/domain/partners/commission'
import type { Consent } from '@crm/domain/privacy/contract'
import type { Prospect } from '@crm/domain/prospects/contract'
import type { Generated } from 'kysely'
import type { Entity, InOrg } from './tables.ts'

export interface GrowthTables {
  prospects: InOrg & { contactId: string; types: Generated<Prospect['types']>; lostReason: string | null }
  wishedProjects: InOrg & { contactId: string; projectId: string }
  callBacks: Entity & { contactId: string; userId: string; dueOn: Day }
  consents: Entity & { contactId: string } & Omit<Consent, 'valid'>
  waitingEntries: Entity & {
    projectId: string
    unitId: string
    contactId: string
    userId: string
    position: number
  }
  allotments: InOrg & { unitId: string; partnerId: string; endsAt: Date }
  commissionRates: InOrg & { projectId: string; partnerId: string; percent: number; base: CommissionBase }
  /** It has its file's id. */
  kitFiles: Entity & { projectId: string }
  apiKeys: Entity & {
    name: string
    scopes: KeyScope[]
    secretHash: string
    endsWith: string
    byUserId: string
    createdAt: Date
  }
  webhooks: Entity & { url: string; events: WebhookEvent[]; secret: string; createdAt: Date }
  deliveries: Entity &
    Pick<Delivery, 'event' | 'status' | 'outcome'> & {
      webhookId: string
      data: object
      attempts: Generated<number>
      at: Date
    }
}
