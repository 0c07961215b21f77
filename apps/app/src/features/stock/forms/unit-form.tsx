import type { Project } from '@crm/domain/stock/project-contract'
import { createUnit, editUnit, newUnit, setPlan, type Unit } from '@crm/domain/stock/unit-contract'
import { DEFAULT_VAT_RATE, isAnnex } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { useRef, useState } from 'react'
import { useWrite } from '../../../data/actions'
import { errorText } from '../../../data/error-text'
import { useRouteForm } from '../../../data/forms'
import { paths } from '../../../data/paths'
import type { PickedFile } from '../../../platform/files'
import { toast } from '../../../platform/toast'
import { Button } from '../../../ui/button'
import { Card } from '../../../ui/card'
import { FormScreen } from '../../../ui/form/form-screen'
import { PlanField } from './plan-field'
import { UnitFields, type UnitValues, WithholdFields } from './unit-fields'

interface UnitFormProps {
  project: Project
  unit?: Unit
  onSaved: (unit: Unit) => void
}

/** Adds a unit to the project, or edits the one given. */
export function UnitForm({ project, unit: given, onSaved }: UnitFormProps) {
  // A new unit whose plan was refused is already saved, so the form goes on as its edit.
  const [created, setCreated] = useState<Unit>()
  const unit = given ?? created
  const [plan, setPlanFile] = useState<PickedFile | null>(null)
  const [planUnsent, setPlanUnsent] = useState(false)
  const [planError, setPlanError] = useState<string>()
  const upload = useWrite(setPlan)
  const addsAnother = useRef(false)

  const form = useRouteForm(unit ? editUnit : createUnit, {
    resumable: true,
    params: { id: unit?.id ?? project.id },
    defaultValues:
      unit ?? blankUnit({ building: project.buildings.length === 1 ? project.buildings[0] : null }),
    schema: newUnit,
    fieldOf: { lot_number_in_use: 'lot' },
    onDone: (saved): void => void finish(saved),
  })

  async function finish(saved: Unit) {
    setPlanUnsent(false)
    try {
      if (plan) await upload.send({ params: { id: saved.id }, file: plan })
    } catch (error) {
      const reason = errorText(error)
      setCreated(saved)
      form.reset(saved)
      return setPlanError(t`The unit is saved, but not its plan. ${reason}`)
    }
    const { lot } = saved
    toast.success(t`Lot ${lot} saved`)
    if (!addsAnother.current) return onSaved(saved)
    setPlanFile(null)
    form.reset(
      blankUnit({ building: saved.building, floor: saved.floor, type: saved.type, vatRate: saved.vatRate }),
    )
  }

  function submit(another: boolean) {
    if (upload.pending) return
    addsAnother.current = another
    const type = form.getValues('type')
    // What was typed under another type is hidden now: it must neither be saved nor block the form.
    if (type && isAnnex(type)) {
      form.setValue('outdoorM2', null)
      form.setValue('orientation', null)
      form.setValue('surfaceM2', form.getValues('surfaceM2') ?? 0)
    } else form.setValue('homeId', null)
    form.submit()
  }

  const lot = unit?.lot
  return (
    <FormScreen
      title={lot ? t`Edit lot ${lot}` : t`Add unit`}
      back={{ label: project.name, href: paths.project(project.id) }}
      form={{
        ...form,
        unsaved: form.unsaved || planUnsent,
        pending: form.pending || upload.pending,
        progress: upload.progress,
        submit: () => submit(false),
      }}
      submitLabel={t`Save`}
      otherButton={!unit && <Button label={t`Save and add another`} onPress={() => submit(true)} />}
    >
      <Card gap={16}>
        <UnitFields control={form.control} project={project} unit={unit} />
        <PlanField
          hasPlan={Boolean(unit?.planUrl)}
          picked={plan}
          error={planError}
          onPick={(picked) => {
            setPlanFile(picked)
            setPlanUnsent(picked !== null)
            setPlanError(undefined)
          }}
        />
        <WithholdFields control={form.control} />
      </Card>
    </FormScreen>
  )
}

function blankUnit(kept: UnitValues): UnitValues {
  const blanks = { floor: null, outdoorM2: null, orientation: null, homeId: null }
  return {
    ...blanks,
    lot: '',
    type: undefined,
    surfaceM2: undefined,
    price: undefined,
    vatRate: DEFAULT_VAT_RATE,
    withheld: false,
    ...kept,
  }
}
