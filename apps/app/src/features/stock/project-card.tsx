import type { ProjectSummary } from '@crm/domain/stock/project-contract'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo } from 'react'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Card } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { radius } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { Counts, CountsBar, progressLabel, withheldLabel } from './counts'
import { ProjectStatusChip } from './status-chips'

export const ProjectCard = memo(function ProjectCard({ project }: { project: ProjectSummary }) {
  const facts = [project.city, currentFormats().quarter(project.deliveryQuarter), withheldLabel(project)]
  return (
    <Touchable
      href={paths.project(project.id)}
      feedback="fade"
      style={{ flexGrow: 1, borderRadius: radius.card }}
    >
      <Card gap={10} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <Row>
          <Stack grow>
            <Row wrap style={{ rowGap: 0 }}>
              <Text heading={2} size="large" numberOfLines={2}>
                {project.name}
              </Text>
              <ProjectStatusChip status={project.status} />
            </Row>
            <Text size="small" color="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Text strong>{progressLabel(project)}</Text>
          <Icon glyph={ChevronRight} />
        </Row>
        <Stack gap={8}>
          <CountsBar project={project} />
          <Counts counts={project.counts} />
        </Stack>
      </Card>
    </Touchable>
  )
})
