import type { Role } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'

export function roleLabel(role: Role): string {
  return { admin: t`Admin`, staff: t`Sales staff`, partner: t`Partner`, client: t`Buyer` }[role]
}
