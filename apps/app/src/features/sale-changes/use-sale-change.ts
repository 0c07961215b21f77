import { changeSale, previewSaleChange } from '@crm/domain/sales/change-contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { type FormValues, useRouteForm } from '../../data/forms'
import { useRead } from '../../data/queries'
import { useSettled } from '../../data/settled'
import { toast } from '../../platform/toast'

type Change = FormValues<typeof changeSale>
export type SaleChange = ReturnType<typeof useSaleChange>

export interface ChangeProps {
  sale: Sale
  onClose: () => void
}

const TYPING_MS = 250

/** A form for some of a sale's terms, which can be sent only at the price that it has shown. */
export function useSaleChange({ sale, onClose }: ChangeProps, current: Change) {
  const params = { id: sale.id }
  const form = useRouteForm(changeSale, {
    params,
    defaultValues: { ...current, version: sale.version },
    onDone() {
      toast.success(t`Sale changed`)
      onClose()
    },
  })
  const values = form.watch()
  const typed = JSON.stringify({ ...values, version: undefined, expectedPrice: undefined })
  const settled = useSettled(typed, TYPING_MS)
  const readable = changeSale.body.safeParse(values).success
  const asked = readable && typed === settled
  const preview = useRead(
    previewSaleChange,
    { params, body: JSON.parse(settled) as Change },
    { enabled: asked && form.unsaved, keepsLast: true, fresh: true },
  )
  const shownPrice = asked && !preview.outdated && !preview.error ? preview.data?.price : undefined
  // What cannot be read is submitted only for the form to say so under its field.
  const ready = form.unsaved && (!readable || shownPrice !== undefined)

  function submit() {
    form.setValue('expectedPrice', shownPrice)
    form.submit()
  }

  const failure = (asked && form.unsaved && preview.failure) || form.failure
  return {
    sale,
    onClose,
    values,
    ready,
    after: (form.unsaved && preview.data) || sale,
    form: { ...form, submit, failure },
  }
}
