import { type DuplicatePair, keepContactsApart } from '@crm/domain/contacts/merge-contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { t } from '@lingui/core/macro'
import Merge from 'lucide-react-native/icons/merge'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { dayOfMoment, shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Tick } from '../../ui/form/choice-field'
import { Columns, Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { MergeDialog } from './merge-dialog'

const MAY_BREAK = '\u200B'

/** Two contacts side by side, to merge into the chosen one or to keep apart. */
export function PairCard({ pair: { contacts, same } }: { pair: DuplicatePair }) {
  const [first, second] = contacts
  const [keptId, setKeptId] = useState(first.id)
  const [merging, setMerging] = useState(false)
  const apart = useWrite(keepContactsApart)
  const [kept, other] = keptId === first.id ? [first, second] : [second, first]
  const reason = { email: t`Same e-mail`, phone: t`Same phone`, name: t`Same name` }[same]
  const keepApart = () =>
    apart.run({ params: { id: first.id }, body: { contactId: second.id } }, () =>
      toast.success(t`Kept as two contacts`),
    )

  return (
    <Card role="group" aria-label={first.name} title={reason} gap={12}>
      <Columns always>
        {contacts.map((contact) => (
          <Facts key={contact.id} contact={contact} />
        ))}
      </Columns>
      <Stack role="radiogroup" aria-label={t`Contact to keep`}>
        <Columns always>
          {contacts.map((contact) => (
            <Tick
              key={contact.id}
              role="radio"
              label={t`Keep this one`}
              checked={contact === kept}
              onChange={() => setKeptId(contact.id)}
            />
          ))}
        </Columns>
      </Stack>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Button
          kind="quiet"
          writes
          label={t`Not the same person`}
          pending={apart.pending}
          onPress={keepApart}
        />
        <Button writes icon={Merge} label={t`Merge`} onPress={() => setMerging(true)} />
      </Row>
      {merging && <MergeDialog kept={kept} other={other} onClose={() => setMerging(false)} />}
    </Card>
  )
}

function Facts({ contact }: { contact: DuplicatePair['contacts'][number] }) {
  const size = useTheme().wide ? 'body' : 'small'
  const { name, email, phone, postcode, budget, ownerName, isBuyer } = contact
  const day = shortDay(dayOfMoment(contact.createdAt))
  const more = [postcode, budget !== null && currentFormats().money(budget)].filter(Boolean).join(' · ')
  return (
    <Stack gap={2}>
      <Row wrap style={{ rowGap: 2 }}>
        <Text strong>{name}</Text>
        {isBuyer && <Chip tone="blue" label={t`Buyer`} />}
      </Row>
      <Text size={size} color={email ? 'text' : 'muted'}>
        {email?.replace('@', `${MAY_BREAK}@`) ?? t`No e-mail`}
      </Text>
      <Text size={size} color={phone ? 'text' : 'muted'}>
        {phone ? formatPhone(phone) : t`No phone`}
      </Text>
      {more !== '' && <Text size={size}>{more}</Text>}
      <Text size="small" color="muted">{t`With ${ownerName}, added ${day}`}</Text>
    </Stack>
  )
}
