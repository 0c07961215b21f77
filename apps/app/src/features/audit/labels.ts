import { roles } from '@crm/domain/accounts/roles'
import type { AuditAction, AuditEntry, AuditSubject, AuditValue } from '@crm/domain/audit/contract'
import { plural, t } from '@lingui/core/macro'
import { mergeFieldLabel } from '../../data/merge-field-text'
import { currentFormats } from '../../platform/language'
import { languageChoices, roleLabel } from '../accounts/labels'
import { recordedDayLabels } from '../follow-up/labels'
import { delayLabels, legalRulesChoices } from '../organization/labels'
import { financingChoices } from '../sales/labels'
import { projectStatusChoices } from '../stock/forms/project-choices'

export function auditSubjectLabel(subject: AuditSubject): string {
  return {
    signIns: t`Sign-ins`,
    users: t`Users`,
    prices: t`Prices`,
    settings: t`Settings`,
    templates: t`Templates`,
    buyers: t`Buyers`,
    payments: t`Payments`,
    data: t`Imports and exports`,
  }[subject]
}

export function auditActionLabel(action: AuditAction): string {
  return {
    signedIn: t`Signed in`,
    userInvited: t`User invited`,
    userEdited: t`User edited`,
    invitationRevoked: t`Invitation revoked`,
    passwordResetIssued: t`Reset link made`,
    passwordChanged: t`Password changed`,
    portfolioHandedOver: t`Work handed over`,
    unitCreated: t`Unit added`,
    unitRepriced: t`Price changed`,
    unitDeleted: t`Unit deleted`,
    organizationEdited: t`Settings changed`,
    projectEdited: t`Project edited`,
    templateCreated: t`Template added`,
    templateEdited: t`Template edited`,
    templateDeleted: t`Template deleted`,
    followUpRecorded: t`Sale’s follow-up recorded`,
    saleChanged: t`Sale changed`,
    scheduleSet: t`Payment schedule set`,
    stageReached: t`Stage reached`,
    stageWithdrawn: t`Stage withdrawn`,
    bankAccountSet: t`Bank account set`,
    unitsAllotted: t`Units allotted`,
    commissionRateSet: t`Commission rate set`,
    commissionPaid: t`Commission payment recorded`,
    apiKeyCreated: t`API key made`,
    apiKeyDeleted: t`API key revoked`,
    webhookCreated: t`Webhook added`,
    webhookDeleted: t`Webhook deleted`,
    contactAnonymized: t`Person anonymized`,
    contactsMerged: t`Contacts merged`,
    dataImported: t`Data imported`,
    dataExported: t`Data exported`,
    buyerEmailChanged: t`Buyer’s e-mail changed`,
  }[action]
}

export function auditFieldLabel(field: string): string {
  const labels: Record<string, string | undefined> = {
    role: t`Role`,
    active: t`Active`,
    optionQuota: t`Option quota`,
    projects: t`Projects`,
    colleague: t`Colleague`,
    status: t`Status`,
    optionDays: t`An option lasts`,
    registrationDays: t`A registration lasts`,
    timeZone: t`Time zone`,
    language: t`Language of documents`,
    legalRules: t`Legal rules`,
    body: t`Text`,
    isDefault: t`Default`,
    created: t`Lines created`,
    updated: t`Lines updated`,
    file: t`File`,
    rows: t`Rows`,
    papers: t`Documents asked of buyers`,
    deedAppointmentTime: t`Time`,
    ...recordedDayLabels(),
    ...Object.fromEntries(Object.entries(delayLabels()).map(([name, label]) => [`${name}Days`, label])),
  }
  return labels[field] ?? mergeFieldLabel(field)
}

export function auditValueText(field: string, value: AuditValue): string {
  const format = currentFormats()
  if (value === null) return '—'
  if (Array.isArray(value)) return value.join(', ') || '—'
  if (typeof value === 'boolean') return value ? t`Yes` : t`No`
  if (typeof value === 'number') return numberText(field, value)
  if (field === 'deliveryQuarter') return format.quarter(value)
  if (/(On|Until)$/.test(field)) return format.longDay(value)
  const choices: Record<string, { value: string; label: string }[] | undefined> = {
    role: roles.map((role) => ({ value: role, label: roleLabel(role) })),
    projects: [{ value: 'all', label: t`All projects` }],
    status: projectStatusChoices(),
    language: languageChoices,
    financing: financingChoices(),
    legalRules: legalRulesChoices(),
  }
  return choices[field]?.find((choice) => choice.value === value)?.label ?? value
}

function numberText(field: string, count: number): string {
  if (['price', 'discount', 'deposit', 'loanAmount'].includes(field)) return currentFormats().money(count)
  if (field === 'vatRate') return currentFormats().percent(count)
  return field.endsWith('Days')
    ? plural(count, { one: '# day', other: '# days' })
    : currentFormats().number(count)
}

export function changesText({ action, changes }: AuditEntry): string {
  // What was added has no before, and what was deleted no after.
  const hasOneSide = /(Created|Invited|Deleted|HandedOver|Imported|Exported)$/.test(action)
  return changes
    .map(({ field, from, to }) => {
      const label = auditFieldLabel(field)
      const values = (
        hasOneSide || (action === 'followUpRecorded' && from === null) ? [to ?? from] : [from, to]
      )
        .map((value) => auditValueText(field, value))
        .join(' → ')
      return field === 'body' ? label : t`${label}: ${values}`
    })
    .join(' · ')
}
