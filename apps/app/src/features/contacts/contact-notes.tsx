import { type Contact, MAX_NOTE_LENGTH } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { dayAndTime } from '../../data/dates'
import { fieldErrorText } from '../../data/field-error-text'
import { queueNote } from '../../data/note-queue'
import { draftAt, unsent } from '../../data/unsent'
import { Button } from '../../ui/button'
import { Input } from '../../ui/form/input'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'

export const ContactNotes = observer(function ContactNotes({ contact }: { contact: Contact }) {
  const [draft, setDraft] = draftAt(`note:${contact.id}`)
  const queued = unsent().notes.filter(
    ({ id, contactId }) => contactId === contact.id && !contact.notes.some((note) => note.id === id),
  )
  const tooLong = draft.length > MAX_NOTE_LENGTH

  function save() {
    queueNote(contact, draft.trim())
    setDraft('')
  }

  return (
    <Stack gap={16}>
      <Stack gap={8}>
        <Input
          multiline
          label={t`Notes`}
          placeholder={t`Add a note`}
          value={draft}
          onChangeText={setDraft}
          error={
            tooLong ? fieldErrorText({ field: 'text', code: 'too_long', limit: MAX_NOTE_LENGTH }) : undefined
          }
        />
        {draft.trim() !== '' && (
          <Row>
            <Button label={t`Save note`} disabled={tooLong} onPress={save} />
          </Row>
        )}
      </Stack>
      {queued.reverse().map(({ id, text }) => (
        <Stack key={id}>
          <Text selectable>{text}</Text>
          <Text size="small" color="amber">{t`Waiting to be sent`}</Text>
        </Stack>
      ))}
      {contact.notes.map(({ id, text, authorName, at }) => (
        <Stack key={id}>
          <Text selectable>{text}</Text>
          <Text size="small" color="muted">{`${authorName} · ${dayAndTime(at)}`}</Text>
        </Stack>
      ))}
    </Stack>
  )
})
