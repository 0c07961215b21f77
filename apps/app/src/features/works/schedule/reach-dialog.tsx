import { attachToProject } from '@crm/domain/documents/attachment-contract'
import { getProjectPayments } from '@crm/domain/payments/contract'
import { previewReach, reachStage } from '@crm/domain/payments/schedule-contract'
import { plural, t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useWrite } from '../../../data/actions'
import { today } from '../../../data/dates'
import { errorText } from '../../../data/error-text'
import { useRouteForm } from '../../../data/forms'
import { useRead } from '../../../data/queries'
import type { PickedFile } from '../../../platform/files'
import { CheckField } from '../../../ui/form/choice-field'
import { DayField } from '../../../ui/form/day-field'
import { Field } from '../../../ui/form/field'
import { FormDialog } from '../../../ui/form/form'
import { SelectField } from '../../../ui/form/select-field'
import { Columns, Row } from '../../../ui/layout'
import { Loaded } from '../../../ui/states'
import { Text } from '../../../ui/text'
import { PickFileButton } from '../../documents/pick-file-button'
import { placeChoices } from '../labels'
import { MissingBankAccount } from '../payments/bank-account'
import { CallsPreview } from './calls-preview'

interface ReachDialogProps {
  projectId: string
  stage: { id: string; name: string }
  /** Those for which it can be marked by themselves. */
  buildings: string[]
  onClose: () => void
}

export function ReachDialog({ projectId, stage, buildings, onClose }: ReachDialogProps) {
  const [params, ofProject] = [{ id: stage.id }, { params: { id: projectId } }]
  const form = useRouteForm(reachStage, {
    params,
    defaultValues: { building: null, on: today(), certificateId: null, alreadyPaid: false },
    onDone: onClose,
  })
  const { control } = form
  const [building, alreadyPaid] = useWatch({ control, name: ['building', 'alreadyPaid'] })
  const preview = useRead(
    previewReach,
    { params, query: { building: building ?? undefined } },
    { fresh: true },
  )
  const payments = useRead(getProjectPayments, ofProject).data
  const upload = useWrite(attachToProject)
  const [certificate, setCertificate] = useState<{ name?: string; error?: string }>({})

  function attach(file: PickedFile) {
    upload.send({ ...ofProject, file }).then(
      ({ id }) => {
        form.setValue('certificateId', id, { shouldDirty: true })
        setCertificate({ name: file.name })
      },
      (error: unknown) => setCertificate({ ...certificate, error: errorText(error) }),
    )
  }

  const count = alreadyPaid ? 0 : (preview.data?.calls.length ?? 0)
  const label =
    count > 0 ? plural(count, { one: 'Send # fund call', other: 'Send # fund calls' }) : t`Mark as reached`
  // Nobody is called, even by Enter, before the list has been shown and the certificate is there.
  const ready = preview.data !== undefined && !upload.pending
  return (
    <FormDialog
      title={stage.name}
      form={{ ...form, submit: () => ready && form.submit() }}
      submit={{ label, disabled: !ready }}
      onClose={onClose}
    >
      <Columns>
        {buildings.length > 0 && (
          <SelectField
            control={control}
            name="building"
            label={t`Building`}
            choices={placeChoices(buildings)}
          />
        )}
        <DayField control={control} name="on" label={t`Reached on`} max={today()} />
      </Columns>
      <Field
        label={t`Architect’s certificate`}
        hint={t`Buyers find it in their portal, for their bank.`}
        error={certificate.error}
      >
        <Row>
          <PickFileButton
            label={certificate.name ? t`Change file` : t`Choose a file`}
            pending={upload.pending}
            progress={upload.progress}
            onPick={attach}
          />
          <Text numberOfLines={1}>{certificate.name}</Text>
        </Row>
      </Field>
      {count > 0 && payments?.bankAccount === null && <MissingBankAccount projectId={projectId} />}
      <Loaded read={preview}>{({ calls }) => <CallsPreview calls={calls} sending={!alreadyPaid} />}</Loaded>
      <CheckField
        control={control}
        name="alreadyPaid"
        label={t`Already called and paid`}
        hint={t`For a project that began elsewhere: the calls are recorded as paid, and nothing is sent.`}
      />
    </FormDialog>
  )
}
