import type { PaymentTotals } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../../platform/language'
import { Card } from '../../../ui/card'
import { Row, Stack } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { useTheme } from '../../../ui/theme'

export function sumLabels(): Record<keyof PaymentTotals, string> {
  return {
    price: t`Price`,
    called: t`Called`,
    paid: t`Paid`,
    due: t`Due`,
    late: t`Late`,
    inEscrow: t`In escrow`,
    interest: t`Late interest`,
  }
}

export function Totals({ totals }: { totals: PaymentTotals }) {
  const { wide } = useTheme()
  const rare = (['inEscrow', 'interest'] as const).filter((key) => totals[key] > 0)
  return (
    <Card>
      <Row wrap gap={0} style={{ rowGap: 8 }}>
        {(['called', 'paid', 'due', 'late', ...rare] as const).map((key) => (
          <Stack
            key={key}
            role="group"
            aria-label={sumLabels()[key]}
            grow={wide}
            style={!wide && { minWidth: '50%' }}
          >
            <Text size="small" color="muted">
              {sumLabels()[key]}
            </Text>
            <Text size="large" color={key === 'late' && totals.late > 0 ? 'red' : 'text'}>
              {currentFormats().money(totals[key])}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  )
}
