import type { Contact } from '@crm/domain/contacts/contract'
import { getTimeline } from '@crm/domain/prospects/contract'
import { t } from '@lingui/core/macro'
import Globe from 'lucide-react-native/icons/globe'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Signature from 'lucide-react-native/icons/signature'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import UserCheck from 'lucide-react-native/icons/user-check'
import { observer } from 'mobx-react-lite'
import { useRead } from '../../data/queries'
import { unsent } from '../../data/unsent'
import { FirstFew } from '../../ui/first-few'
import { type Glyph, Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { Touchable } from '../../ui/touchable'
import { type Line, linesOf } from './timeline-lines'

const FEW = 10

const ICONS: Record<Line['kind'], Glyph> = {
  note: StickyNote,
  call: Phone,
  visit: MapPin,
  lead: Globe,
  registration: UserCheck,
  option: Hourglass,
  saleStep: Signature,
}

export const Timeline = observer(function Timeline({ contact }: { contact: Contact }) {
  const entries = useRead(getTimeline, { params: { id: contact.id } }).data?.entries ?? []
  const queued = unsent()
    .notes.filter(
      ({ id, contactId }) => contactId === contact.id && !contact.notes.some((note) => note.id === id),
    )
    .map(({ id, kind = 'note', text }): Line => ({
      id,
      kind,
      text,
      caption: t`Waiting to be sent`,
      waiting: true,
    }))
  const lines = [...queued.reverse(), ...linesOf(contact.notes, entries)]
  if (lines.length === 0) return null
  return (
    <FirstFew items={lines} count={FEW}>
      {(shown) => (
        <Stack role="list" aria-label={t`History`} gap={12}>
          {shown.map((line) => (
            <TimelineLine key={line.id} {...line} />
          ))}
        </Stack>
      )}
    </FirstFew>
  )
})

function TimelineLine({ kind, text, caption, href, waiting }: Line) {
  const content = (
    <Row gap={12} align="flex-start" style={{ minHeight: 44 }}>
      <Icon glyph={ICONS[kind]} color="muted" size={20} />
      <Stack grow>
        <Text selectable={!href} strong={Boolean(href)}>
          {text}
        </Text>
        <Text size="small" color={waiting ? 'amber' : 'muted'}>
          {caption}
        </Text>
      </Stack>
    </Row>
  )
  return (
    <Stack role="listitem">
      {href ? (
        <Touchable href={href} feedback="fade">
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Stack>
  )
}
