import type { Project } from '@crm/domain/stock/project-contract'
import { listUnits, type Unit, type unitFields } from '@crm/domain/stock/unit-contract'
import { compassPoints, homeTypes, isAnnex, unitTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { type Control, useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { useList } from '../../../data/queries'
import { CheckField } from '../../../ui/form/choice-field'
import { NumberField } from '../../../ui/form/number-field'
import { SelectField } from '../../../ui/form/select-field'
import { TextField } from '../../../ui/form/text-field'
import { Columns } from '../../../ui/layout'
import { orientationLabel, unitTypeLabel } from '../labels'

export type UnitValues = Partial<z.input<typeof unitFields>> & { version?: number }

interface UnitFieldsProps {
  control: Control<UnitValues>
  project: Project
  unit?: Unit
}

export function UnitFields({ control, project, unit }: UnitFieldsProps) {
  const type = useWatch({ control, name: 'type' })
  const annex = type !== undefined && isAnnex(type)
  const fixed = unit?.hasHistory
  const orientations = [...new Set([...compassPoints, unit?.orientation ?? 'north'])]

  return (
    <>
      <Columns always>
        <TextField
          control={control}
          name="lot"
          kind="code"
          label={t`Lot number`}
          autoFocus={!unit}
          readOnly={fixed}
          hint={fixed ? t`Fixed, as it has a history.` : undefined}
        />
        <SelectField
          control={control}
          name="type"
          label={t`Type`}
          disabled={fixed}
          choices={unitTypes.map((value) => ({ value, label: unitTypeLabel(value) }))}
        />
      </Columns>
      <Columns always>
        <TextField control={control} name="building" kind="name" label={t`Building`} />
        <NumberField
          control={control}
          name="floor"
          kind="floor"
          label={t`Floor`}
          placeholder={t`0 for ground`}
        />
      </Columns>
      <Columns always>
        <NumberField control={control} name="surfaceM2" kind="decimal" label={t`Surface`} suffix="m²" />
        {!annex && (
          <NumberField
            control={control}
            name="outdoorM2"
            kind="decimal"
            label={t`Outdoor surface`}
            suffix="m²"
          />
        )}
      </Columns>
      <Columns always>
        <NumberField control={control} name="price" kind="money" label={t`Price with VAT`} />
        <NumberField control={control} name="vatRate" kind="decimal" label={t`VAT rate`} suffix="%" />
      </Columns>
      {annex ? (
        <HomeField control={control} project={project} />
      ) : (
        <SelectField
          control={control}
          name="orientation"
          label={t`Orientation`}
          choices={[
            { value: null, label: t`Not given` },
            ...orientations.map((value) => ({ value, label: orientationLabel(value) })),
          ]}
        />
      )}
    </>
  )
}

export function WithholdFields({ control }: Pick<UnitFieldsProps, 'control'>) {
  const withheld = useWatch({ control, name: 'withheld' })
  return (
    <>
      <CheckField
        control={control}
        name="withheld"
        label={t`Withhold from sale`}
        hint={t`Nobody can take it, and partners do not see it.`}
      />
      {withheld && (
        <TextField
          control={control}
          name="withheldReason"
          label={t`Reason`}
          hint={t`Optional. Only the team sees it.`}
        />
      )}
    </>
  )
}

function HomeField({ control, project }: UnitFieldsProps) {
  const homes = useList(
    listUnits,
    { query: { projectId: project.id, type: [...homeTypes] } },
    { whole: true },
  )
  const choices = (homes.items ?? []).map(({ id, lot, type }) => ({
    value: id,
    label: `${lot} · ${unitTypeLabel(type)}`,
  }))
  return (
    <SelectField
      control={control}
      name="homeId"
      label={t`Sold with`}
      choices={[{ value: null, label: t`No home: sold freely` }, ...choices]}
    />
  )
}
