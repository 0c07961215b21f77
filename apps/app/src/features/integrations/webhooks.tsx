import { createWebhook, deleteWebhook, type Webhook, webhookEvents } from '@crm/domain/integrations/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useWrite } from '../../data/actions'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { FormDialog } from '../../ui/form/form'
import { Input } from '../../ui/form/input'
import { Item } from '../../ui/item'
import { ActionMenu } from '../../ui/menu'
import { Text } from '../../ui/text'
import { DeliveryLog } from './delivery-log'
import { eventLabel } from './labels'
import { SecretDialog } from './secret-dialog'
import { TicksField } from './ticks-field'

export function Webhooks({ webhooks }: { webhooks: Webhook[] }) {
  const [adding, setAdding] = useState(false)
  const [reading, setReading] = useState<Webhook>()
  const [deleting, setDeleting] = useState<Webhook>()
  return (
    <Card
      title={t`Webhooks`}
      action={<Button writes icon={Plus} label={t`New webhook`} onPress={() => setAdding(true)} />}
    >
      <Text color="muted">{t`A webhook tells another program when a unit, an option or a sale changes.`}</Text>
      <Divided>
        {webhooks.map((webhook) => (
          <Item
            key={webhook.id}
            title={webhook.url}
            detail={webhook.events.map(eventLabel).join(' · ')}
            onPress={() => setReading(webhook)}
            trailing={
              <ActionMenu
                actions={[
                  { label: t`Delivery log`, onPress: () => setReading(webhook) },
                  { label: t`Delete`, danger: true, writes: true, onPress: () => setDeleting(webhook) },
                ]}
              />
            }
          />
        ))}
      </Divided>
      {adding && <NewWebhookDialog onClose={() => setAdding(false)} />}
      {reading && <DeliveryLog webhook={reading} onClose={() => setReading(undefined)} />}
      {deleting && <DeleteDialog webhook={deleting} onClose={() => setDeleting(undefined)} />}
    </Card>
  )
}

function NewWebhookDialog({ onClose }: { onClose: () => void }) {
  const [secret, setSecret] = useState<string>()
  const form = useRouteForm(createWebhook, {
    defaultValues: { url: '', events: [...webhookEvents] },
    fieldOf: { webhook_target_refused: 'url' },
    onDone: (made) => setSecret(made.secret),
  })
  const { field, fieldState } = useController({ control: form.control, name: 'url' })
  if (secret) return <SecretDialog title={t`Signing secret`} secret={secret} onClose={onClose} />
  return (
    <FormDialog title={t`New webhook`} form={form} submit={{ label: t`Create webhook` }} onClose={onClose}>
      <Input
        ref={field.ref}
        label={t`Address`}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.value === '' ? undefined : field.onBlur}
      />
      <TicksField
        control={form.control}
        name="events"
        label={t`Changes to send`}
        choices={webhookEvents.map((value) => ({ value, label: eventLabel(value) }))}
      />
    </FormDialog>
  )
}

function DeleteDialog({ webhook: { id, url }, onClose }: { webhook: Webhook; onClose: () => void }) {
  const { run, pending } = useWrite(deleteWebhook)
  const onPress = () => run({ params: { id } }, onClose)
  return (
    <ConfirmDialog
      title={t`Delete this webhook?`}
      text={t`Nothing more is sent to ${url}, and its log is deleted.`}
      confirm={{ kind: 'danger', writes: true, label: t`Delete`, pending, onPress }}
      onClose={onClose}
    />
  )
}
