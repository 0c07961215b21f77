import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { Notice } from '../../ui/notice'
import { MissingDetails } from '../stock/missing-details'
import { explanationOf } from './labels'

export function SaleNotices({ sale }: { sale: Sale }) {
  if (sale.step === 'cancelled') return <CancelledNotice sale={sale} />
  const waiting = sale.step === 'submitted' && !sale.needsCorrection && !sale.actions.includes('approve')
  const unsigned = sale.step === 'submitted' || sale.step === 'approved'
  return (
    <>
      {sale.correctionNote !== null && (
        <Notice tone="amber" title={t`Sent back for correction`} text={sale.correctionNote} />
      )}
      {waiting && (
        <Notice tone="blue" text={t`Waiting for an admin’s approval. The unit is held meanwhile.`} />
      )}
      {unsigned && <MissingDetails projectId={sale.projectId} missing={sale.missingLegalDetails} />}
    </>
  )
}

export function CancelledNotice({ sale }: { sale: Sale }) {
  const event = sale.events.at(-1)
  const day = currentFormats().longDay(sale.stepOn)
  return (
    <Notice
      tone="red"
      title={event?.fromStep === 'submitted' ? t`Rejected on ${day}` : t`Cancelled on ${day}`}
      text={event && explanationOf(event)}
    />
  )
}
