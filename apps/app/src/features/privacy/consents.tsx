import type { Contact } from '@crm/domain/contacts/contract'
import { type ConsentChannel, consentChannels } from '@crm/domain/privacy/consent'
import { getConsents } from '@crm/domain/privacy/contract'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useRead } from '../../data/queries'
import { useOffline } from '../../platform/connectivity'
import { Icon } from '../../ui/icon'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { radius } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { ConsentDialog } from './consent-dialog'
import { channelLabel, consentState } from './labels'

const cell = { flex: 1, minWidth: 0, minHeight: 44, padding: 4, borderRadius: radius.control }

/** Goes under the Call and Write buttons, each consent beneath its own. */
export function Consents({ contact: { id, phone, email } }: { contact: Contact }) {
  const { data, failure, retry } = useRead(getConsents, { params: { id } })
  const [open, setOpen] = useState<ConsentChannel>()
  const offline = useOffline()
  const consentTo = (channel: ConsentChannel) => data?.consents.find((each) => each.channel === channel)
  const channels = consentChannels.filter(
    (channel) => (channel === 'calls' ? phone : email) ?? consentTo(channel),
  )

  return (
    <>
      {!offline && (
        <Row align="stretch">
          {channels.map((channel) => {
            const { tone, title, text } = consentState(consentTo(channel))
            return (
              <Touchable
                key={channel}
                style={cell}
                onPress={!data && failure ? retry : () => setOpen(channel)}
              >
                <Row gap={2}>
                  <Text size="small" strong>
                    {channelLabel(channel)}
                  </Text>
                  <Icon glyph={ChevronRight} color="muted" size={14} />
                </Row>
                <Text size="small" color={tone}>
                  {data ? title : (failure ?? '…')}
                </Text>
                {text !== undefined && (
                  <Text size="small" color="muted" numberOfLines={2}>
                    {text}
                  </Text>
                )}
              </Touchable>
            )
          })}
        </Row>
      )}
      {open && data && (
        <ConsentDialog
          contactId={id}
          channel={open}
          consent={consentTo(open)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  )
}
