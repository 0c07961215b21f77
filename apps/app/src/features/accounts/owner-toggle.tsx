import { isTeam } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'
import { useMe } from '../../data/me'
import { Toggle } from '../../ui/filters'

type Owner = 'mine' | 'all'

/** A partner has no such choice: all that they see is theirs. */
export function OwnerToggle(props: { value: Owner; onChange: (owner: Owner) => void }) {
  if (!isTeam(useMe())) return null
  return (
    <Toggle<Owner>
      {...props}
      label={t`Owner`}
      choices={[
        { value: 'mine', label: t`Mine` },
        { value: 'all', label: t`All` },
      ]}
    />
  )
}
