import { lastDayOfQuarter } from '@crm/domain/calendar'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { DayField } from '../../ui/form/day-field'
import { NumberField } from '../../ui/form/number-field'
import { Columns } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { MissingDetails } from '../stock/missing-details'
import type { Wizard } from './use-wizard'

export function DepositStep({ wizard }: { wizard: Wizard }) {
  const { form, deal, quote, me, today, errorOf } = wizard
  const max = currentFormats().money(deal.depositRange.max)
  const delivery = currentFormats().quarter(quote.deliveryQuarter)
  const hint =
    me.organization.legalRules === 'france'
      ? t`The legal maximum for this date is ${max}.`
      : t`At most ${max}.`
  return (
    <>
      <Columns>
        <DayField
          control={form.control}
          name="plannedDeedOn"
          label={t`Planned deed date`}
          min={today}
          error={errorOf('plannedDeedOn')}
        />
        <NumberField
          control={form.control}
          name="deposit"
          kind="money"
          label={t`Deposit`}
          hint={hint}
          error={errorOf('deposit')}
        />
      </Columns>
      {deal.body.plannedDeedOn > lastDayOfQuarter(quote.deliveryQuarter) && (
        <Notice tone="amber" text={t`This deed date is after the project’s delivery, ${delivery}.`} />
      )}
      <Button
        icon={FileText}
        label={t`Preview contract`}
        pending={wizard.previewing}
        onPress={wizard.preview}
      />
      <MissingDetails missing={quote.missingLegalDetails} />
    </>
  )
}
