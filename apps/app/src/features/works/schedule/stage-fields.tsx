import { worksMilestones } from '@crm/domain/payments/schedule'
import type { setSchedule } from '@crm/domain/payments/schedule-contract'
import { t } from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'
import Flag from 'lucide-react-native/icons/flag'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash-2'
import { type Control, useController } from 'react-hook-form'
import type { FormValues } from '../../../data/forms'
import { NumberField } from '../../../ui/form/number-field'
import { TextField } from '../../../ui/form/text-field'
import { Row, Stack } from '../../../ui/layout'
import { ActionMenu } from '../../../ui/menu'
import { makeStyles } from '../../../ui/theme'
import { milestoneLabel } from '../labels'

interface StageFieldsProps {
  control: Control<FormValues<typeof setSchedule>>
  index: number
  /** The schedule's problem is about this stage. */
  faulty: boolean
  onInsert: () => void
  onRemove: (() => void) | false
}

export function StageFields({ control, index, faulty, onInsert, onRemove }: StageFieldsProps) {
  const styles = useStyles()
  const { field: milestone } = useController({ control, name: `stages.${index}.milestone` })
  const rank = index + 1
  const label = t`Stage ${rank}`
  return (
    <Row role="group" aria-label={label} align="flex-start">
      <Stack grow>
        <TextField
          control={control}
          name={`stages.${index}.name`}
          label={label}
          hint={milestone.value ? milestoneLabel(milestone.value) : undefined}
        />
      </Stack>
      <Stack style={styles.share}>
        <NumberField
          control={control}
          name={`stages.${index}.cumulativePercent`}
          kind="decimal"
          label={t`Total`}
          suffix="%"
          error={faulty ? t`To correct` : undefined}
        />
      </Stack>
      <Stack style={styles.menu}>
        <ActionMenu
          actions={[
            { label: t`Add a stage before`, icon: Plus, onPress: onInsert },
            ...[null, ...worksMilestones].map((value) => ({
              label: milestoneLabel(value),
              icon: value === milestone.value ? Check : Flag,
              onPress: () => milestone.onChange(value),
            })),
            onRemove && { label: t`Delete`, icon: Trash, danger: true, onPress: onRemove },
          ]}
        />
      </Stack>
    </Row>
  )
}

const useStyles = makeStyles(({ fontSize }) => ({
  share: { width: 84 },
  // Level with the inputs, under their labels.
  menu: { marginTop: fontSize + 10, marginHorizontal: -4 },
}))
