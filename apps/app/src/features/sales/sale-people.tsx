import { inviteBuyer, type Sale, type SaleBuyer } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { paths } from '../../data/paths'
import { Avatar } from '../../ui/avatar'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Item } from '../../ui/item'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { InvitationCode } from '../accounts/one-time-code'
import { ReachButtons } from '../contacts/reach-buttons'

export function SalePeople({ sale }: { sale: Sale }) {
  const { partner, userName } = sale
  const ownerIsPartner = partner?.id === sale.userId
  return (
    <Card title={t`People`} gap={0} style={{ paddingBottom: 8 }}>
      {sale.buyers.map((buyer) => (
        <Buyer key={buyer.id} sale={sale} buyer={buyer} />
      ))}
      <Item
        title={userName}
        detail={ownerIsPartner ? t`Partner` : t`In charge of the sale`}
        leading={<Avatar name={userName} />}
        trailing={<ReachButtons compact name={userName} email={sale.userEmail} />}
      />
      {partner && !ownerIsPartner && (
        <Item title={partner.name} detail={t`Partner`} leading={<Avatar name={partner.name} />} />
      )}
    </Card>
  )
}

function Buyer({ sale, buyer }: { sale: Sale; buyer: SaleBuyer }) {
  const invite = useWrite(inviteBuyer)
  const { id, name, hasAccount, invitationCode } = buyer
  const invitable = sale.actions.includes('inviteBuyer') && !hasAccount
  // A contact that the reader may not open comes without e-mail and phone.
  const canOpen = buyer.email !== null || buyer.phone !== null
  return (
    <Stack gap={4} style={invitable && { paddingBottom: 8 }}>
      <Item
        title={name}
        detail={hasAccount ? t`Buyer, on the portal` : invitable ? t`Buyer, not on the portal yet` : t`Buyer`}
        href={canOpen ? paths.contact(id) : undefined}
        leading={<Avatar name={name} />}
        trailing={<ReachButtons compact {...buyer} />}
      />
      {buyer.mailFailed && (
        <Notice tone="red" text={t`The e-mail could not be delivered.`}>
          <Button
            writes
            label={t`Send the e-mail again`}
            pending={invite.pending}
            onPress={() => invite.run({ params: { id: sale.id }, body: { contactId: id, resend: true } })}
          />
        </Notice>
      )}
      {invitable && invitationCode !== null && <InvitationCode code={invitationCode} />}
      {invitable && invitationCode === null && (
        <Button
          label={t`Invite to the portal`}
          pending={invite.pending}
          onPress={() => invite.run({ params: { id: sale.id }, body: { contactId: id } })}
        />
      )}
    </Stack>
  )
}
