import { setUp } from '@crm/domain/accounts/session-contract'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { credential } from '../../platform/credential'
import { currentLanguage } from '../../platform/language'
import { Button } from '../../ui/button'
import { ChoiceField } from '../../ui/form/choice-field'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { enter } from '../accounts/enter'
import { legalRulesChoices } from './labels'

export function SetUpForm({ code = '' }: { code?: string }) {
  const form = useRouteForm(setUp, {
    defaultValues: { code, orgName: '', name: '', email: '', password: '', browser: credential.inCookie },
    fieldOf: { code_invalid: 'code' },
    onDone: enter,
  })
  const { control } = form
  const asksForCode = code === '' || form.watch('code') !== code || form.formState.errors.code !== undefined

  function submit() {
    form.setValue('language', currentLanguage())
    form.submit()
  }

  return (
    <Form form={{ ...form, submit }}>
      {asksForCode && (
        <TextField
          control={control}
          name="code"
          kind="code"
          label={t`Set-up code`}
          hint={t`The server prints it when it starts.`}
        />
      )}
      <TextField control={control} name="orgName" kind="name" label={t`Organization name`} />
      <ChoiceField control={control} name="legalRules" label={t`Legal rules`} choices={legalRulesChoices()} />
      <TextField control={control} name="name" kind="name" label={t`Your name`} />
      <TextField control={control} name="email" kind="username" label={t`E-mail`} />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t`Choose a password`}
        hint={t`At least 8 characters.`}
      />
      <Button kind="primary" label={t`Create the organization`} pending={form.pending} onPress={submit} />
    </Form>
  )
}
