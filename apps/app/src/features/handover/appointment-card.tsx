import { isTeam } from '@crm/domain/accounts/roles'
import { bookSlot, getHandoverEvent, type Handover } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useState } from 'react'
import { useFile, useWrite } from '../../data/actions'
import { useMe } from '../../data/me'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { slotLabel } from './labels'
import { SlotDialog } from './slot-dialog'

export function AppointmentCard({
  saleId,
  handover: { slot, freeSlots },
}: {
  saleId: string
  handover: Handover
}) {
  const team = isTeam(useMe())
  const event = useFile(getHandoverEvent)
  const { run, pending } = useWrite(bookSlot)
  const [open, setOpen] = useState<'slots' | 'cancel'>()
  const close = () => setOpen(undefined)
  const [params, offered, minutes] = [{ id: saleId }, freeSlots.length > 0, slot?.minutes ?? 0]
  const noneOffered = team
    ? t`No time is free. Offer some in the project’s Works tab.`
    : t`We will write to you when you can choose a time.`
  const cancel = t`Cancel the appointment`

  return (
    <Card title={t`Handover appointment`}>
      {slot ? (
        <Stack>
          <Text>{slotLabel(slot)}</Text>
          <Text size="small" color="muted">{t`Allow ${minutes} minutes.`}</Text>
        </Stack>
      ) : (
        <Text color="muted">{offered ? t`No time is booked yet.` : noneOffered}</Text>
      )}
      {(slot || offered) && (
        <Row wrap>
          {slot && (
            <Button
              grow
              icon={CalendarPlus}
              label={t`Add to calendar`}
              pending={event.pending}
              onPress={() => event.save({ params })}
            />
          )}
          {offered && (
            <Button
              writes
              grow
              kind={team || slot ? 'secondary' : 'primary'}
              label={slot ? t`Move` : t`Choose a time`}
              onPress={() => setOpen('slots')}
            />
          )}
        </Row>
      )}
      {slot && <Button writes kind="quiet" label={cancel} onPress={() => setOpen('cancel')} />}
      {open === 'slots' && <SlotDialog saleId={saleId} slots={freeSlots} onClose={close} />}
      {open === 'cancel' && (
        <ConfirmDialog
          title={cancel}
          text={t`Another buyer can then take this time.`}
          cancelLabel={t`Back`}
          confirm={{
            kind: 'danger',
            writes: true,
            label: cancel,
            pending,
            onPress: () => run({ params, body: { slotId: null } }, close),
          }}
          onClose={close}
        />
      )}
    </Card>
  )
}
