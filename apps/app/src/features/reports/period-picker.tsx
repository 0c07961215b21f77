import { parseOptions, toFieldError } from '@crm/domain/fields'
import { getSalesReport } from '@crm/domain/reports/contract'
import { t } from '@lingui/core/macro'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { today } from '../../data/dates'
import { fieldErrorText } from '../../data/field-error-text'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { DayField } from '../../ui/form/day-field'
import { Columns } from '../../ui/layout'
import { MenuItem } from '../../ui/menu'
import { Popover } from '../../ui/popover'
import { useTheme } from '../../ui/theme'
import { type Period, type Preset, presets, type Span, spanOf } from './periods'

interface PeriodProps {
  period: Period
  onChange: (period: Period) => void
}

function periodLabel(period: Preset | 'custom'): string {
  return {
    month: t`This month`,
    quarter: t`This quarter`,
    year: t`This year`,
    lastQuarter: t`Last quarter`,
    twelveMonths: t`Last 12 months`,
    custom: t`Other dates`,
  }[period]
}

export function PeriodPicker({ period, onChange }: PeriodProps) {
  const [typing, setTyping] = useState(false)
  const current = typeof period === 'string' ? period : 'custom'
  return (
    <>
      <Popover
        title={t`Period`}
        trigger={(open, isOpen) => (
          <Button
            icon={Calendar}
            label={periodLabel(current)}
            aria-label={[t`Period`, periodLabel(current)].join(', ')}
            aria-expanded={isOpen}
            onPress={open}
          />
        )}
      >
        {(close) =>
          [...presets, 'custom' as const].map((choice) => (
            <MenuItem
              key={choice}
              role="radio"
              label={periodLabel(choice)}
              checked={choice === current}
              onPress={() => {
                close()
                if (choice === 'custom') setTyping(true)
                else onChange(choice)
              }}
            />
          ))
        }
      </Popover>
      {typing && <DatesDialog period={period} onChange={onChange} onClose={() => setTyping(false)} />}
    </>
  )
}

function DatesDialog({ period, onChange, onClose }: PeriodProps & { onClose: () => void }) {
  const { wide } = useTheme()
  const { control, handleSubmit, setError } = useForm<Span>({ defaultValues: spanOf(period, today()) })
  const submit = handleSubmit((span) => {
    const [fault] = getSalesReport.query.safeParse(span, parseOptions).error?.issues.map(toFieldError) ?? []
    if (fault) return setError(fault.field as keyof Span, { message: fieldErrorText(fault) })
    onChange(span)
    onClose()
  })
  return (
    <Dialog
      title={t`Other dates`}
      onClose={onClose}
      footer={<Button kind="primary" grow={!wide} label={t`Done`} onPress={() => void submit()} />}
    >
      <Columns>
        <DayField control={control} name="from" label={t`First day`} />
        <DayField control={control} name="to" label={t`Last day`} />
      </Columns>
    </Dialog>
  )
}
