import { type Contact, MAX_NOTE_LENGTH } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { fieldErrorText } from '../../data/field-error-text'
import { queueNote } from '../../data/note-queue'
import { draftAt, type WrittenKind } from '../../data/unsent'
import { Button } from '../../ui/button'
import { Toggle } from '../../ui/filters'
import { Input } from '../../ui/form/input'
import { Row, Stack } from '../../ui/layout'
import { noteKindLabel } from './labels'

const KINDS = ['note', 'call', 'visit'] as const

export const Composer = observer(function Composer({ contact }: { contact: Contact }) {
  const [draft, setDraft] = draftAt(`note:${contact.id}`)
  const [kind, setKind] = useState<WrittenKind>('note')
  const tooLong = draft.length > MAX_NOTE_LENGTH

  function save() {
    queueNote(contact, draft.trim(), kind)
    setDraft('')
    setKind('note')
  }

  return (
    <Stack gap={8}>
      <Input
        multiline
        label={t`Notes`}
        placeholder={kind === 'note' ? t`Add a note` : t`What was said`}
        value={draft}
        onChangeText={setDraft}
        error={
          tooLong ? fieldErrorText({ field: 'text', code: 'too_long', limit: MAX_NOTE_LENGTH }) : undefined
        }
      />
      <Row wrap spread>
        <Toggle
          label={t`Type`}
          choices={KINDS.map((value) => ({ value, label: noteKindLabel(value) }))}
          value={kind}
          onChange={setKind}
        />
        {draft.trim() !== '' && (
          <Button
            label={{ note: t`Save note`, call: t`Save call`, visit: t`Save visit` }[kind]}
            disabled={tooLong}
            onPress={save}
          />
        )}
      </Row>
    </Stack>
  )
})
