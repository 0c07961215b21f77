import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { ChoiceField } from '../../ui/form/choice-field'
import { DayField } from '../../ui/form/day-field'
import { NumberField } from '../../ui/form/number-field'
import { discountShare } from '../discounts/labels'
import { financingChoices } from '../sales/labels'
import { ChangeDialog } from './change-dialog'
import { type ChangeProps, useSaleChange } from './use-sale-change'

export function FinancingDialog(props: ChangeProps) {
  const { financing, loanAmount } = props.sale
  const change = useSaleChange(props, { financing, loanAmount })
  const { form, values } = change
  const borrows = values.financing === 'loan'
  const lacksAmount = borrows && !values.loanAmount
  return (
    <ChangeDialog title={t`Change the financing`} change={{ ...change, ready: change.ready && !lacksAmount }}>
      <ChoiceField
        control={form.control}
        name="financing"
        label={t`The buyer pays`}
        choices={financingChoices()}
      />
      {borrows && (
        <NumberField
          control={form.control}
          name="loanAmount"
          kind="money"
          label={t`Loan amount`}
          hint={lacksAmount ? t`Enter the amount borrowed, or choose Cash.` : undefined}
        />
      )}
    </ChangeDialog>
  )
}

export function DiscountDialog(props: ChangeProps) {
  const change = useSaleChange(props, { discount: props.sale.discount })
  const { discount } = change.values
  return (
    <ChangeDialog title={t`Change the discount`} change={change}>
      <NumberField
        control={change.form.control}
        name="discount"
        kind="money"
        label={t`Discount`}
        suffix={discount ? discountShare(discount, props.sale.price) : undefined}
      />
    </ChangeDialog>
  )
}

export function DepositDialog(props: ChangeProps) {
  const change = useSaleChange(props, { deposit: props.sale.deposit })
  return (
    <ChangeDialog title={t`Change the deposit`} change={change}>
      <NumberField control={change.form.control} name="deposit" kind="money" label={t`Deposit`} />
    </ChangeDialog>
  )
}

export function VatDialog(props: ChangeProps) {
  const change = useSaleChange(props, { vatRate: props.sale.lines[0]?.vatRate })
  return (
    <ChangeDialog title={t`Change the VAT rate`} change={change}>
      <NumberField
        control={change.form.control}
        name="vatRate"
        kind="decimal"
        label={t`VAT rate`}
        suffix="%"
        hint={t`For every lot of the sale. The amounts before VAT stay as they are.`}
      />
    </ChangeDialog>
  )
}

export function PlannedDeedDialog(props: ChangeProps) {
  const change = useSaleChange(props, { plannedDeedOn: props.sale.plannedDeedOn })
  return (
    <ChangeDialog
      title={t`Change the planned deed date`}
      change={{ ...change, ready: change.ready && change.values.plannedDeedOn !== null }}
    >
      <DayField
        control={change.form.control}
        name="plannedDeedOn"
        label={t`Planned deed date`}
        min={today()}
      />
    </ChangeDialog>
  )
}
