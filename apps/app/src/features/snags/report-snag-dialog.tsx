import { isTeam } from '@crm/domain/accounts/roles'
import { attachToSale } from '@crm/domain/documents/attachment-contract'
import { reportSnag } from '@crm/domain/handover/snag-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { toast } from '../../platform/toast'
import { Toggle } from '../../ui/filters'
import { FormDialog } from '../../ui/form/form'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Stack } from '../../ui/layout'
import { PhotosField } from '../attachments/photos-field'
import { PHOTOS_OF_A_SNAG, tradeChoices, usualRooms } from './labels'

export function ReportSnagDialog({ saleId, onClose }: { saleId: string; onClose: () => void }) {
  const team = isTeam(useMe())
  const [uploading, setUploading] = useState(false)
  const form = useRouteForm(reportSnag, {
    params: { id: saleId },
    defaultValues: { room: '', text: '', photoIds: [] },
    onDone() {
      toast.success(t`Defect reported`)
      onClose()
    },
  })
  const { control } = form
  const room = useWatch({ control, name: 'room' })
  return (
    <FormDialog
      title={t`Report a defect`}
      form={{ ...form, submit: () => !uploading && form.submit() }}
      submit={{ label: t`Send`, disabled: uploading }}
      onClose={onClose}
    >
      <Stack gap={8}>
        <TextField control={control} name="room" label={t`Room`} />
        <Toggle
          label={t`Room`}
          choices={usualRooms().map((label) => ({ value: label, label }))}
          value={room}
          onChange={(next) => form.setValue('room', next, { shouldValidate: true })}
        />
      </Stack>
      <TextField control={control} name="text" kind="paragraph" label={t`What is wrong`} />
      {team && <SelectField control={control} name="trade" label={t`Trade`} choices={tradeChoices()} />}
      <PhotosField
        control={control}
        name="photoIds"
        route={attachToSale}
        id={saleId}
        max={PHOTOS_OF_A_SNAG}
        onUploading={setUploading}
      />
    </FormDialog>
  )
}
