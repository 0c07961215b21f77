import { getFollowUp } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import type { Milestone } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { useRead } from '../../data/queries'
import { Card } from '../../ui/card'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { ProgressTrack } from '../../ui/progress-track'
import { Text } from '../../ui/text'
import { CancelledNotice } from '../sales/sale-notices'
import { stopsOf } from '../sales/timeline'
import { DeclinedNotice, whatFollowsSigning } from '../signing/signers'
import { useSigning } from '../signing/use-signing'
import { depositOutcome, standingOf, withdrawalLines } from './standing'

export function Progress({ sale }: { sale: Sale }) {
  const followUp = useRead(getFollowUp, { params: { id: sale.id } }).data
  const { open, declined } = useSigning(sale.id)

  if (sale.step === 'cancelled') {
    const outcome = followUp && depositOutcome(sale, followUp)
    return (
      <>
        <CancelledNotice sale={sale} />
        {outcome !== undefined && <Notice tone="grey" text={outcome} />}
      </>
    )
  }
  const { now, next } = standingOf(sale, followUp, open)
  const withdrawal = followUp ? withdrawalLines(sale, followUp) : []
  return (
    <Card gap={14}>
      <Stack gap={2}>
        <Text heading={2}>{now}</Text>
        <Text color="muted">{next}</Text>
      </Stack>
      {open && !open.signers.some(({ canSign }) => canSign) && (
        <Notice tone="green" title={t`You have signed. Thank you.`} text={whatFollowsSigning(open)} />
      )}
      {declined && <DeclinedNotice signing={declined} />}
      <ProgressTrack
        across={false}
        stops={stopsOf(sale, milestoneInPlainWords).filter(({ step }) => step !== 'submitted')}
      />
      {withdrawal.length > 0 && (
        <Notice tone="grey" title={t`Your right to withdraw`} text={withdrawal.join(' ')} />
      )}
    </Card>
  )
}

function milestoneInPlainWords(step: Milestone): string {
  return {
    submitted: t`Reservation`,
    approved: t`Reservation approved`,
    signed: t`Signing the contract`,
    loanOffer: t`Loan offer`,
    notaryDeed: t`Deed at the notary’s`,
    delivered: t`Your keys`,
  }[step]
}
