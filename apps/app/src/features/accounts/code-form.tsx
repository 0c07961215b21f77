import { readInvitation } from '@crm/domain/accounts/session-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'

export function CodeForm({ onValid }: { onValid: (code: string) => void }) {
  const form = useRouteForm(readInvitation, {
    defaultValues: { code: '' },
    fieldOf: { code_invalid: 'code' },
    onDone: (): void => onValid(form.getValues('code')),
  })
  return (
    <Form form={form}>
      <TextField control={form.control} name="code" kind="code" label={t`Invitation code`} autoFocus />
      <Button kind="primary" label={t`Continue`} pending={form.pending} onPress={form.submit} />
    </Form>
  )
}
