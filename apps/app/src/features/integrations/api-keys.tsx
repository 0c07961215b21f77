import { type ApiKey, createApiKey, keyScopes, revokeApiKey } from '@crm/domain/integrations/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Item } from '../../ui/item'
import { Text } from '../../ui/text'
import { scopeLabel } from './labels'
import { SecretDialog } from './secret-dialog'
import { TicksField } from './ticks-field'

export function ApiKeys({ keys }: { keys: ApiKey[] }) {
  const [adding, setAdding] = useState(false)
  const [revoking, setRevoking] = useState<ApiKey>()
  return (
    <Card
      title={t`API keys`}
      action={<Button writes icon={Plus} label={t`New key`} onPress={() => setAdding(true)} />}
    >
      <Text color="muted">{t`A key lets your website post leads and show the available stock.`}</Text>
      <Divided>
        {keys.map((key) => (
          <Item
            key={key.id}
            title={key.name}
            detail={[
              `…${key.endsWith}`,
              ...key.scopes.map(scopeLabel),
              shortDay(dayOfMoment(key.createdAt)),
            ].join(' · ')}
            trailing={
              <Button
                kind="quiet"
                writes
                label={t`Revoke`}
                aria-label={[t`Revoke`, key.name].join(' ')}
                onPress={() => setRevoking(key)}
              />
            }
          />
        ))}
      </Divided>
      {adding && <NewKeyDialog onClose={() => setAdding(false)} />}
      {revoking && <RevokeDialog apiKey={revoking} onClose={() => setRevoking(undefined)} />}
    </Card>
  )
}

function NewKeyDialog({ onClose }: { onClose: () => void }) {
  const [secret, setSecret] = useState<string>()
  const form = useRouteForm(createApiKey, {
    defaultValues: { name: '', scopes: [] },
    onDone: (made) => setSecret(made.secret),
  })
  if (secret) return <SecretDialog title={t`Your API key`} secret={secret} onClose={onClose} />
  return (
    <FormDialog title={t`New key`} form={form} submit={{ label: t`Create key` }} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t`Name`}
        hint={t`Its leads show this name as their source.`}
        autoFocus
      />
      <TicksField
        control={form.control}
        name="scopes"
        label={t`Permissions`}
        choices={keyScopes.map((value) => ({ value, label: scopeLabel(value) }))}
      />
    </FormDialog>
  )
}

function RevokeDialog({ apiKey: { id, name }, onClose }: { apiKey: ApiKey; onClose: () => void }) {
  const { run, pending } = useWrite(revokeApiKey)
  const onPress = () => run({ params: { id } }, onClose)
  return (
    <ConfirmDialog
      title={t`Revoke the key “${name}”?`}
      text={t`Whatever uses it stops working at once.`}
      confirm={{ kind: 'danger', writes: true, label: t`Revoke`, pending, onPress }}
      onClose={onClose}
    />
  )
}
