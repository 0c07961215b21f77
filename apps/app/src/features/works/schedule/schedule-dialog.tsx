import { scheduleProblem, usualSchedule } from '@crm/domain/payments/schedule'
import { type Schedule, setSchedule } from '@crm/domain/payments/schedule-contract'
import { t } from '@lingui/core/macro'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useFieldArray, useWatch } from 'react-hook-form'
import { problemText } from '../../../data/error-text'
import { useRouteForm } from '../../../data/forms'
import { useMe } from '../../../data/me'
import { currentLanguage } from '../../../platform/language'
import { Button } from '../../../ui/button'
import { FormDialog } from '../../../ui/form/form'
import { NumberField } from '../../../ui/form/number-field'
import { Columns, Row, Stack } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { StageFields } from './stage-fields'

interface ScheduleDialogProps {
  projectId: string
  schedule: Schedule
  onClose: () => void
}

export function ScheduleDialog({ projectId, schedule, onClose }: ScheduleDialogProps) {
  const { legalRules } = useMe().organization
  const usual = usualSchedule(currentLanguage())
  const saved = schedule.stages.flatMap(({ current, reaches: _, ...stage }) => (current ? stage : []))
  const form = useRouteForm(setSchedule, {
    params: { id: projectId },
    defaultValues: { ...schedule, stages: saved.length > 0 ? saved : usual },
    fieldOf: { interest_over_legal_cap: 'lateInterestPercent' },
    onDone: onClose,
  })
  const { control } = form
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'stages' })
  const stages = useWatch({ control, name: 'stages' })
  // A share that is blank or no number has its own error.
  const problem = stages.every((stage) => stage.cumulativePercent > 0)
    ? scheduleProblem(stages, legalRules)
    : null
  const faultyName = problem && 'stage' in problem ? problem.stage : null

  function insertBefore(index: number) {
    const shareAt = (rank: number) => stages[rank]?.cumulativePercent || 0
    const cumulativePercent = Math.floor((shareAt(index - 1) + shareAt(index)) / 2)
    insert(index, { name: '', milestone: null, cumulativePercent })
  }

  return (
    <FormDialog
      title={t`Payment schedule`}
      form={problem ? { ...form, failure: problemText(problem), submit: () => {} } : form}
      submit={{ label: t`Save`, disabled: problem !== null }}
      onClose={onClose}
    >
      <Text color="muted">{t`Each share is the total called by that stage. A sale keeps the schedule that it was deeded with.`}</Text>
      <Stack gap={12}>
        {fields.map(({ id }, index) => (
          <StageFields
            key={id}
            control={control}
            index={index}
            faulty={stages[index]?.name === faultyName}
            onInsert={() => insertBefore(index)}
            onRemove={fields.length > 1 && (() => remove(index))}
          />
        ))}
      </Stack>
      <Row>
        <Button icon={RotateCcw} label={t`Start from the usual schedule`} onPress={() => replace(usual)} />
      </Row>
      <Columns>
        <NumberField
          control={control}
          name="callDueDays"
          kind="integer"
          label={t`Time to pay`}
          suffix={t`days`}
        />
        <NumberField
          control={control}
          name="lateInterestPercent"
          kind="decimal"
          label={t`Monthly late interest`}
          suffix="%"
          placeholder={t`No clause`}
        />
      </Columns>
    </FormDialog>
  )
}
