import { extendOption, type Option } from '@crm/domain/options/contract'
import { addCalendarDays } from '@crm/domain/wall-clock'
import { t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { NumberField } from '../../ui/form/number-field'
import { optionEnd } from './option-end'

export function ExtendOptionDialog({ option, onClose }: { option: Option; onClose: () => void }) {
  const { optionDays, timeZone } = useMe().organization
  const { lot } = option
  const form = useRouteForm(extendOption, {
    params: { id: option.id },
    defaultValues: { days: optionDays },
    onDone() {
      toast.success(t`Option extended`)
      onClose()
    },
  })
  const days = extendOption.body.safeParse(form.watch()).data?.days
  const end = days === undefined ? undefined : addCalendarDays(new Date(option.expiresAt), days, timeZone)
  return (
    <FormDialog
      title={t`Extend the option on lot ${lot}`}
      form={form}
      submit={{ label: t`Extend option` }}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="days"
        kind="integer"
        label={t`Extra days`}
        hint={end && optionEnd(end)}
      />
    </FormDialog>
  )
}
