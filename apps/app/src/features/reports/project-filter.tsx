import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { useList } from '../../data/queries'
import { ChoiceFilter } from '../../ui/filters'

export function ProjectFilter({ value, onChange }: { value?: string; onChange: (id?: string) => void }) {
  const projects = useList(listProjects, {}, { whole: true }).items ?? []
  return (
    <ChoiceFilter
      single
      label={t`Project`}
      choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
      values={value ? [value] : []}
      onChange={([chosen]) => onChange(chosen)}
    />
  )
}
