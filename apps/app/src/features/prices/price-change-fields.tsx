import type { changePrices } from '@crm/domain/stock/price-contract'
import { type PriceChange, roundings } from '@crm/domain/stock/prices'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useController, type UseFormReturn, useWatch } from 'react-hook-form'
import type { FormValues } from '../../data/forms'
import { currentFormats } from '../../platform/language'
import { Toggle } from '../../ui/filters'
import { NumberInput } from '../../ui/form/number-field'
import { SelectField } from '../../ui/form/select-field'
import { Columns, Row } from '../../ui/layout'

/** The sign is chosen and not typed, since a phone's number pad has none. */
export function PriceChangeFields({ form }: { form: UseFormReturn<FormValues<typeof changePrices>> }) {
  const { control } = form
  const [sign, setSign] = useState(1)
  const by = useWatch({ control, name: 'by' })
  const { field, fieldState } = useController({ control, name: 'value' })
  const size = typeof field.value === 'number' ? Math.abs(field.value) : null

  function turn(next: number) {
    setSign(next)
    if (size !== null) field.onChange(size * next)
  }

  function measure(next: PriceChange['by']) {
    if (next === by) return
    form.setValue('by', next)
    if (size !== null) field.onChange(null)
    // An amount is meant exactly, whereas a percentage leaves odd cents.
    if (!form.getFieldState('roundTo').isDirty)
      form.resetField('roundTo', { defaultValue: next === 'amount' ? 1 : 100_00 })
  }

  return (
    <>
      <Row wrap spread>
        <Toggle
          label={t`Direction`}
          choices={[
            { value: 1, label: t`Raise` },
            { value: -1, label: t`Lower` },
          ]}
          value={sign}
          onChange={turn}
        />
        <Toggle<PriceChange['by']>
          label={t`Percentage or amount`}
          choices={[
            { value: 'percent', label: t`In %` },
            { value: 'amount', label: t`In €` },
          ]}
          value={by}
          onChange={measure}
        />
      </Row>
      <Columns always>
        <NumberInput
          key={by}
          ref={field.ref}
          autoFocus
          kind={by === 'amount' ? 'money' : 'decimal'}
          label={sign > 0 ? t`Raise by` : t`Lower by`}
          suffix={by === 'percent' ? '%' : undefined}
          value={size}
          error={fieldState.error?.message}
          onChange={(typed) => field.onChange(typed === null ? null : typed * sign)}
          onBlur={field.onBlur}
        />
        <SelectField
          control={control}
          name="roundTo"
          label={t`Rounding`}
          choices={roundings.map((value) => ({ value, label: roundingLabel(value) }))}
        />
      </Columns>
    </>
  )
}

function roundingLabel(cents: number): string {
  const step = currentFormats().money(cents)
  return cents === 1 ? t`No rounding` : t`Nearest ${step}`
}
