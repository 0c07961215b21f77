import { allotUnits, listProjectPartners } from '@crm/domain/partners/contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useController } from 'react-hook-form'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useRead } from '../../data/queries'
import { toast } from '../../platform/toast'
import { Tick } from '../../ui/form/choice-field'
import { DayField } from '../../ui/form/day-field'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { Loaded } from '../../ui/states'
import { SelectedLots, useSelectedLots } from '../prices/selected-lots'
import { noPartners } from './labels'

interface AllotProps {
  units: UnitSummary[]
  onDone: () => void
  onClose: () => void
}

export function AllotDialog({ projectId, units, onDone, onClose }: AllotProps & { projectId: string }) {
  const selected = useSelectedLots(units)
  const read = useRead(listProjectPartners, { params: { id: projectId } })
  const form = useRouteForm(allotUnits, {
    defaultValues: { unitIds: selected.ids, partnerIds: [] },
    onDone() {
      toast.success(t`Units allotted`)
      onDone()
    },
  })
  const { field, fieldState } = useController({ control: form.control, name: 'partnerIds' })
  const chosen = field.value
  return (
    <FormDialog
      title={t`Allot units`}
      form={form}
      submit={{ label: t`Allot units`, disabled: selected.ids.length === 0 || chosen.length === 0 }}
      onClose={onClose}
    >
      <SelectedLots
        {...selected}
        effect={t`Other partners will not see them, and sales staff cannot take them. This replaces any earlier allotment.`}
      />
      <DayField control={form.control} name="until" label={t`Last day`} min={today()} />
      <Loaded read={read}>
        {({ partners }) => (
          <Field
            label={t`Partners`}
            hint={partners.length === 0 ? noPartners() : undefined}
            error={fieldState.error?.message}
          >
            {partners.map(({ id, name }) => (
              <Tick
                key={id}
                label={name}
                checked={chosen.includes(id)}
                onChange={(on) =>
                  field.onChange(on ? [...chosen, id] : chosen.filter((other) => other !== id))
                }
              />
            ))}
          </Field>
        )}
      </Loaded>
    </FormDialog>
  )
}

export function EndAllotmentDialog({ units, onDone, onClose }: AllotProps) {
  const selected = useSelectedLots(units)
  const form = useRouteForm(allotUnits, {
    defaultValues: { unitIds: selected.ids, partnerIds: [], until: today() },
    onDone() {
      toast.success(t`Allotment ended`)
      onDone()
    },
  })
  const label = t`End the allotment`
  return (
    <FormDialog
      title={label}
      form={form}
      submit={{ label, disabled: selected.ids.length === 0 }}
      onClose={onClose}
    >
      <SelectedLots {...selected} effect={t`The team and the project’s partners can sell again at once.`} />
    </FormDialog>
  )
}
