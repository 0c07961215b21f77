import { addNote, getContact } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useRead } from '../../data/queries'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Stack } from '../../ui/layout'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { howToReach } from '../contacts/labels'
import { ReachButtons } from '../contacts/reach-buttons'
import type { TaskDialogProps } from '../deadlines/task'
import { Consents } from '../privacy/consents'
import { CallBack } from './call-back'

/** Makes a call-back from To do: call, then say what was said or choose another day. */
export function CallDialog({ task, onClose }: TaskDialogProps) {
  const params = { id: task.targetId }
  const { data: contact, ...reading } = useRead(getContact, { params })
  const [line] = task.deadlines
  const form = useRouteForm(addNote, {
    params,
    defaultValues: { kind: 'call', text: '', settles: line && { id: line.id, dueOn: line.dueOn } },
    onDone: onClose,
  })
  return (
    <FormDialog
      title={task.contactName ?? t`Contact`}
      form={form}
      submit={{ label: t`Save call` }}
      onClose={onClose}
    >
      {contact ? (
        <Stack gap={8}>
          <Text selectable color="muted">
            {howToReach(contact)}
          </Text>
          <ReachButtons {...contact} />
          <Consents contact={contact} />
        </Stack>
      ) : (
        <Pending {...reading} rows={2} />
      )}
      <TextField control={form.control} name="text" kind="paragraph" label={t`What was said`} />
      <CallBack contactId={params.id} />
    </FormDialog>
  )
}
