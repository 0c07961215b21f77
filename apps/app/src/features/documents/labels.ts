import type { Role } from '@crm/domain/accounts/roles'
import type { Audience } from '@crm/domain/documents/contract'
import { audiencesOf, reaches } from '@crm/domain/documents/policy'
import type { Sale } from '@crm/domain/sales/contract'
import type { Papers } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import type { Choice } from '../../ui/menu'

export function audienceLabel(audience: Audience): string {
  return {
    team: t`Team only`,
    partner: t`Team and partner`,
    buyer: t`Team and buyer`,
    all: t`Everyone on the sale`,
  }[audience]
}

/** The narrowest first. A sale with no partner has no audience with one. */
export function audienceChoices(role: Role, { partner }: Pick<Sale, 'partner'>): Choice<Audience>[] {
  return audiencesOf[role]
    .filter((audience) => partner || !reaches(audience, 'partner'))
    .map((value) => ({ value, label: audienceLabel(value) }))
}

export function restartWarning(): string {
  return t`This document is being signed online. The signatures given so far will no longer count, and each buyer will be asked to sign the new version.`
}

export function askedOfChoices(): Choice<Papers[number]['of']>[] {
  return [
    { value: 'sale', label: t`Once for the sale` },
    { value: 'eachBuyer', label: t`For each buyer` },
    { value: 'loan', label: t`Only with a loan` },
  ]
}
