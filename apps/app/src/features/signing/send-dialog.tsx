import type { Sale } from '@crm/domain/sales/contract'
import { sendForSigning, type Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { session } from '../../data/session'
import { toast } from '../../platform/toast'
import { Avatar } from '../../ui/avatar'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Dialog } from '../../ui/dialog'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { EditContactButton } from '../contacts/edit-contact-button'
import { OutOfDateNotice } from '../documents/out-of-date-notice'
import { useDocuments } from '../documents/use-documents'
import { MissingDetails } from '../stock/missing-details'
import { ReadDocument } from './read-document'
import { DeclinedNotice } from './signers'
import type { Unsigned } from './use-signing'

interface Props {
  sale: Sale
  document: Unsigned
  declined?: Signing
  onPaper: () => void
  onClose: () => void
}

export function SendDialog({ sale, document, declined, onPaper, onClose }: Props) {
  const { wide } = useTheme()
  const send = useWrite(sendForSigning)
  const printed = useDocuments(sale.id).current?.find(({ id }) => id === document.id)
  const hasMail = Boolean(session.server?.sendsMail || session.server?.demo)
  const obstacle = obstacleTo(sale, document, hasMail)

  function sent() {
    toast.success(t`Sent for signing`)
    onClose()
  }
  const footer = (
    <>
      <Button
        kind={hasMail ? 'secondary' : 'primary'}
        writes
        grow={!wide}
        label={t`Signed on paper`}
        onPress={onPaper}
      />
      {hasMail && (
        <Button
          kind="primary"
          writes
          grow={!wide}
          label={t`Send for signing`}
          disabled={obstacle !== null}
          pending={send.pending}
          onPress={() => send.run({ params: { id: document.id } }, sent)}
        />
      )}
    </>
  )
  return (
    <Dialog title={t`Get it signed`} footer={footer} onClose={onClose}>
      {declined && <DeclinedNotice signing={declined} />}
      <ReadDocument {...document} />
      {printed && <OutOfDateNotice sale={sale} document={printed} />}
      {document.draft && <MissingDetails projectId={sale.projectId} missing={sale.missingLegalDetails} />}
      {obstacle !== null && <Notice tone="grey" text={obstacle} />}
      {hasMail && !document.draft && (
        <Stack>
          <Text color="muted">{t`Each buyer signs in the portal, with a code mailed to this address. An admin then countersigns.`}</Text>
          <Divided>
            {sale.buyers.map((buyer) => (
              <Item
                key={buyer.id}
                title={buyer.name}
                detail={buyer.email ?? t`No e-mail address`}
                leading={<Avatar name={buyer.name} />}
                trailing={<EditContactButton contact={buyer} />}
              />
            ))}
          </Divided>
        </Stack>
      )}
    </Dialog>
  )
}

function obstacleTo({ buyers }: Sale, { draft }: Unsigned, hasMail: boolean): string | null {
  if (!hasMail)
    return t`Online signing mails each buyer a code, so it needs SMTP, which this server does not have. Have the document signed on paper, then upload the copy.`
  if (draft) return t`A draft cannot be signed online.`
  return buyers.every(({ email }) => email) ? null : t`To sign online, each buyer needs an e-mail address.`
}
