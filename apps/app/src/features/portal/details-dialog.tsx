import { maritalStatuses } from '@crm/domain/contacts/contract'
import { type BuyerFile, completeBuyerFile } from '@crm/domain/follow-up/buyer-contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Columns } from '../../ui/layout'
import { Text } from '../../ui/text'
import { maritalStatusLabel } from '../contacts/labels'

interface Props {
  saleId: string
  buyer: BuyerFile
  onClose: () => void
}

export function DetailsDialog({ saleId, buyer, onClose }: Props) {
  const { id, name, isCompany, complete: _, ...details } = buyer
  const form = useRouteForm(completeBuyerFile, {
    params: { id: saleId },
    defaultValues: { ...details, contactId: id },
    onDone() {
      toast.success(t`Details saved`)
      onClose()
    },
  })
  const { control } = form
  return (
    <FormDialog title={name} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <Text color="muted">{t`The contract and the notary use these details. Write them as on your official papers.`}</Text>
      {!isCompany && (
        <>
          <Columns>
            <DayField control={control} name="birthDate" label={t`Birth date`} max={today()} />
            <TextField control={control} name="birthPlace" kind="name" label={t`Birth place`} />
          </Columns>
          <SelectField
            control={control}
            name="maritalStatus"
            label={t`Marital status`}
            choices={maritalStatuses.map((value) => ({ value, label: maritalStatusLabel(value) }))}
          />
        </>
      )}
      <TextField control={control} name="address" label={t`Address`} />
      <Columns always>
        <TextField control={control} name="postcode" kind="code" label={t`Postcode`} />
        <TextField control={control} name="city" kind="name" label={t`City`} />
      </Columns>
    </FormDialog>
  )
}
