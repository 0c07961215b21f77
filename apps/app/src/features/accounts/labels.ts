import type { Role } from '@crm/domain/accounts/roles'
import type { Language } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import type { Choice } from '../../ui/menu'

export function roleLabel(role: Role): string {
  return { admin: t`Admin`, staff: t`Sales staff`, partner: t`Partner`, client: t`Buyer` }[role]
}

/** Each language is named in itself, so that it can be found from the other. */
export const languageChoices: Choice<Language>[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
]
