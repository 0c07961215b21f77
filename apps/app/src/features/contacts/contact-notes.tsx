import { addNote, type Contact } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { dayAndTime } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'

export function ContactNotes({ contact }: { contact: Contact }) {
  const form = useRouteForm(addNote, {
    params: { id: contact.id },
    defaultValues: { text: '' },
    onDone: (): void => form.reset(),
  })
  return (
    <Form form={form}>
      <Stack gap={8}>
        <TextField
          control={form.control}
          name="text"
          kind="paragraph"
          label={t`Notes`}
          placeholder={t`Add a note`}
        />
        {form.unsaved && (
          <Row>
            <Button label={t`Save note`} pending={form.pending} onPress={form.submit} />
          </Row>
        )}
      </Stack>
      {contact.notes.map(({ id, text, authorName, at }) => (
        <Stack key={id}>
          <Text selectable>{text}</Text>
          <Text size="small" color="muted">{`${authorName} · ${dayAndTime(at)}`}</Text>
        </Stack>
      ))}
    </Form>
  )
}
