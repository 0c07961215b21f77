import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import type { WorksTab } from '../../data/paths'
import { FilterBar, Toggle } from '../../ui/filters'
import { ProjectPayments } from './payments/project-payments'
import { ProjectNews } from './project-news'
import { ProjectSnags } from './project-snags'
import { ProjectSchedule } from './schedule/project-schedule'
import { ProjectSlots } from './slots/project-slots'

const SECTIONS = {
  works: ProjectSchedule,
  payments: ProjectPayments,
  news: ProjectNews,
  handovers: ProjectSlots,
  snags: ProjectSnags,
}

interface ProjectWorksProps {
  project: Project
  tab: WorksTab
  onChange: (tab: WorksTab) => void
}

export function ProjectWorks({ project, tab, onChange }: ProjectWorksProps) {
  const Section = SECTIONS[tab]
  return (
    <>
      <FilterBar>
        <Toggle<WorksTab>
          label={t`Works`}
          value={tab}
          onChange={onChange}
          choices={[
            { value: 'works', label: t`Stages` },
            { value: 'payments', label: t`Payments` },
            { value: 'news', label: t`News` },
            { value: 'handovers', label: t`Handovers` },
            { value: 'snags', label: t`Snags` },
          ]}
        />
      </FilterBar>
      <Section key={project.id} project={project} />
    </>
  )
}
