import type { Presales } from '@crm/domain/reports/contract'
import type { PresaleRisk } from '@crm/domain/reports/presales'
import { plural, t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { paths } from '../../data/paths'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Item } from '../../ui/item'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'

/** Largest first, and folded so that the project's sales stay in view. */
export function SalesAtRisk({ sales }: Pick<Presales, 'sales'>) {
  const [open, setOpen] = useState(false)
  const atRisk = sales.filter(({ standing }) => standing === 'atRisk').sort((a, b) => b.amount - a.amount)
  const count = atRisk.length
  if (count === 0) return null
  return (
    <Stack style={{ marginBottom: -8 }}>
      <Row style={{ marginLeft: -12 }}>
        <Button
          kind="quiet"
          icon={open ? ChevronDown : ChevronRight}
          label={plural(count, { one: '# sale at risk', other: '# sales at risk' })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <FirstFew items={atRisk} count={10}>
          {(shown) => (
            <Divided>
              {shown.map(({ saleId, lots, risks, amount }) => (
                <Item
                  key={saleId}
                  title={lots}
                  detail={risks.map(riskLabel).join(' · ')}
                  mark={<Text>{currentFormats().money(amount)}</Text>}
                  href={paths.sale(saleId)}
                />
              ))}
            </Divided>
          )}
        </FirstFew>
      )}
    </Stack>
  )
}

function riskLabel(risk: PresaleRisk): string {
  return {
    notSigned: t`Not signed`,
    withdrawalOpen: t`Withdrawal period not over`,
    loanPending: t`Loan awaited`,
    loanLate: t`Loan overdue`,
    loanRefused: t`Loan refused`,
  }[risk]
}
