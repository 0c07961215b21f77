import { roles } from '@crm/domain/accounts/roles'
import type { AuditAction, AuditEntry, AuditSubject, AuditValue } from '@crm/domain/audit/contract'
import { t } from '@lingui/core/macro'
import { mergeFieldLabel } from '../../data/merge-field-text'
import { currentFormats } from '../../platform/language'
import { languageChoices, roleLabel } from '../accounts/labels'
import { legalRulesChoices } from '../organization/labels'
import { projectStatusChoices } from '../stock/forms/project-choices'

export function auditSubjectLabel(subject: AuditSubject): string {
  return {
    signIns: t`Sign-ins`,
    users: t`Users`,
    prices: t`Prices`,
    settings: t`Settings`,
    templates: t`Templates`,
    buyers: t`Buyers`,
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
  }
  return labels[field] ?? mergeFieldLabel(field)
}

export function auditValueText(field: string, value: AuditValue): string {
  const format = currentFormats()
  if (value === null) return '—'
  if (Array.isArray(value)) return value.join(', ') || '—'
  if (typeof value === 'boolean') return value ? t`Yes` : t`No`
  if (typeof value === 'number')
    return field === 'price'
      ? format.money(value)
      : field === 'vatRate'
        ? format.percent(value)
        : String(value)
  if (field === 'deliveryQuarter') return format.quarter(value)
  if (field === 'plannedDeedOn') return format.longDay(value)
  const choices: Record<string, { value: string; label: string }[] | undefined> = {
    role: roles.map((role) => ({ value: role, label: roleLabel(role) })),
    projects: [{ value: 'all', label: t`All projects` }],
    status: projectStatusChoices(),
    language: languageChoices,
    legalRules: legalRulesChoices(),
  }
  return choices[field]?.find((choice) => choice.value === value)?.label ?? value
}

export function changesText({ changes }: AuditEntry): string {
  return changes
    .map(({ field, from, to }) =>
      field === 'body'
        ? auditFieldLabel(field)
        : `${auditFieldLabel(field)} ${auditValueText(field, from)} → ${auditValueText(field, to)}`,
    )
    .join(' · ')
}
