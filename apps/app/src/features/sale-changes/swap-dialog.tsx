import { listUnits } from '@crm/domain/stock/unit-contract'
import { isAnnex, unitTypes } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { useList } from '../../data/queries'
import { SelectField } from '../../ui/form/select-field'
import { Notice } from '../../ui/notice'
import { Pending } from '../../ui/states'
import { floorLabel, typeAndSurface, unitPriceLabel } from '../stock/labels'
import { ChangeDialog } from './change-dialog'
import { type ChangeProps, useSaleChange } from './use-sale-change'

export function SwapDialog(props: ChangeProps) {
  const { projectId, lines, unitId } = props.sale
  const change = useSaleChange(props, { unitId })
  const sellsHome = lines.some((line) => !isAnnex(line.type))
  const type = unitTypes.filter((each) => !sellsHome || !isAnnex(each))
  // An optioned unit may be held for these very buyers. The preview refuses any other.
  const units = useList(
    listUnits,
    { query: { projectId, type, status: ['available', 'optioned'] } },
    { whole: true },
  )
  const choices = units.items?.map((unit) => ({
    value: unit.id,
    label: [
      unit.lot,
      typeAndSurface(unit),
      unit.floor !== null && floorLabel(unit.floor),
      unit.status === 'optioned' ? t`Optioned` : unitPriceLabel(unit),
    ]
      .filter(Boolean)
      .join(' · '),
  }))
  return (
    <ChangeDialog title={t`Swap to another unit`} change={change}>
      {!choices ? (
        <Pending {...units} rows={1} />
      ) : choices.length === 0 ? (
        <Notice tone="grey" text={t`No other unit of this project is available.`} />
      ) : (
        <SelectField
          control={change.form.control}
          name="unitId"
          label={t`New unit`}
          hint={t`The buyers, the deposit and the papers follow. The old unit becomes available.`}
          choices={choices}
        />
      )}
    </ChangeDialog>
  )
}
