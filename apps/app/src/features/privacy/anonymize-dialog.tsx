import type { Named } from '@crm/domain/fields'
import { anonymizeContact, previewErasure } from '@crm/domain/privacy/contract'
import type { Output } from '@crm/domain/route'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { useRead } from '../../data/queries'
import { isRefusal } from '../../data/transport'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Divided } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'

interface AnonymizeDialogProps {
  contact: Named
  onDone: () => void
  onClose: () => void
}

export function AnonymizeDialog({ contact: { id, name }, onDone, onClose }: AnonymizeDialogProps) {
  const preview = useRead(previewErasure, { params: { id } }, { fresh: true })
  const { send, pending } = useWrite(anonymizeContact)
  const [failure, setFailure] = useState<string>()
  const obstacle = obstacleText(preview.error)
  const problem = obstacle ?? failure

  function erased() {
    toast.success(t`Personal data erased`)
    onDone()
  }
  const anonymize = () =>
    void send({ params: { id } }).then(erased, (error: unknown) =>
      setFailure(obstacleText(error) ?? errorText(error)),
    )

  return (
    <ConfirmDialog
      title={t`Anonymize ${name}?`}
      text={t`Their details, notes, messages and papers are erased. A sale keeps its figures, with no name. This cannot be undone.`}
      confirm={{
        kind: 'danger',
        label: t`Anonymize`,
        writes: true,
        disabled: !preview.data || obstacle !== undefined,
        pending,
        onPress: anonymize,
      }}
      onClose={onClose}
    >
      {problem !== undefined && <Notice tone="red" text={problem} />}
      {obstacle === undefined &&
        (preview.data ? <Kept {...preview.data} /> : <Pending {...preview} rows={1} />)}
    </ConfirmDialog>
  )
}

function Kept({ kept }: Output<typeof previewErasure>) {
  if (kept.length === 0) return <Notice tone="grey" text={t`No document has to be kept.`} />
  return (
    <Stack>
      <Text heading={3}>{t`Kept by law`}</Text>
      <Divided>
        {kept.map(({ name, lot, until }, index) => {
          const day = currentFormats().longDay(until)
          return <Item key={index} title={name} detail={[t`Lot ${lot}`, t`Until ${day}`].join(' · ')} />
        })}
      </Divided>
    </Stack>
  )
}

/** The usual wording of these two refusals speaks of deleting. */
function obstacleText(error: unknown): string | undefined {
  if (isRefusal(error, 'contact_linked_to_option')) return t`This person holds an option. Release it first.`
  if (isRefusal(error, 'contact_linked_to_sale'))
    return t`This person has a sale under way. Wait until it is delivered or cancelled.`
  return undefined
}
