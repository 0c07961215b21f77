import type { Role } from '@crm/domain/accounts/roles'
import type { AuditAction, AuditValue } from '@crm/domain/audit/contract'
import type { Day } from '@crm/domain/calendar'
import type { MaritalStatus } from '@crm/domain/contacts/contract'
import type { Delays } from '@crm/domain/deadlines/delays'
import type {
  Audience,
  DocumentKind,
  DocumentPurpose,
  DocumentStatus,
  TemplateKind,
} from '@crm/domain/documents/contract'
import type { Language } from '@crm/domain/fields'
import type { RecordedDay } from '@crm/domain/follow-up/records'
import type { NotificationEvent, NotificationParams } from '@crm/domain/inbox/events'
import type { MailKind, MailStatus } from '@crm/domain/mail/contract'
import type { OptionStatus } from '@crm/domain/options/policy'
import type { LegalRules } from '@crm/domain/organization/contract'
import type { CommissionBase } from '@crm/domain/partners/commission'
import type { NoteKind } from '@crm/domain/prospects/stages'
import type { RegistrationStatus } from '@crm/domain/registrations/contract'
import type { DiscountStatus } from '@crm/domain/sales/discount-contract'
import type { CancelReason, Financing, SaleStep } from '@crm/domain/sales/steps'
import type { Papers, ProjectStatus } from '@crm/domain/stock/project-contract'
import type { UnitEventDetails, UnitEventKind } from '@crm/domain/stock/unit-contract'
import type { Hold, UnitType } from '@crm/domain/stock/units'
import type { ColumnType, Generated, Selectable } from 'kysely'
import type { FollowUpTables } from './follow-up-tables.ts'
import type { GrowthTables } from './growth-tables.ts'
import type { WorksTables } from './works-tables.ts'

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>

export interface InOrg {
  orgId: string
}

export interface Entity extends InOrg {
  id: string
}

interface Versioned {
  version: Generated<number>
}

interface PricedLot extends InOrg {
  unitId: string
  price: number
  vatRate: number
}

interface SaleTerms {
  price: number
  discount: number
  financing: Financing
  loanAmount: number | null
  deposit: number
  plannedDeedOn: Day
}

/** The schema as the migrations leave it, in camel case. */
export interface Tables extends FollowUpTables, WorksTables, GrowthTables {
  secrets: { name: string; value: string }
  attempts: { keyHash: string; count: number; expiresAt: Date }
  setupCodes: { codeHash: string; expiresAt: Date }
  organizations: Versioned & {
    id: string
    name: string
    optionDays: Generated<number>
    registrationDays: Generated<number>
    timeZone: string
    language: Language
    legalRules: LegalRules
    /** Those that the organization has set. */
    delays: Generated<Partial<Delays>>
    remindedOn: Day | null
    createdAt: Date
  }
  users: Entity &
    Versioned & {
      role: Role
      name: string
      email: string
      /** Null until the invitation is accepted. */
      passwordHash: string | null
      active: Generated<boolean>
      optionQuota: number | null
      lastLeadAt: Date | null
      allProjects: boolean
      pushEnabled: Generated<boolean>
      language: Language | null
      createdAt: Date
    }
  userProjects: InOrg & { userId: string; projectId: string }
  sessions: Entity & {
    userId: string
    refreshTokenHash: string
    browser: boolean
    expiresAt: Date
    createdAt: Date
  }
  devices: Entity & { userId: string; sessionId: string; token: string }
  passwordResets: InOrg & { codeHash: string; userId: string; expiresAt: Date }
  invitations: InOrg & { code: string; userId: string | null; contactId: string | null; expiresAt: Date }
  clientContacts: InOrg & { contactId: string; userId: string }
  idempotencyKeys: InOrg & {
    userId: string
    route: string
    key: string
    requestHash: string
    recordId: string
    expiresAt: Date
  }
  files: Entity & {
    contactId: string | null
    name: string
    contentType: string
    bytes: number
    sha256: string
    createdAt: Date
  }
  contacts: Entity &
    Versioned & {
      ownerId: string
      firstName: Generated<string>
      lastName: Generated<string>
      companyName: string | null
      siren: string | null
      signatory: string | null
      email: string | null
      phone: string | null
      address: string | null
      postcode: string | null
      city: string | null
      budget: number | null
      birthDate: Day | null
      birthPlace: string | null
      maritalStatus: MaritalStatus | null
      language: Language | null
      source: string | null
      anonymizedOn: Day | null
      /** Until when the law keeps an anonymized buyer's documents. */
      keptUntil: Day | null
      sortName: string
      searchText: string
      createdAt: Date
    }
  distinctContacts: InOrg & { contactId: string; otherId: string }
  contactNotes: Entity & {
    kind: Generated<NoteKind>
    contactId: string
    authorId: string
    text: string
    at: Date
  }
  projects: Entity &
    Versioned & {
      name: string
      city: string
      deliveryQuarter: string
      status: ProjectStatus
      address: string | null
      postcode: string | null
      sellingCompany: string | null
      notary: string | null
      escrowHolder: string | null
      completionGuarantor: string | null
      mediator: string | null
      plannedDeedOn: Day | null
      callDueDays: Generated<number>
      lateInterestPercent: number | null
      worksAcceptedOn: Day | null
      hasWaitingList: Generated<boolean>
      presaleThreshold: number | null
      papers: ColumnType<Papers, string | undefined, string>
      searchText: string
      createdAt: Date
    }
  projectAnnexes: Entity & { projectId: string; fileId: string }
  units: Entity &
    Versioned & {
      projectId: string
      lot: string
      lotKey: string
      lotSort: string
      lotSearch: string
      building: string | null
      type: UnitType
      floor: number | null
      surfaceM2: number
      outdoorM2: number | null
      orientation: string | null
      price: number
      vatRate: number
      homeId: string | null
      withheld: Generated<boolean>
      withheldReason: string | null
      /** Clients wait for it, or for its home. */
      queued: Generated<boolean>
      planFileId: string | null
      hold: Hold | null
      optionId: string | null
      heldUntil: Date | null
      saleId: string | null
      updatedAt: Date
    }
  unitEvents: Entity & {
    unitId: string
    kind: UnitEventKind
    details: UnitEventDetails
    byUserId: string | null
    optionId: string | null
    saleId: string | null
    at: Date
  }
  registrations: Entity & {
    contactId: string
    projectId: string
    partnerId: string
    emailKey: string | null
    phoneKey: string | null
    status: RegistrationStatus
    expiresAt: Date
    createdAt: Date
  }
  options: Entity & {
    projectId: string
    unitId: string
    contactId: string | null
    userId: string
    partnerId: string | null
    status: OptionStatus
    comment: string
    expiresAt: Date
    createdAt: Date
  }
  optionLines: PricedLot & { optionId: string }
  discountRequests: Entity & {
    projectId: string
    unitId: string
    contactId: string
    userId: string
    price: number
    amount: number
    comment: string
    status: DiscountStatus
    decidedById: string | null
    saleId: string | null
    createdAt: Date
  }
  sales: Entity &
    Versioned &
    SaleTerms &
    Record<RecordedDay | 'signedOn' | 'loanOfferOn' | 'deedOn' | 'amendedOn', Day | null> & {
      netBeforeVat: Generated<number>
      commissionPercent: number | null
      commissionBase: CommissionBase | null
      commissionPaidOn: Day | null
      handoverOn: Day | null
      escrowed: Generated<number>
      deedAppointmentTime: string | null
      cancelReason: CancelReason | null
      projectId: string
      unitId: string
      optionId: string | null
      userId: string
      partnerId: string | null
      step: SaleStep
      stepOn: Day
      /** Null until approval, and for a reservation that was rejected. */
      approvedOn: Day | null
      correctionNote: string | null
      /** It began elsewhere, and came from a spreadsheet with no contract. */
      imported: Generated<boolean>
      createdAt: Date
    }
  saleLines: PricedLot & { saleId: string; position: number; live: Generated<boolean> }
  saleBuyers: InOrg & { saleId: string; contactId: string; position: number; withdrawnOn: Day | null }
  saleEvents: Entity & {
    saleId: string
    fromStep: SaleStep | null
    toStep: SaleStep
    byUserId: string
    happenedOn: Day
    reason: CancelReason | null
    note: string | null
    position: number
    at: Date
  }
  saleRevisions: Entity & SaleTerms & { saleId: string; byUserId: string; effectiveOn: Day; at: Date }
  saleRevisionLines: PricedLot & { revisionId: string }
  saleRevisionBuyers: InOrg & { revisionId: string; contactId: string }
  templates: Entity &
    Versioned & {
      projectId: string | null
      name: string
      kind: TemplateKind
      language: Language
      isDefault: boolean
      body: string
      updatedAt: Date
    }
  documents: Entity &
    Versioned & {
      saleId: string
      kind: DocumentKind
      name: string
      templateId: string | null
      fileId: string | null
      status: DocumentStatus
      audience: Audience
      superseded: Generated<boolean>
      draft: Generated<boolean>
      /** The values that a generated PDF used, by their path. */
      mergeValues: Record<string, string | null> | null
      language: Language | null
      purpose: DocumentPurpose | null
      /** The one buyer that it is about. */
      contactId: string | null
      signedOn: Day | null
      dueOn: Day | null
      accepted: Generated<boolean>
      refusalReason: string | null
      byUserId: string
      createdAt: Date
    }
  messages: Entity & { saleId: string; authorId: string; text: string; audience: Audience; at: Date }
  notifications: Entity & {
    userId: string
    projectId: string | null
    event: NotificationEvent
    params: NotificationParams
    targetId: string
    byUserId: string | null
    read: Generated<boolean>
    at: Date
  }
  outbox: Entity & {
    userId: string | null
    contactId: string | null
    documentId: string | null
    kind: MailKind
    language: Language
    recipient: string
    replyTo: string | null
    subject: string
    body: string
    /** The screen that the mail links to. A secret one is erased once the mail has left or failed. */
    path: string | null
    /** A code that the mail ends with, erased in the same way. */
    secret: string | null
    /** Its attachment. */
    fileId: string | null
    status: MailStatus
    attempts: Generated<number>
    failure: string | null
    createdAt: Date
  }
  auditEntries: Entity & {
    byUserId: string
    action: AuditAction
    targetId: string
    changes: Record<string, { from: AuditValue; to: AuditValue }>
    at: Date
  }
}
