import type { Delays } from '@crm/domain/deadlines/delays'
import type { editOrganization } from '@crm/domain/organization/contract'
import { t } from '@lingui/core/macro'
import { type Control, useWatch } from 'react-hook-form'
import type { FormValues } from '../../data/forms'
import { Card } from '../../ui/card'
import { NumberField } from '../../ui/form/number-field'
import { Columns } from '../../ui/layout'
import { delayLabels } from './labels'

export function DelayFields({ control }: { control: Control<FormValues<typeof editOrganization>> }) {
  const french = useWatch({ control, name: 'legalRules' }) === 'france'
  const labels = delayLabels()
  const delay = (name: keyof Delays, hint: string) => (
    <NumberField
      key={name}
      control={control}
      name={`delays.${name}`}
      kind="integer"
      label={labels[name]}
      suffix={t`days`}
      hint={hint}
    />
  )
  const [afterApproval, afterSignature] = [t`After the approval.`, t`After the signature.`]
  return (
    <>
      <Card title={t`Deadlines`} gap={16}>
        <Columns>
          {delay('approval', t`For a reservation, a discount or a buyer’s document.`)}
          {delay('signature', afterApproval)}
        </Columns>
        <Columns>
          {delay('papers', afterApproval)}
          {delay('deposit', afterSignature)}
        </Columns>
        <Columns>
          {delay('loanApplication', afterSignature)}
          {delay('loanOffer', t`After the signature. Signed sales keep their date.`)}
        </Columns>
        <Columns>
          {french ? delay('withdrawalNotice', afterSignature) : delay('refund', t`After the cancellation.`)}
          {delay('snags', t`After it is reported.`)}
        </Columns>
      </Card>
      <Card title={t`Reminders`} gap={16}>
        <Columns>
          {delay('remindBefore', t`Before each deadline.`)}
          {delay('remindAfter', t`After a deadline that was missed.`)}
        </Columns>
      </Card>
    </>
  )
}
