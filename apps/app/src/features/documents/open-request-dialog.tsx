import { remindOfRequest, type SaleDocument, withdrawRequest } from '@crm/domain/documents/contract'
import { links } from '@crm/domain/links'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { session } from '../../data/session'
import { currentFormats } from '../../platform/language'
import { serverAddress } from '../../platform/server-address'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { ShareButtons } from '../../ui/share-buttons'
import { Text } from '../../ui/text'
import { ProvideButton } from './provide-button'

/** What the team can do while the buyers have not answered. */
export function OpenRequestDialog({
  sale,
  request,
  onClose,
}: {
  sale: Sale
  request: SaleDocument
  onClose: () => void
}) {
  const { id, name, refusalReason, mailFailed } = request
  const remind = useWrite(remindOfRequest)
  const withdraw = useWrite(withdrawRequest)
  const params = { id }
  const text = requestText(sale, request)
  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={
        <Button
          kind="quiet"
          writes
          label={t`Withdraw the request`}
          pending={withdraw.pending}
          onPress={() => withdraw.run({ params }, onClose)}
        />
      }
    >
      {mailFailed && <Notice tone="red" text={t`The e-mail could not be delivered.`} />}
      {refusalReason !== null && (
        <Notice tone="amber" title={t`The last file was refused`} text={refusalReason} />
      )}
      <Text selectable>{text}</Text>
      <Stack gap={8}>
        <ShareButtons label={t`Copy the request`} text={text} />
        {session.server?.sendsMail && (
          <Button
            writes
            label={t`Send the e-mail again`}
            pending={remind.pending}
            onPress={() => remind.run({ params }, () => toast.success(t`E-mail on its way`))}
          />
        )}
        <ProvideButton documentId={id} label={t`Upload it for the buyer`} />
      </Stack>
    </Dialog>
  )
}

// Until a buyer has an account, only their invitation leads to the portal.
function requestText({ id, lot, buyers }: Sale, { name, dueOn }: SaleDocument): string {
  const code = buyers.some(({ hasAccount }) => hasAccount) ? null : buyers[0]?.invitationCode
  const link = serverAddress() + (code ? links.invitationTo(id, code) : links.purchase(id))
  const day = currentFormats().longDay(dueOn ?? today())
  return t`For lot ${lot}, please send us “${name}” by ${day}: ${link}`
}
