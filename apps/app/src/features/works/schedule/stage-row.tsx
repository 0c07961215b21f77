import type { Schedule } from '@crm/domain/payments/schedule-contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Flag from 'lucide-react-native/icons/flag'
import { useState } from 'react'
import { currentFormats } from '../../../platform/language'
import { Button } from '../../../ui/button'
import { Chip } from '../../../ui/chip'
import { Row, Stack } from '../../../ui/layout'
import { ActionMenu } from '../../../ui/menu'
import { Text } from '../../../ui/text'
import { makeStyles, useTheme } from '../../../ui/theme'
import { ReachDialog } from './reach-dialog'
import { ReachLine } from './reach-line'

type Stage = Schedule['stages'][number]

const isReachedIn = ({ reaches }: Stage, place: string | null) =>
  reaches.some(({ building }) => building === place)

export function isReachedEverywhere(stage: Stage, { buildings }: Project): boolean {
  return (
    isReachedIn(stage, null) || (buildings.length > 0 && buildings.every((each) => isReachedIn(stage, each)))
  )
}

interface StageRowProps {
  project: Project
  stage: Stage
  /** The whole project is at this stage or beyond. */
  passed: boolean
  next: boolean
}

export function StageRow({ project, stage, passed, next }: StageRowProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const [marking, setMarking] = useState(false)
  const mark = project.actions.includes('edit') &&
    !isReachedIn(stage, null) && {
      label: t`Mark as reached`,
      icon: Flag,
      writes: true,
      onPress: () => setMarking(true),
    }
  const button = next && mark && <Button kind="primary" {...mark} />
  return (
    <Stack role="group" aria-label={stage.name} style={styles.stage}>
      <Row style={styles.title}>
        <Text strong color={passed || next ? 'text' : 'muted'} style={styles.share}>
          {currentFormats().percent(stage.cumulativePercent)}
        </Text>
        <Stack grow>
          <Text strong={passed || next}>{stage.name}</Text>
          {!stage.current && <Text size="small" color="muted">{t`Only for earlier deeds`}</Text>}
        </Stack>
        {passed ? (
          <Chip tone="green" label={t`Reached`} />
        ) : (
          stage.reaches.length > 0 && <Chip tone="amber" label={t`In part`} />
        )}
        {wide && button}
        {!next && <ActionMenu actions={[mark]} />}
      </Row>
      <Stack style={styles.beneath}>
        {stage.reaches.map((reach) => (
          <ReachLine key={reach.id} stageName={stage.name} reach={reach} />
        ))}
        {!wide && button && <Stack style={styles.button}>{button}</Stack>}
      </Stack>
      {marking && (
        <ReachDialog
          projectId={project.id}
          stage={stage}
          buildings={
            project.buildings.length > 1 ? project.buildings.filter((each) => !isReachedIn(stage, each)) : []
          }
          onClose={() => setMarking(false)}
        />
      )}
    </Stack>
  )
}

const SHARE_WIDTH = 48

const useStyles = makeStyles(() => ({
  stage: { paddingVertical: 4 },
  title: { minHeight: 36 },
  share: { minWidth: SHARE_WIDTH, flexShrink: 0 },
  beneath: { paddingLeft: SHARE_WIDTH + 8 },
  button: { paddingTop: 4, paddingBottom: 8 },
}))
