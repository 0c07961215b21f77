import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Euro from 'lucide-react-native/icons/euro'
import Flag from 'lucide-react-native/icons/flag'
import HardHat from 'lucide-react-native/icons/hard-hat'
import KeyRound from 'lucide-react-native/icons/key-round'
import Wrench from 'lucide-react-native/icons/wrench'
import type { WorksTab } from '../../data/paths'
import { SectionToggle } from '../../ui/section-toggle'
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
      <SectionToggle<WorksTab>
        label={t`Works`}
        value={tab}
        onChange={onChange}
        choices={[
          { value: 'works', label: t`Stages`, icon: Flag },
          { value: 'payments', label: t`Payments`, icon: Euro },
          { value: 'news', label: t`News`, icon: HardHat },
          { value: 'handovers', label: t`Handovers`, icon: KeyRound },
          { value: 'snags', label: t`Snags`, icon: Wrench },
        ]}
      />

      <Section key={project.id} project={project} />
    </>
  )
}
