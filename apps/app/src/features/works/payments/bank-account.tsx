import type { Statement } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { dayOfMoment, shortDay } from '../../../data/dates'
import { useMe } from '../../../data/me'
import { Button } from '../../../ui/button'
import { Card } from '../../../ui/card'
import { Row, Stack } from '../../../ui/layout'
import { Notice } from '../../../ui/notice'
import { Text } from '../../../ui/text'
import { BankAccountDialog, type BankAccountDialogProps } from './bank-account-dialog'

interface BankAccountProps {
  projectId: string
  account: Statement['bankAccount']
  /** The sales that still have something to pay. */
  owing: number
}

export function BankAccount({ projectId, account, owing }: BankAccountProps) {
  if (!account) return <MissingBankAccount projectId={projectId} />
  const { iban, holder, changedAt } = account
  const day = changedAt && shortDay(dayOfMoment(changedAt))
  return (
    <Card>
      <Row wrap spread>
        <Stack style={{ flexShrink: 1 }}>
          <Text size="small" color="muted">
            {[t`Bank account`, holder, day && t`Changed on ${day}`].filter(Boolean).join(' · ')}
          </Text>
          <Text strong selectable>
            {iban.replace(/.{4}(?!$)/g, '$& ')}
          </Text>
        </Stack>
        <SetButton label={t`Change`} projectId={projectId} holder={holder} alerted={owing} />
      </Row>
    </Card>
  )
}

export function MissingBankAccount({ projectId }: { projectId: string }) {
  return (
    <Notice tone="amber" text={t`Buyers will not see where to pay until an admin sets the bank account.`}>
      <SetButton label={t`Set the bank account`} projectId={projectId} holder="" alerted={0} />
    </Notice>
  )
}

function SetButton({ label, ...dialog }: Omit<BankAccountDialogProps, 'onClose'> & { label: string }) {
  const [open, setOpen] = useState(false)
  if (useMe().role !== 'admin') return null
  return (
    <Row gap={0}>
      <Button writes label={label} onPress={() => setOpen(true)} />
      {open && <BankAccountDialog {...dialog} onClose={() => setOpen(false)} />}
    </Row>
  )
}
