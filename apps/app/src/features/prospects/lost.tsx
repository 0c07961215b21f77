import { editProspect } from '@crm/domain/prospects/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { useOffline } from '../../platform/connectivity'
import { Button } from '../../ui/button'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { useProspect } from './use-prospect'

const withReason = editProspect.body.refine(({ lostReason }) => lostReason, {
  path: ['lostReason'],
  message: 'required',
})

export function LostDialog({ contactId, onClose }: { contactId: string; onClose: () => void }) {
  const form = useRouteForm(editProspect, {
    params: { id: contactId },
    defaultValues: { lostReason: '', callBackOn: null },
    schema: withReason,
    onDone: onClose,
  })
  return (
    <FormDialog title={t`Mark as lost`} form={form} submit={{ label: t`Mark as lost` }} onClose={onClose}>
      <TextField control={form.control} name="lostReason" label={t`Reason`} />
      <Row wrap>
        {[t`Bought elsewhere`, t`Over budget`, t`No answer`].map((reason) => (
          <Button
            key={reason}
            label={reason}
            onPress={() => form.setValue('lostReason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
    </FormDialog>
  )
}

export function LostNotice({ contactId: id }: { contactId: string }) {
  const prospect = useProspect(id).data
  const { run, pending } = useWrite(editProspect)
  if (useOffline() || prospect?.stage !== 'lost') return null
  return (
    <Notice tone="grey" title={t`Marked as lost`} text={prospect.lostReason ?? undefined}>
      <Row>
        <Button
          label={t`Follow up again`}
          pending={pending}
          onPress={() => run({ params: { id }, body: { lostReason: null } })}
        />
      </Row>
    </Notice>
  )
}
