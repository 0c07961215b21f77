import type { Audience } from '@crm/domain/documents/contract'
import { audiencesOf } from '@crm/domain/documents/policy'
import { MAX_MESSAGE_LENGTH, postMessage } from '@crm/domain/messages/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { fieldErrorText } from '../../data/field-error-text'
import { useMe } from '../../data/me'
import { draftAt } from '../../data/unsent'
import { Button } from '../../ui/button'
import { Toggle } from '../../ui/filters'
import { Input } from '../../ui/form/input'
import { Row, Stack } from '../../ui/layout'
import { audienceChoices } from '../documents/labels'
import { useReplyBox } from './reply-link'

/** Who will read it stays in view while it is written, and starts as narrow as it can be. */
export const Composer = observer(function Composer({ sale }: { sale: Sale }) {
  const { role } = useMe()
  const draftFor = (readers: Audience) => draftAt(`message:${sale.id}:${readers}`)
  const [audience, setAudience] = useState(
    () => audiencesOf[role].find((readers) => draftFor(readers)[0] !== '') ?? audiencesOf[role][0],
  )
  const [text, setText] = draftFor(audience)
  const box = useReplyBox()
  const post = useWrite(postMessage)
  const choices = audienceChoices(role, sale)
  const tooLong = text.length > MAX_MESSAGE_LENGTH

  function address(readers: Audience) {
    setText('')
    draftFor(readers)[1](text)
    setAudience(readers)
  }

  return (
    <Stack gap={8}>
      {choices.length > 1 && (
        <Toggle label={t`Who can read it`} choices={choices} value={audience} onChange={address} />
      )}
      <Input
        multiline
        ref={box}
        label={t`Your message`}
        hint={role === 'client' ? t`Only the sales team and this purchase’s buyers can read it.` : undefined}
        value={text}
        readOnly={post.pending}
        onChangeText={setText}
        error={
          tooLong ? fieldErrorText({ field: 'text', code: 'too_long', limit: MAX_MESSAGE_LENGTH }) : undefined
        }
      />
      <Row style={{ justifyContent: 'flex-end' }}>
        <Button
          writes
          icon={SendHorizontal}
          label={t`Send`}
          disabled={text.trim() === '' || tooLong}
          pending={post.pending}
          onPress={() => post.run({ params: { id: sale.id }, body: { text, audience } }, () => setText(''))}
        />
      </Row>
    </Stack>
  )
})
