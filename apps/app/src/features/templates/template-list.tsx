import { listTemplates, type Template } from '@crm/domain/documents/template-contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { dayOfMoment, shortDay } from '../../data/dates'
import { paths } from '../../data/paths'
import { useList } from '../../data/queries'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { List } from '../../ui/list'
import { languageChoices } from '../accounts/labels'
import { templateKindLabel } from './labels'

export function TemplateList() {
  const list = useList(listTemplates, {})
  const projects = useList(listProjects, {}, { whole: true }).items
  const projectOf = ({ projectId }: Template) =>
    projectId === null ? t`All projects` : (projects?.find(({ id }) => id === projectId)?.name ?? '')
  const languageOf = ({ language }: Template) =>
    languageChoices.find(({ value }) => value === language)?.label ?? ''
  const chipOf = ({ isDefault }: Template) => isDefault && <Chip tone="green" label={t`Default`} />
  return (
    <List
      list={list}
      empty={{ icon: FileText, title: t`No templates yet` }}
      href={({ id }) => paths.template(id)}
      row={(template) => (
        <Item
          title={template.name}
          detail={[templateKindLabel(template.kind), languageOf(template), projectOf(template)].join(' · ')}
          trailing={chipOf(template)}
        />
      )}
      columns={[
        { title: t`Name`, flex: 4, strong: true, cell: ({ name }) => name },
        { title: t`Kind`, flex: 1.5, cell: ({ kind }) => templateKindLabel(kind) },
        { title: t`Language`, flex: 1.5, cell: languageOf },
        { title: t`Project`, flex: 3, cell: projectOf },
        { title: t`Edited`, flex: 1.5, cell: ({ updatedAt }) => shortDay(dayOfMoment(updatedAt)) },
        { title: t`Status`, flex: 1.5, cell: chipOf },
      ]}
    />
  )
}
