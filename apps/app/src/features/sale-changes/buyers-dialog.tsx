import type { Named } from '@crm/domain/fields'
import { MAX_BUYERS } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { Avatar } from '../../ui/avatar'
import { Button, IconButton } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Notice } from '../../ui/notice'
import { ContactPicker } from '../contacts/contact-picker'
import { ChangeDialog } from './change-dialog'
import { type ChangeProps, useSaleChange } from './use-sale-change'

export function BuyersDialog(props: ChangeProps) {
  const { sale } = props
  const change = useSaleChange(props, { buyerContactIds: sale.buyerContactIds })
  const [buyers, setBuyers] = useState<Named[]>(sale.buyers)
  const [adding, setAdding] = useState(false)
  const ids = buyers.map(({ id }) => id)

  function keep(kept: Named[]) {
    setBuyers(kept)
    setAdding(false)
    change.form.setValue(
      'buyerContactIds',
      kept.map(({ id }) => id),
      { shouldDirty: true },
    )
  }

  return (
    <ChangeDialog title={t`Change the buyers`} change={{ ...change, ready: change.ready && ids.length > 0 }}>
      <Divided>
        {buyers.map(({ id, name }) => (
          <Item
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            trailing={
              <IconButton
                label={t`Remove ${name}`}
                icon={X}
                onPress={() => keep(buyers.filter((buyer) => buyer.id !== id))}
              />
            }
          />
        ))}
      </Divided>
      {adding || ids.length === 0 ? (
        <ContactPicker exclude={ids} onPick={(buyer) => keep([...buyers, buyer])} />
      ) : (
        ids.length < MAX_BUYERS && (
          <Button icon={Plus} label={t`Add a buyer`} onPress={() => setAdding(true)} />
        )
      )}
      {sale.buyerContactIds.some((id) => !ids.includes(id)) && (
        <Notice
          tone="amber"
          text={t`A buyer who leaves loses access to this sale, and its earlier files and messages are hidden from the other buyers.`}
        />
      )}
    </ChangeDialog>
  )
}
