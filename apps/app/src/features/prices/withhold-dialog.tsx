import { withholdUnits } from '@crm/domain/stock/price-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { plural, t } from '@lingui/core/macro'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { SelectedLots, useSelectedLots } from './selected-lots'

interface WithholdProps {
  units: UnitSummary[]
  /** False puts them back on sale. */
  withheld: boolean
  onDone: () => void
  onClose: () => void
}

export function WithholdDialog({ units, withheld, onDone, onClose }: WithholdProps) {
  const selected = useSelectedLots(units.filter(({ status }) => (status === 'withheld') !== withheld))
  const count = selected.ids.length
  const form = useRouteForm(withholdUnits, {
    defaultValues: { unitIds: selected.ids, withheld, reason: '' },
    onDone() {
      toast.success(
        withheld
          ? plural(count, { one: '# unit withheld', other: '# units withheld' })
          : plural(count, { one: '# unit back on sale', other: '# units back on sale' }),
      )
      onDone()
    },
  })
  const label = withheld
    ? plural(count, { one: 'Withhold # unit', other: 'Withhold # units' })
    : plural(count, { one: 'Put # unit on sale', other: 'Put # units on sale' })
  return (
    <FormDialog
      title={withheld ? t`Withhold from sale` : t`Put back on sale`}
      form={form}
      submit={{ label, disabled: count === 0 }}
      onClose={onClose}
    >
      <SelectedLots
        {...selected}
        effect={
          withheld
            ? t`Nobody can take a withheld unit, and partners do not see it.`
            : t`The team and the project’s partners can sell again at once.`
        }
      />
      {withheld && count > 0 && (
        <TextField
          control={form.control}
          name="reason"
          autoFocus
          label={t`Reason`}
          hint={t`Optional. Only the team sees it.`}
        />
      )}
    </FormDialog>
  )
}
