import { getSchedule, type Schedule } from '@crm/domain/payments/schedule-contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { plural, t } from '@lingui/core/macro'
import HardHat from 'lucide-react-native/icons/hard-hat'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useRead } from '../../../data/queries'
import { currentFormats } from '../../../platform/language'
import { Button } from '../../../ui/button'
import { Card, Divided, Fact } from '../../../ui/card'
import { EmptyState, Loaded } from '../../../ui/states'
import { Column } from '../column'
import { ScheduleDialog } from './schedule-dialog'
import { isReachedEverywhere, StageRow } from './stage-row'

export function ProjectSchedule({ project }: { project: Project }) {
  const read = useRead(getSchedule, { params: { id: project.id } })
  const [editing, setEditing] = useState(false)
  const edit = project.actions.includes('edit') && { writes: true, onPress: () => setEditing(true) }
  return (
    <Column>
      <Loaded read={read}>
        {(schedule) => (
          <>
            {schedule.stages.length > 0 ? (
              <Card
                title={t`Payment schedule`}
                action={edit && <Button icon={Pencil} label={t`Edit`} {...edit} />}
              >
                <Stages project={project} schedule={schedule} />
              </Card>
            ) : (
              <Card>
                <EmptyState
                  icon={HardHat}
                  title={t`No payment schedule yet`}
                  text={t`An admin sets the share of the price that buyers pay at each stage of the works.`}
                  action={edit && { label: t`Start from the usual schedule`, ...edit }}
                />
              </Card>
            )}
            {editing && (
              <ScheduleDialog projectId={project.id} schedule={schedule} onClose={() => setEditing(false)} />
            )}
          </>
        )}
      </Loaded>
    </Column>
  )
}

function Stages({ project, schedule }: { project: Project; schedule: Schedule }) {
  const { stages, callDueDays: days, lateInterestPercent } = schedule
  const lastReached = stages.findLastIndex((stage) => isReachedEverywhere(stage, project))

  return (
    <Divided>
      {stages.map((stage, index) => (
        <StageRow
          key={stage.id}
          project={project}
          stage={stage}
          passed={index <= lastReached}
          next={index === lastReached + 1}
        />
      ))}
      <Fact label={t`Time to pay`}>{plural(days, { one: '# day', other: '# days' })}</Fact>
      <Fact label={t`Monthly late interest`}>
        {lateInterestPercent === null ? t`No clause` : currentFormats().percent(lateInterestPercent)}
      </Fact>
    </Divided>
  )
}
