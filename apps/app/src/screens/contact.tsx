import { getContact } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { ContactActions } from '../features/contacts/contact-actions'
import { ContactDetail } from '../features/contacts/contact-detail'
import { StageChip } from '../features/prospects/stage-chip'
import { Card } from '../ui/card'
import { LoadedScreen, Screen, useGoBack } from '../ui/screen'
import type { ScreenProps } from './params'

export default function ContactScreen({ route }: ScreenProps<'Contact'>) {
  const read = useRead(getContact, { params: { id: route.params.contactId } })
  const back = { label: t`Contacts`, href: paths.contacts }
  const goBack = useGoBack(back.href)
  return (
    <LoadedScreen read={read} back={back}>
      {(contact) => (
        <Screen
          narrow
          title={contact.name}
          status={<StageChip contactId={contact.id} />}
          back={back}
          actions={<ContactActions contact={contact} onDeleted={goBack} />}
        >
          <Card gap={16}>
            <ContactDetail contact={contact} />
          </Card>
        </Screen>
      )}
    </LoadedScreen>
  )
}
