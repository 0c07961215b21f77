import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { ChoiceDialog } from '../../ui/choice-dialog'
import { Dialog } from '../../ui/dialog'
import { PaymentDialog } from '../payments/payment-dialog'
import { advanceTo } from '../sales/step-changes'
import { StepDialog } from '../sales/step-dialog'
import { SnagsOfSale } from '../snags/sale-snags'
import type { TaskDialogProps } from './task'

export function FundCallDialog({ task, onClose }: TaskDialogProps) {
  const about = [task.contactName, task.lot, task.subject].filter(Boolean).join(' · ')
  return <PaymentDialog saleId={task.targetId} about={about} due={task.amount} onClose={onClose} />
}

export function HandoverDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const { id, lot } = sale
  const choices = [
    { label: t`Start the handover`, hint: t`On site, with the buyer.`, href: paths.handover(id) },
    {
      label: t`Record a handover done on paper`,
      hint: t`Only its day is noted.`,
      dialog: <StepDialog sale={sale} change={advanceTo('delivered')} onClose={onClose} />,
    },
  ]
  return <ChoiceDialog title={t`Handover of lot ${lot}`} choices={choices} onClose={onClose} />
}

export function SnagsDialog({ task: { targetId, lot }, onClose }: TaskDialogProps) {
  return (
    <Dialog title={[t`Snags`, lot].join(' · ')} onClose={onClose}>
      <SnagsOfSale saleId={targetId} />
    </Dialog>
  )
}
