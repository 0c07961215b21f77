import { type Sale, type SaleAction, sendBackSale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../../data/forms'
import { paths } from '../../data/paths'
import { Button } from '../../ui/button'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { ActionMenu } from '../../ui/menu'
import { useTheme } from '../../ui/theme'
import { ChangeSaleDialog } from '../sale-changes/change-sale-dialog'
import { advanceTo, cancellation, stepBackTo } from './step-changes'
import { type StepChange, StepDialog } from './step-dialog'

/** The one main button, the ⋯ menu and whichever dialog they opened, for the screen to place. */
export function useSaleActions(sale: Sale) {
  const { wide } = useTheme()
  const [open, setOpen] = useState<StepChange | 'sendBack' | 'change' | null>(null)
  const can = (action: SaleAction) => sale.actions.includes(action)
  const opening = (change: StepChange) => ({ label: change.title, onPress: () => setOpen(change) })
  const close = () => setOpen(null)
  const { nextStep, previousStep } = sale

  const advance =
    (can('approve') || can('advance')) &&
    nextStep !== null &&
    nextStep !== 'submitted' &&
    opening(advanceTo(nextStep))
  const correct = can('correct') && {
    label: t`Correct reservation`,
    href: paths.correctSale(sale.unitId, sale.id),
  }
  // It can begin offline.
  const visit = can('advance') &&
    nextStep === 'delivered' && { label: t`Start the handover`, href: paths.handover(sale.id), writes: false }
  const main = (sale.needsCorrection && correct) || visit || advance
  const rare = [
    correct !== main && correct,
    advance !== main &&
      advance && { ...advance, ...(visit && { label: t`Record a handover done on paper` }) },
    can('sendBack') && { label: t`Send back for correction`, onPress: () => setOpen('sendBack') },
    can('change') && { label: t`Change the sale`, onPress: () => setOpen('change') },
    can('advance') &&
      nextStep === 'loanOffer' && {
        ...opening(advanceTo('notaryDeed')),
        label: t`Record deed without a loan offer`,
      },
    can('stepBack') && previousStep !== null && opening(stepBackTo(previousStep)),
    (can('reject') || can('cancel')) && { ...opening(cancellation(sale)), danger: true },
  ]

  return {
    button: main && <Button kind="primary" writes grow {...main} />,
    menu: <ActionMenu framed={wide} actions={rare.map((action) => action && { ...action, writes: true })} />,
    dialog:
      open === 'sendBack' ? (
        <SendBackDialog sale={sale} onClose={close} />
      ) : open === 'change' ? (
        <ChangeSaleDialog sale={sale} onClose={close} />
      ) : (
        open && <StepDialog sale={sale} change={open} onClose={close} />
      ),
  }
}

function SendBackDialog({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const form = useRouteForm(sendBackSale, {
    params: { id: sale.id },
    defaultValues: { note: '' },
    onDone: onClose,
  })
  return (
    <FormDialog
      title={t`Send back for correction`}
      form={form}
      submit={{ label: t`Send back` }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        kind="paragraph"
        label={t`What needs correcting`}
        hint={t`The unit stays held meanwhile.`}
        autoFocus
      />
    </FormDialog>
  )
}
