import type { SaleLine } from '@crm/domain/sales/contract'
import { vatBreakdown } from '@crm/domain/sales/terms'
import { isAnnex } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { Divided, Fact } from '../../ui/card'
import { unitPriceLabel, unitTypeLabel } from '../stock/labels'

interface PriceSummaryProps {
  lines: SaleLine[]
  price: number
  discount: number
  deposit?: number
  loanAmount?: number | null
}

export function PriceSummary({ lines, price, discount, deposit, loanAmount }: PriceSummaryProps) {
  const { money, percent, list } = currentFormats()
  const rates = list(vatBreakdown(lines, discount).map(({ vatRate }) => percent(vatRate)))
  return (
    <Divided>
      {lines.length > 1 ? (
        lines.map((line) => (
          <Fact
            key={line.unitId}
            label={`${isAnnex(line.type) ? unitTypeLabel(line.type) : t`Lot`} ${line.lot}`}
          >
            {unitPriceLabel(line)}
          </Fact>
        ))
      ) : (
        <Fact label={t`List price`}>{money(price)}</Fact>
      )}
      {discount > 0 && <Fact label={t`Discount`}>{`−${money(discount)}`}</Fact>}
      <Fact strong label={rates ? t`Net price, VAT ${rates}` : t`Net price`}>
        {money(price - discount)}
      </Fact>
      {deposit !== undefined && <Fact label={t`Deposit`}>{money(deposit)}</Fact>}
      {loanAmount ? <Fact label={t`Loan`}>{money(loanAmount)}</Fact> : null}
    </Divided>
  )
}
