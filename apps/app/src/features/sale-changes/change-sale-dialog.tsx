import { t } from '@lingui/core/macro'
import type { ComponentType } from 'react'
import { currentFormats } from '../../platform/language'
import { ChoiceDialog } from '../../ui/choice-dialog'
import { Text } from '../../ui/text'
import { buyersLabel, financingLabel } from '../sales/labels'
import { reachedOn } from '../sales/timeline'
import { AnnexesDialog } from './annexes-dialog'
import { BuyersDialog } from './buyers-dialog'
import { SwapDialog } from './swap-dialog'
import { DepositDialog, DiscountDialog, FinancingDialog, PlannedDeedDialog, VatDialog } from './terms-dialogs'
import type { ChangeProps } from './use-sale-change'

/** What can change between approval and deed, each with its present value. */
export function ChangeSaleDialog(props: ChangeProps) {
  const { sale } = props
  const { lot, lines } = sale
  const { money, percent, longDay, list } = currentFormats()
  const terms: [string, string, ComponentType<ChangeProps>][] = [
    [t`Swap to another unit`, t`Lot ${lot}`, SwapDialog],
    [t`Parkings and cellars`, list(lines.slice(1).map((line) => line.lot)) || '—', AnnexesDialog],
    [t`Buyers`, buyersLabel(sale), BuyersDialog],
    [t`Financing`, financingLabel(sale.financing), FinancingDialog],
    [t`Discount`, money(sale.discount), DiscountDialog],
    [t`Deposit`, money(sale.deposit), DepositDialog],
    [t`VAT rate`, list([...new Set(lines.map((line) => percent(line.vatRate)))]), VatDialog],
    [t`Planned deed date`, longDay(sale.plannedDeedOn), PlannedDeedDialog],
  ]
  return (
    <ChoiceDialog
      title={t`Change the sale`}
      onClose={props.onClose}
      choices={terms.map(([label, hint, Dialog]) => ({ label, hint, dialog: <Dialog {...props} /> }))}
    >
      {reachedOn(sale, 'signed') !== null && (
        <Text color="muted">{t`The contract is signed, so a change to its key terms will call for an amendment.`}</Text>
      )}
    </ChoiceDialog>
  )
}
