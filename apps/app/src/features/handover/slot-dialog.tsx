import { bookSlot, type Handover } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { useController } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { Toggle } from '../../ui/filters'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { fullDay } from './labels'

interface SlotDialogProps {
  saleId: string
  slots: Handover['freeSlots']
  onClose: () => void
}

export function SlotDialog({ saleId, slots, onClose }: SlotDialogProps) {
  const form = useRouteForm(bookSlot, {
    params: { id: saleId },
    defaultValues: { slotId: null },
    onDone() {
      toast.success(t`Appointment booked`)
      onClose()
    },
  })
  const { field } = useController({ control: form.control, name: 'slotId' })
  return (
    <FormDialog
      title={t`Choose a time`}
      form={{ ...form, unsaved: false }}
      submit={{ label: t`Book this time`, disabled: !slots.some(({ id }) => id === field.value) }}
      onClose={onClose}
    >
      {[...new Set(slots.map(({ on }) => on))].map((day) => (
        <Field key={day} label={fullDay(day)}>
          <Toggle
            label={fullDay(day)}
            choices={slots.filter(({ on }) => on === day).map(({ id, time }) => ({ value: id, label: time }))}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      ))}
    </FormDialog>
  )
}
