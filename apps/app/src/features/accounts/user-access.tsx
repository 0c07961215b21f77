import { issuePasswordReset } from '@crm/domain/accounts/password-contract'
import { renewInvitation, revokeInvitation, type User } from '@crm/domain/accounts/user-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { session } from '../../data/session'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Field } from '../../ui/form/field'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { InvitationCode, ResetCode } from './one-time-code'
import { PortfolioDialog } from './portfolio-dialog'

export function UserInvitation({ user: { id, invitationCode, mailFailed } }: { user: User }) {
  const renew = useWrite(renewInvitation)
  const revoke = useWrite(revokeInvitation)
  const sendsMail = session.server?.sendsMail
  const params = { id }
  return (
    <Field label={t`Invitation`}>
      {mailFailed && <Notice tone="red" text={t`The e-mail could not be delivered.`} />}
      {invitationCode === null ? (
        <Text color="muted">{t`It has expired or was revoked.`}</Text>
      ) : (
        <InvitationCode code={invitationCode} />
      )}
      <Row wrap>
        <Button
          kind="quiet"
          writes
          label={sendsMail ? t`Send a new invitation` : t`Make a new code`}
          pending={renew.pending}
          onPress={() => renew.run({ params }, () => toast.success(t`The earlier code no longer works`))}
        />
        {invitationCode !== null && (
          <Button
            kind="quiet"
            writes
            label={t`Revoke`}
            pending={revoke.pending}
            onPress={() => revoke.run({ params })}
          />
        )}
      </Row>
    </Field>
  )
}

export function UserTools({ user, onHandedOver }: { user: User; onHandedOver: () => void }) {
  const { id, name, role, active, joined, mailFailed } = user
  const reset = useWrite(issuePasswordReset)
  const [code, setCode] = useState<string>()
  const [handingOver, setHandingOver] = useState(false)
  const close = () => setCode(undefined)
  if (!joined) return null
  return (
    <>
      {mailFailed && <Notice tone="red" text={t`The last e-mail to this user could not be delivered.`} />}
      <Row wrap>
        {active && (
          <Button
            writes
            label={t`Reset password`}
            pending={reset.pending}
            onPress={() => reset.run({ params: { id } }, ({ resetCode }) => setCode(resetCode))}
          />
        )}
        {role !== 'client' && (
          <Button writes label={t`Hand over their work`} onPress={() => setHandingOver(true)} />
        )}
      </Row>
      {code !== undefined && (
        <Dialog title={t`Reset link`} onClose={close} footer={<Button label={t`Done`} onPress={close} />}>
          <Text>
            {session.server?.sendsMail
              ? t`It is on its way to ${name} by e-mail. It works once, for two hours.`
              : t`Give it to ${name}. It works once, for two hours.`}
          </Text>
          <ResetCode code={code} />
        </Dialog>
      )}
      {handingOver && (
        <PortfolioDialog user={user} onDone={onHandedOver} onClose={() => setHandingOver(false)} />
      )}
    </>
  )
}
