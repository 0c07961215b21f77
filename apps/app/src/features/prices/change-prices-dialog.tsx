import { sum } from '@crm/domain/money'
import { changePrices } from '@crm/domain/stock/price-contract'
import { changedPrice } from '@crm/domain/stock/prices'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { plural, t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useRouteForm } from '../../data/forms'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { FormDialog } from '../../ui/form/form'
import { Notice } from '../../ui/notice'
import { PriceChangeFields } from './price-change-fields'
import { PricePreview } from './price-preview'

interface ChangePricesProps {
  units: UnitSummary[]
  onDone: () => void
  onClose: () => void
}

const totalOf = (units: UnitSummary[]) => sum(units.map(({ price }) => price))
const idsOf = (units: UnitSummary[]) => units.map(({ id }) => id)

export function ChangePricesDialog({ units: latest, onDone, onClose }: ChangePricesProps) {
  // The preview moves on only when asked. Otherwise a second try after a lost answer would raise prices twice.
  const [units, setUnits] = useState(latest)
  const [answered, setAnswered] = useState<unknown>(null)
  const form = useRouteForm(changePrices, {
    defaultValues: {
      unitIds: idsOf(units),
      expectedTotal: totalOf(units),
      by: 'percent',
      value: undefined,
      roundTo: 100_00,
    },
    onDone() {
      toast.success(plural(count, { one: '# price changed', other: '# prices changed' }))
      onDone()
    },
  })
  const change = changePrices.body.safeParse(useWatch({ control: form.control })).data
  const lines = units.map((unit) => ({ unit, price: change ? changedPrice(unit.price, change) : unit.price }))
  const count: number = lines.filter(({ unit, price }) => price !== unit.price).length
  const outdated = !form.pending && (latest.length !== units.length || totalOf(latest) !== totalOf(units))

  function catchUp() {
    if (latest.length === 0) return onClose()
    setUnits(latest)
    setAnswered(form.error)
    form.setValue('unitIds', idsOf(latest))
    form.setValue('expectedTotal', totalOf(latest))
  }

  return (
    <FormDialog
      title={t`Change prices`}
      form={{ ...form, failure: form.error === answered ? null : form.failure }}
      submit={{
        label:
          count === 0 ? t`Change prices` : plural(count, { one: 'Change # price', other: 'Change # prices' }),
        disabled: change !== undefined && count === 0,
      }}
      onClose={onClose}
    >
      {outdated && (
        <Notice tone="amber" text={t`Some of these units have just been repriced or taken.`}>
          <Button label={t`Update the preview`} onPress={catchUp} />
        </Notice>
      )}
      <PriceChangeFields form={form} />
      <PricePreview lines={lines} />
    </FormDialog>
  )
}
