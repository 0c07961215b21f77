import { isTeam } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { useMe } from '../../data/me'
import { dropNote } from '../../data/note-queue'
import { unsent } from '../../data/unsent'
import { useOffline } from '../../platform/connectivity'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'

/** Above the list: what it lacks offline, and the notes whose contact went before they could be sent. */
export const ContactNotices = observer(function ContactNotices() {
  const team = isTeam(useMe())
  const offline = useOffline()
  return (
    <>
      {offline && team && (
        <Text size="small" color="muted">{t`Only your own contacts are kept on this device.`}</Text>
      )}
      {unsent()
        .notes.filter(({ refused }) => refused)
        .map((note) => {
          const name = note.contactName
          return (
            <Notice
              key={note.id}
              tone="red"
              title={t`Your note on ${name} could not be added: the contact is deleted or no longer yours.`}
            >
              <Text selectable>{note.text}</Text>
              <Row>
                <Button label={t`Discard the note`} onPress={() => dropNote(note)} />
              </Row>
            </Notice>
          )
        })}
    </>
  )
})
