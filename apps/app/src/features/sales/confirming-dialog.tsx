import type { Sale } from '@crm/domain/sales/contract'
import type { Outstanding } from '@crm/domain/sales/steps'
import { t } from '@lingui/core/macro'
import { type ComponentProps, useState } from 'react'
import { type Control, type Path, useWatch } from 'react-hook-form'
import { isRefusal } from '../../data/transport'
import { CheckField } from '../../ui/form/choice-field'
import { FormDialog, type FormState } from '../../ui/form/form'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { buyersLabel, lotsLabel } from './labels'

type Confirmable = { confirm?: boolean }

interface ConfirmingDialogProps<Values extends Confirmable> extends ComponentProps<typeof FormDialog> {
  sale: Sale
  form: FormState & { error: unknown; control: Control<Values> }
}

/** Records something on the sale that it names. If the server finds things outstanding, it asks for a tick. */
export function ConfirmingDialog<Values extends Confirmable>(props: ConfirmingDialogProps<Values>) {
  const { sale, form, submit, children } = props
  const tick = { control: form.control, name: 'confirm' as Path<Values> }
  const confirmed = useWatch(tick) === true
  const asked = isRefusal(form.error, 'step_needs_confirmation') ? form.error.problem.outstanding : null
  // The list stays up while the form is sent again.
  const [outstanding, setOutstanding] = useState(asked)
  if (asked && asked !== outstanding) setOutstanding(asked)

  return (
    <FormDialog
      {...props}
      form={asked ? { ...form, failure: null } : form}
      submit={{ disabled: outstanding !== null && !confirmed, ...submit }}
    >
      <Text color="muted">{`${buyersLabel(sale)} · ${lotsLabel(sale)}`}</Text>
      {children}
      {outstanding && (
        <Stack role="alert" gap={8}>
          <Notice tone="amber" title={t`Before you go on`}>
            {outstanding.map((item) => (
              <Row key={item} align="flex-start">
                <Text aria-hidden color="amber">
                  •
                </Text>
                <Text color="amber">{outstandingText(item)}</Text>
              </Row>
            ))}
          </Notice>
          <CheckField {...tick} label={t`Record it all the same`} />
        </Stack>
      )}
    </FormDialog>
  )
}

function outstandingText(item: Outstanding): string {
  return {
    loanOfferMissing: t`No loan offer is recorded.`,
    depositMissing: t`The deposit has not been received.`,
    withdrawalPeriodOpen: t`A buyer’s withdrawal period has not ended, or was never started.`,
    draftDeedNotNotified: t`The draft deed was neither notified a month ahead nor waived.`,
    deedSigned: t`The deed is signed. Cancel only a sale that has been legally undone.`,
    withdrawalPeriodOver: t`This buyer’s withdrawal period had already ended on that day.`,
    loanAcceptedEarly: t`A loan offer cannot lawfully be accepted until 11 days after its receipt.`,
  }[item]
}
