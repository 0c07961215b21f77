import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card, Divided, Fact } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { ProjectPapers } from '../documents/project-papers'
import { ProjectPartners } from '../partners/project-partners'
import { contractParties, projectStatusChoices } from './forms/project-choices'
import { legalDetailLabel } from './labels'
import { MissingDetails } from './missing-details'
import { ProjectAnnexes } from './project-annexes'

export function ProjectDetails({ project, onAllot }: { project: Project; onAllot: () => void }) {
  const format = currentFormats()
  const town = [project.postcode, project.city].filter(Boolean).join(' ')
  const edit = project.actions.includes('edit') && (
    <Button icon={Pencil} label={t`Edit project`} href={paths.editProject(project.id)} />
  )
  return (
    <Stack gap={16} style={{ maxWidth: 760 }}>
      <MissingDetails missing={project.missingLegalDetails} />
      <Card title={t`Project`} action={edit}>
        <Divided>
          <Fact label={t`Status`}>
            {projectStatusChoices().find(({ value }) => value === project.status)?.label}
          </Fact>
          <Fact label={t`Address`}>{[project.address, town].filter(Boolean).join(', ')}</Fact>
          <Fact label={t`Delivery`}>{format.quarter(project.deliveryQuarter)}</Fact>
          {project.plannedDeedOn !== null && (
            <Fact label={t`Planned deed date`}>{format.longDay(project.plannedDeedOn)}</Fact>
          )}
          {project.worksAcceptedOn !== null && (
            <Fact label={t`Works accepted on`}>{format.longDay(project.worksAcceptedOn)}</Fact>
          )}
          {contractParties.map(
            (party) =>
              project[party] !== null && (
                <Fact key={party} label={legalDetailLabel(party)}>
                  {project[party]}
                </Fact>
              ),
          )}
        </Divided>
      </Card>
      <ProjectPartners projectId={project.id} onAllot={onAllot} />
      <ProjectAnnexes project={project} />
      <ProjectPapers project={project} />
    </Stack>
  )
}
