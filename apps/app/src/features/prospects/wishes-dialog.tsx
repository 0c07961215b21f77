import { type Contact, editContact } from '@crm/domain/contacts/contract'
import { editProspect, type Prospect } from '@crm/domain/prospects/contract'
import { listProjects } from '@crm/domain/stock/project-contract'
import { homeTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { type FieldValues, useController } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { useList } from '../../data/queries'
import { Tick } from '../../ui/form/choice-field'
import { Field, type FieldProps } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { NumberField } from '../../ui/form/number-field'
import { TextField } from '../../ui/form/text-field'
import { Columns, Row } from '../../ui/layout'
import type { Choice } from '../../ui/menu'
import { Pending } from '../../ui/states'
import { unitTypeLabel } from '../stock/labels'

interface WishesDialogProps {
  contact: Contact
  prospect: Prospect
  onClose: () => void
}

const detailsOf = ({ budget, source, version }: Contact) => ({ budget, source, version })

/** The budget and the source belong to the contact, which is saved first when they have changed. */
export function WishesDialog({ contact, prospect: { projectIds, types }, onClose }: WishesDialogProps) {
  const params = { id: contact.id }
  const projects = useList(listProjects, {}, { whole: true })
  const wishes = useRouteForm(editProspect, { params, defaultValues: { projectIds, types }, onDone: onClose })
  const details = useRouteForm(editContact, { params, defaultValues: detailsOf(contact), onDone: goOn })

  function goOn(saved: Contact): void {
    details.reset(detailsOf(saved))
    wishes.submit()
  }

  const both = {
    submit: details.unsaved ? details.submit : wishes.submit,
    pending: details.pending || wishes.pending,
    unsaved: details.unsaved || wishes.unsaved,
    failure: details.failure ?? wishes.failure,
  }
  return (
    <FormDialog title={t`Wishes`} form={both} submit={{ label: t`Save` }} onClose={onClose}>
      <TicksField
        control={wishes.control}
        name="types"
        label={t`Type`}
        choices={homeTypes.map((value) => ({ value, label: unitTypeLabel(value) }))}
      />
      {projects.items ? (
        <TicksField
          control={wishes.control}
          name="projectIds"
          label={t`Projects`}
          hint={t`With none ticked, any will do.`}
          choices={projects.items.map(({ id, name }) => ({ value: id, label: name }))}
        />
      ) : (
        <Pending {...projects} rows={1} />
      )}
      <Columns always>
        <NumberField control={details.control} name="budget" kind="money" label={t`Budget`} />
        <TextField control={details.control} name="source" label={t`Source`} />
      </Columns>
    </FormDialog>
  )
}

function TicksField<Values extends FieldValues>({
  control,
  name,
  choices,
  ...words
}: FieldProps<Values> & { choices: Choice<string>[] }) {
  const { field, fieldState } = useController({ control, name })
  const chosen: string[] = field.value
  return (
    <Field {...words} error={fieldState.error?.message}>
      <Row wrap>
        {choices.map(({ value, label }) => (
          <Tick
            key={value}
            label={label}
            checked={chosen.includes(value)}
            onChange={(on) =>
              field.onChange(on ? [...chosen, value] : chosen.filter((other) => other !== value))
            }
          />
        ))}
      </Row>
    </Field>
  )
}
