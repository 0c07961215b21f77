import { listUsers } from '@crm/domain/accounts/user-contract'
import { t } from '@lingui/core/macro'
import { useList } from '../../data/queries'
import { ChoiceFilter } from '../../ui/filters'

export function PartnerFilter({ value, onChange }: { value?: string; onChange: (id?: string) => void }) {
  const partners = useList(listUsers, { query: { role: 'partner' } }, { whole: true }).items ?? []
  return (
    <ChoiceFilter
      single
      label={t`Partner`}
      choices={partners.map(({ id, name }) => ({ value: id, label: name }))}
      values={value ? [value] : []}
      onChange={([chosen]) => onChange(chosen)}
    />
  )
}
