import { addToDay, type Day } from '@crm/domain/calendar'
import { editProspect } from '@crm/domain/prospects/contract'
import { t } from '@lingui/core/macro'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { relativeDay, shortDay, today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { Button } from '../../ui/button'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { Row } from '../../ui/layout'
import { ProspectRow } from './prospect-row'

export function CallBack({ contactId }: { contactId: string }) {
  return (
    <ProspectRow
      contactId={contactId}
      icon={CalendarClock}
      title={t`Call back on…`}
      detail={({ callBackOn: day }) => (day ? `${shortDay(day)} · ${relativeDay(day)}` : t`No call-back`)}
      dialog={({ callBackOn }, close) => (
        <CallBackDialog contactId={contactId} callBackOn={callBackOn} onClose={close} />
      )}
    />
  )
}

interface CallBackDialogProps {
  contactId: string
  callBackOn: Day | null
  onClose: () => void
}

function CallBackDialog({ contactId, callBackOn, onClose }: CallBackDialogProps) {
  const form = useRouteForm(editProspect, {
    params: { id: contactId },
    defaultValues: { callBackOn },
    onDone: onClose,
  })
  const choose = (day: Day | null) => () => {
    form.setValue('callBackOn', day)
    form.submit()
  }
  return (
    <FormDialog title={t`Call back on…`} form={form} submit={{ label: t`Save` }} onClose={onClose}>
      <Row wrap>
        <Button writes grow label={t`Tomorrow`} onPress={choose(addToDay(today(), { days: 1 }))} />
        <Button writes grow label={t`In a week`} onPress={choose(addToDay(today(), { days: 7 }))} />
        <Button writes grow label={t`In a month`} onPress={choose(addToDay(today(), { months: 1 }))} />
        {callBackOn && <Button writes grow label={t`No call-back`} onPress={choose(null)} />}
      </Row>
      <DayField control={form.control} name="callBackOn" label={t`Date`} min={today()} />
    </FormDialog>
  )
}
