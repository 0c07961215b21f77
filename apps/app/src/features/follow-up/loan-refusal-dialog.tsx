import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { ChoiceDialog } from '../../ui/choice-dialog'
import { FinancingDialog } from '../sale-changes/terms-dialogs'
import { cancellation } from '../sales/step-changes'
import { StepDialog } from '../sales/step-dialog'
import type { FollowUpDialogProps } from './followed-sale'
import { RecordDayDialog } from './record-day-dialog'

/** Records the bank's refusal unless that is done, then leads on to what becomes of the sale. */
export function LoanRefusalDialog(props: FollowUpDialogProps) {
  const [recorded, setRecorded] = useState(props.followUp.loanRefusedOn !== null)
  if (!recorded) return <RecordDayDialog {...props} field="loanRefusedOn" onSaved={() => setRecorded(true)} />
  return (
    <ChoiceDialog
      title={t`After the loan’s refusal`}
      onClose={props.onClose}
      choices={[
        {
          label: t`Extend the loan condition`,
          hint: t`The buyers try another bank.`,
          dialog: <RecordDayDialog {...props} field="loanConditionUntil" />,
        },
        {
          label: t`Change the financing`,
          hint: t`The buyers do without a loan.`,
          dialog: <FinancingDialog {...props} />,
        },
        {
          label: t`Cancel sale`,
          hint: t`The unit goes back on sale, and any deposit is refunded.`,
          dialog: <StepDialog {...props} change={{ ...cancellation(props.sale), reason: 'loanRefused' }} />,
        },
      ]}
    />
  )
}
