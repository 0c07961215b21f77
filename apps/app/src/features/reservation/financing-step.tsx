import { t } from '@lingui/core/macro'
import { ChoiceField } from '../../ui/form/choice-field'
import { NumberField } from '../../ui/form/number-field'
import { financingChoices } from '../sales/labels'
import type { Wizard } from './use-wizard'

export function FinancingStep({ wizard: { form, values, errorOf } }: { wizard: Wizard }) {
  return (
    <>
      <ChoiceField
        control={form.control}
        name="financing"
        label={t`The buyer pays`}
        choices={financingChoices()}
      />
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
