import { sendSigningCode, type Signer, type Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { Button } from '../../ui/button'
import { Toggle } from '../../ui/filters'
import { Tick } from '../../ui/form/choice-field'
import { Field } from '../../ui/form/field'
import { FormDialog } from '../../ui/form/form'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { CodeDialog } from './code-dialog'
import { DeclineDialog } from './decline-dialog'
import { ReadDocument } from './read-document'

interface Props {
  signing: Signing
  signer: Signer
  onChoose: (signerId: string) => void
  onClose: () => void
}

/** One buyer reads, agrees and asks for their code. */
export function SignerTurn({ signing, signer, onChoose, onClose }: Props) {
  const [stage, setStage] = useState<'read' | 'code' | 'decline'>('read')
  const [consent, setConsent] = useState<'given' | 'missing'>()
  const sendCode = useWrite(sendSigningCode)
  const { id, name } = signer
  const email = signer.email ?? ''
  const back = () => setStage('read')
  if (stage === 'code') return <CodeDialog signer={signer} onBack={back} />
  if (stage === 'decline') return <DeclineDialog signer={signer} onBack={back} onDone={onClose} />

  const ours = signing.signers.filter(({ canSign }) => canSign)
  const previous = signing.signers.findLast(({ signedAt }) => signedAt)?.name
  const onceAgreed = (next: () => void) => () => (consent === 'given' ? next() : setConsent('missing'))
  const toCode = () => setStage('code')
  const submit = onceAgreed(() => sendCode.run({ params: { id } }, toCode))

  return (
    <FormDialog
      title={t`Sign as ${name}`}
      form={{ submit, pending: sendCode.pending, unsaved: false, failure: null }}
      submit={{ label: t`Send me the code` }}
      onClose={onClose}
    >
      {previous !== undefined && <Notice tone="green" text={t`${previous} has signed. ${name} is next.`} />}
      {ours.length > 1 && (
        <Toggle
          label={t`Who is signing`}
          choices={ours.map((each) => ({ value: each.id, label: each.name }))}
          value={id}
          onChange={onChoose}
        />
      )}
      <Field label={t`1. Read the document`}>
        <ReadDocument id={signing.documentId} name={signing.documentName} />
      </Field>
      <Field
        label={t`2. Give your agreement`}
        error={consent === 'missing' ? t`Tick this box to go on.` : undefined}
      >
        <Tick
          label={signing.consent}
          checked={consent === 'given'}
          onChange={(checked) => setConsent(checked ? 'given' : undefined)}
        />
      </Field>
      <Field label={t`3. Sign with a code`}>
        <Text color="muted">{t`We send it to ${email}. Nothing is signed until you type it.`}</Text>
      </Field>
      <Row spread wrap gap={0} style={{ marginHorizontal: -8 }}>
        <Button kind="quiet" label={t`I already have a code`} onPress={onceAgreed(toCode)} />
        <Button kind="quiet" label={t`Decline to sign`} onPress={() => setStage('decline')} />
      </Row>
    </FormDialog>
  )
}
