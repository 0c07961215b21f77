import type { Day } from '@crm/domain/calendar'
import type { SnagStatus, Trade } from '@crm/domain/handover/snag-contract'
import type { StageTerms } from '@crm/domain/payments/schedule'
import type { Generated } from 'kysely'
import type { Entity, InOrg } from './tables.ts'

interface OfProject extends Entity {
  projectId: string
}

export interface WorksTables {
  bankAccounts: InOrg & { projectId: string; iban: string; holder: string; changedAt: Date | null }
  /** It has its file's id. `shownWithId` is the post or the snag that it illustrates. */
  attachments: OfProject & { saleId: string | null; shownWithId: string | null }
  stages: OfProject & StageTerms & { current: boolean }
  /** The schedule that a sale was deeded with. */
  saleStages: InOrg & StageTerms & { saleId: string; stageId: string }
  reaches: OfProject & {
    stageId: string
    building: string | null
    reachedOn: Day
    certificateId: string | null
    withdrawalReason: string | null
    at: Date
  }
  fundCalls: OfProject & {
    saleId: string
    stageId: string
    /** Null when it is the keys that called it. */
    reachId: string | null
    number: number
    stageName: string
    cumulativePercent: number
    amount: number
    issuedOn: Day
    dueOn: Day | null
    letterPending: boolean
    documentId: string | null
    voided: Generated<boolean>
    byUserId: string
  }
  payments: Entity & {
    saleId: string
    amount: number
    paidOn: Day
    reference: string | null
    reversesId: string | null
    byUserId: string
    at: Date
  }
  posts: OfProject & {
    text: string
    fromQuarter: string | null
    toQuarter: string | null
    byUserId: string
    at: Date
  }
  slots: OfProject & {
    building: string | null
    day: Day
    time: string
    minutes: number
    saleId: string | null
  }
  snags: OfProject & {
    saleId: string
    room: string
    text: string
    trade: Trade
    status: SnagStatus
    comment: string | null
    reportedOn: Day
    statusOn: Day
    byUserId: string
  }
}
