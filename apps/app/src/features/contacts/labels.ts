import type { ContactSummary, MaritalStatus } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { t } from '@lingui/core/macro'

export function maritalStatusLabel(status: MaritalStatus): string {
  return {
    single: t`Single`,
    married: t`Married`,
    civilUnion: t`Civil union`,
    divorced: t`Divorced`,
    widowed: t`Widowed`,
  }[status]
}

export function howToReach({ email, phone }: Partial<Pick<ContactSummary, 'email' | 'phone'>>): string {
  return [phone && formatPhone(phone), email].filter(Boolean).join(' · ')
}
