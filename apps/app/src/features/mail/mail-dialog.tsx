import { type Mail, resendMail } from '@crm/domain/mail/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { dayAndTime } from '../../data/dates'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Notice } from '../../ui/notice'
import { ShareButtons } from '../../ui/share-buttons'
import { Text } from '../../ui/text'

export function MailDialog({ mail, onClose }: { mail: Mail; onClose: () => void }) {
  const { id, recipient, subject, body, link, failure } = mail
  const { run, pending } = useWrite(resendMail)
  const text = [body, link].filter(Boolean).join('\n\n')
  const resend = mail.actions.includes('resend') && (
    <Button
      kind="primary"
      writes
      label={t`Send the e-mail again`}
      pending={pending}
      onPress={() => run({ params: { id } }, () => toast.success(t`E-mail on its way`))}
    />
  )
  return (
    <Dialog title={subject} onClose={onClose} footer={resend}>
      <Text color="muted">{`${recipient} · ${dayAndTime(mail.createdAt)}`}</Text>
      {failure !== null && <Notice tone="red" title={t`The e-mail could not be delivered.`} text={failure} />}
      <Text selectable>{text}</Text>
      {link !== null && <ShareButtons label={t`Copy the message`} text={text} />}
    </Dialog>
  )
}
