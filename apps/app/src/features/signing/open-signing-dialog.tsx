import { cancelSigning, countersign, type Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { dayAndTime } from '../../data/dates'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { ConfirmDialog, Dialog } from '../../ui/dialog'
import { Tick } from '../../ui/form/choice-field'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { ReadDocument } from './read-document'
import { awaitedNames, Signers } from './signers'

interface Props {
  signing: Signing
  onPaper: () => void
  onClose: () => void
}

export function OpenSigningDialog({ signing, onPaper, onClose }: Props) {
  const { wide } = useTheme()
  const [agreed, setAgreed] = useState(false)
  const [stopping, setStopping] = useState(false)
  const seal = useWrite(countersign)
  const stop = useWrite(cancelSigning)
  const input = { params: { id: signing.id } }
  const canCountersign = signing.actions.includes('countersign')
  const sent = dayAndTime(signing.sentAt)

  const closeWith = (message: string) => () => {
    toast.success(message)
    onClose()
  }
  const footer = canCountersign && (
    <Button
      kind="primary"
      writes
      grow={!wide}
      label={t`Countersign for the seller`}
      disabled={!agreed}
      pending={seal.pending}
      onPress={() => seal.run(input, closeWith(t`Signed by all and sealed`))}
    />
  )
  return (
    <Dialog title={t`Online signing`} footer={footer} onClose={onClose}>
      <ReadDocument id={signing.documentId} name={signing.documentName} />
      <Stack>
        <Text size="small" color="muted">{t`Sent on ${sent}`}</Text>
        <Signers signing={signing} />
      </Stack>
      {canCountersign ? (
        <Tick label={signing.consent} checked={agreed} onChange={setAgreed} />
      ) : (
        awaitedNames(signing) === '' && <Notice tone="blue" text={t`An admin must now countersign.`} />
      )}
      <Row wrap style={{ marginHorizontal: -8 }}>
        <Button kind="quiet" writes label={t`Signed on paper`} onPress={onPaper} />
        <Button kind="quiet" writes label={t`Stop the signing`} onPress={() => setStopping(true)} />
      </Row>
      {stopping && (
        <ConfirmDialog
          title={t`Stop this signing?`}
          text={t`The signatures given so far no longer count. You can send the document again later.`}
          confirm={{
            kind: 'danger',
            writes: true,
            label: t`Stop the signing`,
            pending: stop.pending,
            onPress: () => stop.run(input, closeWith(t`Signing stopped`)),
          }}
          onClose={() => setStopping(false)}
        />
      )}
    </Dialog>
  )
}
