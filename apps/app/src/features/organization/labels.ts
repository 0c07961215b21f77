import type { LegalRules } from '@crm/domain/organization/contract'
import { t } from '@lingui/core/macro'
import type { Choice } from '../../ui/menu'

export function legalRulesChoices(): Choice<LegalRules>[] {
  return [
    {
      value: 'france',
      label: t`French off-plan law (VEFA)`,
      hint: t`Caps the deposit as the law does, and keeps a contract as a draft until its legal details and annexes are there.`,
    },
    {
      value: 'none',
      label: t`No national rules`,
      hint: t`Only the product’s own checks on prices, discounts and deposits.`,
    },
  ]
}
