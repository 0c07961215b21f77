import type { Audience } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'

export function audienceLabel(audience: Audience): string {
  return {
    team: t`Team only`,
    partner: t`Team and partner`,
    buyer: t`Team and buyer`,
    all: t`Everyone on the sale`,
  }[audience]
}
