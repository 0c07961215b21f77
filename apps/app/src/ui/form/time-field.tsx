import { t } from '@lingui/core/macro'
import { type FieldValues, useWatch } from 'react-hook-form'
import type { FieldProps } from './field'
import { SelectField } from './select-field'

const OFFICE_HOURS = Array.from({ length: 12 }, (_, index) => String(8 + index).padStart(2, '0'))
const QUARTERS = OFFICE_HOURS.flatMap((hour) => ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`))

/** The optional time of an appointment, by the quarter of an hour. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const current: string | null = useWatch({ control: props.control, name: props.name })
  const times = [...new Set(QUARTERS.concat(current ?? []))].sort()
  const choices = [{ value: null, label: t`Not set yet` }, ...times.map((value) => ({ value, label: value }))]
  return <SelectField {...props} choices={choices} />
}
