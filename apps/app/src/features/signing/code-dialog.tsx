import { sendSigningCode, sign, type Signer } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useController } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { session } from '../../data/session'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { FormDialog } from '../../ui/form/form'
import { Input } from '../../ui/form/input'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { LatestDemoMail } from '../demo/demo-mail'

export function CodeDialog({ signer, onBack }: { signer: Signer; onBack: () => void }) {
  const { name } = signer
  const email = signer.email ?? ''
  const params = { id: signer.id }
  const resend = useWrite(sendSigningCode)
  const form = useRouteForm(sign, {
    params,
    defaultValues: { code: '' },
    fieldOf: { code_invalid: 'code' },
    onDone: () => toast.success(t`Signature recorded`),
  })
  const { field, fieldState } = useController({ control: form.control, name: 'code' })

  return (
    <FormDialog
      title={t`Sign as ${name}`}
      form={{ ...form, unsaved: false }}
      submit={{ label: t`Sign the document` }}
      onClose={onBack}
    >
      <Text>{t`We sent a code to ${email}. It works for 15 minutes.`}</Text>
      <Input
        autoFocus
        label={t`6-digit code`}
        hint={t`Nothing yet? Look in your junk mail.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {session.server?.demo && <LatestDemoMail address={email} />}
      <Row style={{ marginHorizontal: -8 }}>
        <Button
          kind="quiet"
          writes
          label={t`Send a new code`}
          pending={resend.pending}
          onPress={() => resend.run({ params }, () => toast.success(t`A new code is on its way`))}
        />
      </Row>
    </FormDialog>
  )
}
