import { requestDiscount } from '@crm/domain/sales/discount-contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { NumberField } from '../../ui/form/number-field'
import { Notice } from '../../ui/notice'
import { discountShare } from '../discounts/labels'
import { AnnexPicker } from './annex-picker'
import type { Wizard } from './use-wizard'
import { keepDealOfRequest } from './values'

export function PriceStep({ wizard }: { wizard: Wizard }) {
  const { form, deal, quote, errorOf } = wizard
  const { discount, annexUnitIds } = deal.body
  return (
    <>
      <NumberField
        control={form.control}
        name="discount"
        kind="money"
        label={t`Discount`}
        placeholder={currentFormats().money(0)}
        suffix={discount > 0 ? discountShare(discount, deal.price) : undefined}
        error={errorOf('discount')}
      />
      <Approval wizard={wizard} />
      {deal.broken.annexUnitIds !== undefined && (
        <Notice tone="red" text={deal.broken.annexUnitIds}>
          <Button label={t`Go on without it`} onPress={() => form.setValue('annexUnitIds', annexUnitIds)} />
        </Notice>
      )}
      {quote.freeAnnexes.length > 0 && (
        <AnnexPicker
          annexes={quote.freeAnnexes}
          chosen={wizard.values.annexUnitIds}
          onChange={(ids) => form.setValue('annexUnitIds', ids, { shouldTouch: true })}
        />
      )}
    </>
  )
}

function Approval({ wizard: { deal, unitId, sale, entered } }: { wizard: Wizard }) {
  const request = useWrite(requestDiscount)
  const status = deal.request?.status
  const {
    discount: amount,
    annexUnitIds,
    buyerContactIds: [contactId],
  } = deal.body
  if (deal.request && status === 'approved') {
    const price = currentFormats().money(deal.request.price)
    return deal.request.price === deal.price ? (
      <Notice tone="green" text={t`An admin has approved this discount.`} />
    ) : (
      <Notice
        tone="amber"
        text={t`This discount was approved on a price of ${price}. Check the parkings and cellars.`}
      />
    )
  }
  if (!deal.needsApproval || contactId === undefined) return null
  if (status === 'pending') {
    return (
      <Notice
        tone="amber"
        title={t`Waiting for an admin`}
        text={t`You can wait here, or leave: the answer will be in your Inbox. The request does not hold the unit.`}
      />
    )
  }
  return (
    <>
      {status === 'refused' && <Notice tone="grey" text={t`An admin has refused this discount.`} />}
      <Button
        label={t`Request approval`}
        writes
        pending={request.pending}
        onPress={() =>
          request.run({ body: { unitId, contactId, amount, annexUnitIds, saleId: sale?.id } }, ({ id }) =>
            keepDealOfRequest(id, entered),
          )
        }
      />
    </>
  )
}
