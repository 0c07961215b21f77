import { t } from '@lingui/core/macro'
import { ChoiceField } from '../../ui/form/choice-field'
import { NumberField } from '../../ui/form/number-field'
import type { Wizard } from './use-wizard'

export function FinancingStep({ wizard: { form, values, errorOf } }: { wizard: Wizard }) {
  const choices = [
    { value: 'cash', label: t`Cash` },
    { value: 'loan', label: t`With a loan` },
  ]
  return (
    <>
      <ChoiceField control={form.control} name="financing" label={t`The buyer pays`} choices={choices} />
      {values.financing === 'loan' && (
        <NumberField
          control={form.control}
          name="loanAmount"
          kind="money"
          label={t`Loan amount`}
          error={errorOf('loanAmount')}
        />
      )}
    </>
  )
}
