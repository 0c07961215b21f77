import { withholdUnits } from '@crm/domain/stock/price-contract'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { plural, t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'

const MAX_LOTS_NAMED = 20

interface WithholdProps {
  units: UnitSummary[]
  /** False puts them back on sale. */
  withheld: boolean
  onDone: () => void
  onClose: () => void
}

export function WithholdDialog({ units, withheld, onDone, onClose }: WithholdProps) {
  const [{ changing, strays }] = useState(() => sortOut(units, withheld))
  const count = changing.length
  const form = useRouteForm(withholdUnits, {
    defaultValues: { unitIds: changing.map(({ id }) => id), withheld, reason: '' },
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
  const lots = changing.slice(0, MAX_LOTS_NAMED).map(({ lot }) => lot)
  return (
    <FormDialog
      title={withheld ? t`Withhold from sale` : t`Put back on sale`}
      form={form}
      submit={{ label, disabled: count === 0 }}
      onClose={onClose}
    >
      {count > 0 && (
        <Stack gap={4}>
          <Text strong>{`${lots.join(', ')}${count > lots.length ? '…' : ''}`}</Text>
          <Text color="muted">
            {withheld
              ? t`Nobody can take a withheld unit, and partners do not see it.`
              : t`The team and the project’s partners can sell again at once.`}
          </Text>
        </Stack>
      )}
      {strays > 0 && (
        <Notice
          tone="amber"
          text={plural(strays, {
            one: '# parking or cellar is left out: it follows its home, which is not selected.',
            other: '# parkings or cellars are left out: they follow their homes, which are not selected.',
          })}
        />
      )}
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

function sortOut(units: UnitSummary[], withheld: boolean) {
  const concerned = units.filter(({ status }) => (status === 'withheld') !== withheld)
  const ids = new Set(concerned.map(({ id }) => id))
  const changing = concerned.filter(({ homeId }) => homeId === null || ids.has(homeId))
  return { changing, strays: concerned.length - changing.length }
}
