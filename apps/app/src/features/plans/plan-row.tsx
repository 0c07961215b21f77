import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import X from 'lucide-react-native/icons/x'
import { memo } from 'react'
import { useInputStyles } from '../../ui/form/input-styles'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { MenuItem } from '../../ui/menu'
import { Popover } from '../../ui/popover'
import { Text, type TextProps } from '../../ui/text'
import { Touchable } from '../../ui/touchable'
import { typeAndSurface } from '../stock/labels'
import { UnitChoices } from '../stock/unit-choices'
import type { PlanFile } from './plan-uploads'

interface PlanRowProps {
  plan: PlanFile
  units: UnitSummary[]
  locked: boolean
  onAssign: (id: number, unit: UnitSummary | null) => void
}

export const PlanRow = memo(function PlanRow(props: PlanRowProps) {
  const { file, unit, state } = props.plan
  const [color, outcome] = outcomeOf(props.plan)
  return (
    <Row role="group" aria-label={file.name} gap={12} style={{ paddingVertical: 8 }}>
      <Stack grow>
        <Text>{file.name}</Text>
        <Text size="small" color={color}>
          {outcome}
        </Text>
      </Stack>
      {state === 'saved' && (
        <Row style={{ maxWidth: '50%' }}>
          <Text strong>{unit?.lot}</Text>
          <Icon glyph={CircleCheck} color="green" />
        </Row>
      )}
      {state !== 'saved' && state !== 'unfit' && <LotPicker {...props} />}
    </Row>
  )
})

function outcomeOf({ state, failure, unit, candidates }: PlanFile): [TextProps['color'], string] {
  if (failure) return ['red', failure]
  if (state === 'saved') return ['green', unit?.planUrl ? t`Plan replaced` : t`Plan added`]
  if (state === 'sending') return ['muted', t`Uploading…`]
  if (unit) return unit.planUrl ? ['amber', t`Replaces the current plan`] : ['muted', t`New plan`]
  const lots = candidates.map(({ lot }) => lot).join(', ')
  return [
    'muted',
    lots ? t`Perhaps ${lots}. Left out until you choose.` : t`No lot in its name. Left out until you choose.`,
  ]
}

function LotPicker({ plan: { id, file, unit, candidates }, units, locked, onAssign }: PlanRowProps) {
  const styles = useInputStyles()
  const shown = unit?.lot ?? t`Choose…`
  const trigger = (open: () => void, isOpen: boolean) => (
    <Touchable
      aria-label={`${t`Lot`}, ${shown}`}
      aria-expanded={isOpen}
      disabled={locked}
      onPress={open}
      style={[styles.frame, locked && styles.locked, { width: 120 }]}
    >
      <Text strong={unit !== null} color={unit ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
        {shown}
      </Text>
      <Icon glyph={ChevronDown} color="muted" size={16} />
    </Touchable>
  )
  return (
    <Popover title={file.name} trigger={trigger}>
      {(close) => {
        function choose(chosen: UnitSummary | null) {
          close()
          onAssign(id, chosen)
        }
        const likely = (one: UnitSummary) => Number(candidates.some((candidate) => candidate.id === one.id))
        return (
          <>
            {unit && <MenuItem label={t`Leave this file out`} icon={X} onPress={() => choose(null)} />}
            <UnitChoices
              units={[...units].sort((a, b) => likely(b) - likely(a))}
              label={(one) => `${one.lot} · ${typeAndSurface(one)}`}
              onChoose={choose}
            />
          </>
        )
      }}
    </Popover>
  )
}
