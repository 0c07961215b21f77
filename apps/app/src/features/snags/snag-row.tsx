import { isTeam } from '@crm/domain/accounts/roles'
import { editSnag, type Snag } from '@crm/domain/handover/snag-contract'
import { t } from '@lingui/core/macro'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { shortDay } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Row, Stack } from '../../ui/layout'
import { MenuItem } from '../../ui/menu'
import { Notice } from '../../ui/notice'
import { Popover } from '../../ui/popover'
import { Text } from '../../ui/text'
import { PhotoStrip } from '../attachments/photo-strip'
import { snagStatusLabel, snagStatusTone, tradeChoices, tradeLabel } from './labels'

/** `withLot` is for a list that spans sales. */
export function SnagRow({ snag, withLot }: { snag: Snag; withLot?: boolean }) {
  const team = isTeam(useMe())
  const edit = useWrite(editSnag)
  const [reopening, setReopening] = useState(false)
  const { id, lot, room, text, status, comment, moves } = snag
  const day = shortDay(snag.reportedOn)
  const labels = team
    ? { open: t`Reopen`, fixed: t`Mark fixed`, accepted: t`Record acceptance` }
    : { open: t`Not fixed`, fixed: t`Mark fixed`, accepted: t`Accept the repair` }
  const facts = [withLot && t`Lot ${lot}`, room, t`Reported ${day}`]

  return (
    <Stack role="group" aria-label={text} gap={8} style={{ paddingVertical: 12 }}>
      <Row align="flex-start">
        <Stack grow>
          <Text strong>{text}</Text>
          <Text size="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Chip label={snagStatusLabel(status)} tone={snagStatusTone[status]} />
      </Row>
      <PhotoStrip photoIds={snag.photoIds} />
      {comment !== null && <Notice tone="grey" text={comment} />}
      {(team || moves.length > 0) && (
        <Row wrap spread>
          {team && <TradeMenu snag={snag} />}
          <Row wrap>
            {moves.map((move) => (
              <Button
                key={move}
                writes
                label={labels[move]}
                pending={edit.pending && move !== 'open'}
                onPress={() =>
                  move === 'open' ? setReopening(true) : edit.run({ params: { id }, body: { status: move } })
                }
              />
            ))}
          </Row>
        </Row>
      )}
      {reopening && <ReopenDialog snag={snag} onClose={() => setReopening(false)} />}
    </Stack>
  )
}

function TradeMenu({ snag: { id, trade } }: { snag: Snag }) {
  const { run, pending } = useWrite(editSnag)
  const [title, label] = [t`Trade`, tradeLabel(trade)]
  const face = { label, pending, icon: Wrench, 'aria-label': `${title}, ${label}` }
  return (
    <Stack style={{ marginLeft: -8 }}>
      <Popover
        title={title}
        trigger={(open, isOpen) => (
          <Button writes kind="quiet" {...face} aria-expanded={isOpen} onPress={open} />
        )}
      >
        {(close) =>
          tradeChoices().map((choice) => (
            <MenuItem
              key={choice.value}
              role="radio"
              label={choice.label}
              checked={choice.value === trade}
              onPress={() => {
                close()
                run({ params: { id }, body: { trade: choice.value } })
              }}
            />
          ))
        }
      </Popover>
    </Stack>
  )
}

function ReopenDialog({ snag, onClose }: { snag: Snag; onClose: () => void }) {
  const form = useRouteForm(editSnag, {
    params: { id: snag.id },
    defaultValues: { status: 'open', comment: '' },
    onDone: onClose,
  })
  return (
    <FormDialog title={t`Reopen the snag`} form={form} submit={{ label: t`Reopen` }} onClose={onClose}>
      <Text color="muted">{`${snag.room} · ${snag.text}`}</Text>
      <TextField
        control={form.control}
        name="comment"
        kind="paragraph"
        label={t`What is still wrong`}
        autoFocus
      />
    </FormDialog>
  )
}
