import type { Day } from '@crm/domain/calendar'
import type { DeadlineKind } from '@crm/domain/deadlines/kinds'
import type { ReminderPhase } from '@crm/domain/deadlines/reminders'
import type { buyerDetails } from '@crm/domain/follow-up/buyer-contract'
import type { NoticeMethod } from '@crm/domain/follow-up/contract'
import type { SigningStatus } from '@crm/domain/signatures/contract'
import type { Generated } from 'kysely'
import type { z } from 'zod'
import type { Entity, InOrg } from './tables.ts'

interface OfBuyer extends Entity {
  saleId: string
  contactId: string
}

export interface FollowUpTables {
  /** Apart from the contact, which its partner reads. */
  buyerDetails: InOrg & { contactId: string; details: z.output<typeof buyerDetails> }
  emailChanges: Entity & {
    contactId: string
    fromEmail: string | null
    toEmail: string | null
    byUserId: string
    at: Date
  }
  withdrawalNotices: OfBuyer & {
    method: NoticeMethod
    presentedOn: Day
    endsOn: Day
    proofId: string | null
    superseded: Generated<boolean>
    byUserId: string
    at: Date
  }
  signings: Entity & {
    saleId: string
    documentId: string
    status: SigningStatus
    consent: string
    byUserId: string
    sentAt: Date
  }
  signers: OfBuyer & {
    signingId: string
    /** Where the latest code went. */
    email: string | null
    codeHash: string | null
    codeSentAt: Date | null
    signedAt: Date | null
    ipAddress: string | null
    userId: string | null
    declineReason: string | null
  }
  /** What `deadlinesOf` gives for each deal, kept so that it can be sorted and counted. */
  deadlines: Entity & {
    /** A sale, an option, a discount request or a call-back. */
    dealId: string
    saleId: string | null
    unitId: string | null
    projectId: string | null
    contactId: string | null
    userId: string
    partnerId: string | null
    kind: DeadlineKind
    dueOn: Day
    subjectId: string | null
    amount: number | null
    overAt: Date | null
  }
  /** Triggers list here the deals whose deadlines must be worked out again. */
  changedDeals: InOrg & { dealId: string }
  reminders: InOrg & { deadlineId: string; dueOn: Day; phase: ReminderPhase }
}
