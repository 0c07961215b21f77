import { day } from '@crm/domain/fields'
import { recordFollowUp } from '@crm/domain/follow-up/contract'
import { pastDays, type RecordedDay } from '@crm/domain/follow-up/records'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Tick } from '../../ui/form/choice-field'
import { DayField } from '../../ui/form/day-field'
import { TimeField } from '../../ui/form/time-field'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { ConfirmingDialog } from '../sales/confirming-dialog'
import type { FollowUpDialogProps } from './followed-sale'
import { recordedDayLabels } from './labels'
import { LetterButton } from './letter-button'

export interface DayToRecord {
  field: RecordedDay
  /** What may have happened instead. */
  or?: RecordedDay
  title?: string
}

export const depositOutcome = (): DayToRecord => ({
  title: t`Refund of the deposit`,
  field: 'depositRefundedOn',
  or: 'depositForfeitedOn',
})

export const draftDeed = (): DayToRecord => ({
  title: t`Draft deed`,
  field: 'draftDeedNotifiedOn',
  or: 'draftDeedWaivedOn',
})

/** Records, corrects or erases one day of a sale's follow-up. */
export function RecordDayDialog(props: FollowUpDialogProps & DayToRecord & { onSaved?: () => void }) {
  const { sale, followUp, or, onClose, onSaved = onClose } = props
  const labels = recordedDayLabels()
  const [opened] = useState(or && followUp[or] ? or : props.field)
  const [field, setField] = useState(opened)
  const [recorded] = useState(followUp[opened])
  const latest = pastDays.some((past) => past === field) ? today() : undefined
  const timed = field === 'deedAppointmentOn'
  const forgetsRefusal =
    field === 'loanConditionUntil' && sale.nextStep === 'loanOffer' && followUp.loanRefusedOn !== null
  const params = { id: sale.id }

  const erasing = useWrite(recordFollowUp)
  const form = useRouteForm(recordFollowUp, {
    params,
    defaultValues: {
      [opened]: recorded ?? latest ?? null,
      ...(forgetsRefusal && { loanRefusedOn: null }),
      ...(timed && { deedAppointmentTime: followUp.deedAppointmentTime }),
      confirm: false,
    },
    // To the route, no day means erasing it.
    schema: recordFollowUp.body.extend({ [field]: day }),
    fieldOf: { loan_condition_too_short: field },
    onDone() {
      toast.success(t`Date recorded`)
      onSaved()
    },
  })

  function choose(other: RecordedDay) {
    const typed = form.getValues(field)
    form.setValue(field, null)
    form.setValue(other, typed)
    setField(other)
  }

  function erase() {
    erasing.run({ params, body: { [opened]: null, ...(timed && { deedAppointmentTime: null }) } }, () => {
      toast.success(t`Date erased`)
      onClose()
    })
  }

  const title = props.title ?? labels[field]
  return (
    <ConfirmingDialog sale={sale} title={title} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      {field === 'cashWaiverOn' && !recorded && (
        <LetterButton
          sale={sale}
          letter={{ purpose: 'cashWaiver' }}
          label={t`Write the letter`}
          hint={t`The buyers copy its statement by hand. Record the day on which it comes back.`}
        />
      )}
      {forgetsRefusal && <Text>{t`The refusal is set aside, and an offer is awaited again.`}</Text>}
      {or && (
        <Row wrap role="radiogroup" aria-label={title}>
          {[props.field, or].map((each) => (
            <Tick
              key={each}
              role="radio"
              label={labels[each]}
              checked={each === field}
              onChange={() => choose(each)}
            />
          ))}
        </Row>
      )}
      <DayField key={field} control={form.control} name={field} label={t`Date`} max={latest} />
      {timed && <TimeField control={form.control} name="deedAppointmentTime" label={t`Time`} />}
      {recorded && field !== 'loanConditionUntil' && (
        <Row>
          <Button writes label={t`Erase this date`} pending={erasing.pending} onPress={erase} />
        </Row>
      )}
    </ConfirmingDialog>
  )
}
