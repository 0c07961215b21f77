import { day } from '@crm/domain/fields'
import { type Commission, payCommission } from '@crm/domain/partners/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Divided, Fact } from '../../ui/card'
import { Dialog } from '../../ui/dialog'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { useFollowLink } from '../../ui/links'
import { Text } from '../../ui/text'
import { rateLabel, stateWords } from './labels'

interface CommissionProps {
  commission: Commission
  onClose: () => void
}

export function CommissionDialog({ commission, onClose }: CommissionProps) {
  const { saleId: id, lot, state, deedOn, paidOn } = commission
  const { money, longDay, list } = currentFormats()
  const admin = useMe().role === 'admin'
  const follow = useFollowLink()
  const undo = useWrite(payCommission)
  const [paying, setPaying] = useState(false)
  if (paying) return <PayDialog commission={commission} onClose={onClose} />

  function openSale() {
    onClose()
    follow(paths.sale(id))
  }
  const footer = (
    <>
      <Button label={t`Open the sale`} href={paths.sale(id)} onPress={openSale} />
      {admin && state === 'earned' && (
        <Button kind="primary" writes label={t`Mark as paid`} onPress={() => setPaying(true)} />
      )}
      {admin && state === 'paid' && (
        <Button
          writes
          label={t`Mark as unpaid`}
          pending={undo.pending}
          onPress={() => undo.run({ params: { id }, body: { paidOn: null } }, onClose)}
        />
      )}
    </>
  )
  return (
    <Dialog title={t`Commission on lot ${lot}`} footer={footer} onClose={onClose}>
      <Divided>
        <Fact strong label={t`Amount`}>
          {money(commission.amount)}
        </Fact>
        <Fact label={t`Rate`}>{rateLabel(commission)}</Fact>
        <Fact label={t`Status`}>{stateWords(state).label}</Fact>
        <Fact label={t`Partner`}>{commission.partnerName}</Fact>
        <Fact label={t`Project`}>{commission.projectName}</Fact>
        <Fact label={t`Buyers`}>{list(commission.buyers)}</Fact>
        {deedOn !== null && <Fact label={t`Notary deed`}>{longDay(deedOn)}</Fact>}
        {paidOn !== null && <Fact label={t`Day of payment`}>{longDay(paidOn)}</Fact>}
      </Divided>
    </Dialog>
  )
}

function PayDialog({ commission: { saleId, partnerName, amount }, onClose }: CommissionProps) {
  const form = useRouteForm(payCommission, {
    params: { id: saleId },
    defaultValues: { paidOn: today() },
    // To the route, no day means unpaid.
    schema: payCommission.body.extend({ paidOn: day }),
    onDone() {
      toast.success(t`Payment recorded`)
      onClose()
    },
  })
  return (
    <FormDialog title={t`Mark as paid`} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <Text>{`${partnerName} · ${currentFormats().money(amount)}`}</Text>
      <DayField control={form.control} name="paidOn" label={t`Day of payment`} max={today()} />
    </FormDialog>
  )
}
