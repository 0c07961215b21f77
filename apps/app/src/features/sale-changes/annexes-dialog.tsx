import { getQuote } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useController } from 'react-hook-form'
import { useRead } from '../../data/queries'
import { Notice } from '../../ui/notice'
import { Loaded } from '../../ui/states'
import { AnnexPicker } from '../reservation/annex-picker'
import { valuesOfSale } from '../reservation/values'
import { ChangeDialog } from './change-dialog'
import { type ChangeProps, useSaleChange } from './use-sale-change'

export function AnnexesDialog(props: ChangeProps) {
  const { sale } = props
  const change = useSaleChange(props, { annexUnitIds: valuesOfSale(sale).annexUnitIds })
  const { field } = useController({ control: change.form.control, name: 'annexUnitIds' })
  const quote = useRead(getQuote, { params: { id: sale.unitId }, query: { saleId: sale.id } })
  return (
    <ChangeDialog title={t`Parkings and cellars`} change={change}>
      <Loaded read={quote}>
        {({ freeAnnexes }) =>
          freeAnnexes.length === 0 ? (
            <Notice tone="grey" text={t`No parking or cellar of this project is available.`} />
          ) : (
            <AnnexPicker annexes={freeAnnexes} chosen={field.value ?? []} onChange={field.onChange} />
          )
        }
      </Loaded>
    </ChangeDialog>
  )
}
