import { day } from '@crm/domain/fields'
import { depositProblem } from '@crm/domain/sales/terms'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { today } from '../../data/dates'
import { problemText } from '../../data/error-text'
import { useMe } from '../../data/me'
import { currentFormats } from '../../platform/language'
import { Card } from '../../ui/card'
import { FormDialog } from '../../ui/form/form'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { PriceSummary } from '../sales/price-summary'
import { reachedOn } from '../sales/timeline'
import type { SaleChange } from './use-sale-change'

/** A change's fields, above the price that it gives. */
export function ChangeDialog({
  title,
  change,
  children,
}: {
  title: string
  change: SaleChange
  children: ReactNode
}) {
  const { sale, after, form, ready, onClose } = change
  const { lines, price, discount } = after
  const repriced = price - discount !== sale.netPrice
  const before = currentFormats().money(sale.netPrice)
  return (
    <FormDialog
      title={title}
      form={{ ...form, submit: () => ready && form.submit() }}
      submit={{ label: t`Apply the change`, disabled: !ready }}
      onClose={onClose}
    >
      {children}
      <Card
        title={repriced ? t`New price` : t`Price`}
        action={repriced && <Text color="muted">{t`instead of ${before}`}</Text>}
        gap={4}
        style={{ paddingTop: 12, paddingBottom: 6 }}
      >
        <PriceSummary lines={lines} price={price} discount={discount} />
      </Card>
      {!form.failure && <DepositWarning {...change} />}
    </FormDialog>
  )
}

/** A change that lowers the cap beneath the deposit is accepted, but no contract or amendment would be. */
function DepositWarning({ sale, after: { price, discount }, values }: SaleChange) {
  const { legalRules } = useMe().organization
  const plannedDeedOn = day.safeParse(values.plannedDeedOn).data ?? sale.plannedDeedOn
  const terms = { price, discount, plannedDeedOn, deposit: values.deposit ?? sale.deposit, loanAmount: null }
  const problem = depositProblem(terms, legalRules, reachedOn(sale, 'signed') ?? today())
  if (problem?.code !== 'deposit_over_legal_cap') return null
  return <Notice tone="amber" title={t`The deposit must be lowered`} text={problemText(problem)} />
}
