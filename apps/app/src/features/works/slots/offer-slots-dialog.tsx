import { offerSlots } from '@crm/domain/handover/contract'
import type { Project } from '@crm/domain/stock/project-contract'
import { plural, t } from '@lingui/core/macro'
import { useWatch } from 'react-hook-form'
import { shortDay, today } from '../../../data/dates'
import { useRouteForm } from '../../../data/forms'
import { FormDialog } from '../../../ui/form/form'
import { NumberField } from '../../../ui/form/number-field'
import { DaysField, PicksField } from '../../../ui/form/picks-field'
import { SelectField } from '../../../ui/form/select-field'
import { Columns } from '../../../ui/layout'
import { Notice } from '../../../ui/notice'
import { Text } from '../../../ui/text'
import { placeChoices } from '../labels'

const STEP_MINUTES = 30
/** From 08:00 to 18:00. */
const TIMES = Array.from({ length: 21 }, (_, step) =>
  new Date((8 * 60 + step * STEP_MINUTES) * 60_000).toISOString().slice(11, 16),
)

export function OfferSlotsDialog({ project, onClose }: { project: Project; onClose: () => void }) {
  const form = useRouteForm(offerSlots, {
    params: { id: project.id },
    defaultValues: { days: [], times: [], minutes: 90, building: null },
    onDone: onClose,
  })
  const { control } = form
  const [days, times, minutes] = useWatch({ control, name: ['days', 'times', 'minutes'] })
  const count = days.length * times.length
  const title = t`Offer slots`
  const label = count > 0 ? plural(count, { one: 'Offer # slot', other: 'Offer # slots' }) : title
  const starts = times.map((time) => TIMES.indexOf(time) * STEP_MINUTES)
  const overlap = starts.some((start, index) => start + minutes > (starts[index + 1] ?? Infinity))
  return (
    <FormDialog title={title} form={form} submit={{ label }} onClose={onClose}>
      <Columns always>
        <NumberField control={control} name="minutes" kind="integer" label={t`Length`} suffix="min" />
        {project.buildings.length > 1 && (
          <SelectField
            control={control}
            name="building"
            label={t`Building`}
            choices={placeChoices(project.buildings)}
          />
        )}
      </Columns>
      <DaysField
        control={control}
        name="days"
        label={t`Days`}
        min={today()}
        hint={days.map(shortDay).join(', ') || undefined}
      />
      <PicksField control={control} name="times" label={t`Times, on each of those days`} choices={TIMES} />
      {overlap && <Notice tone="amber" text={t`Some slots overlap, so two visits may run at once.`} />}
      <Text color="muted">{t`Buyers who had no slot to pick from get an e-mail.`}</Text>
    </FormDialog>
  )
}
