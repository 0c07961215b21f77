import type { CommissionBase } from '@crm/domain/partners/commission'
import { t } from '@lingui/core/macro'

export function baseLabel(base: CommissionBase): string {
  return { beforeVat: t`Price before VAT`, withVat: t`Price with VAT` }[base]
}

export function noPartners(): string {
  return t`Share this project with a partner first, in Users.`
}
