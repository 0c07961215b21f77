import type { UnitEvent } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { dayAndTime } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { differenceLabel } from './labels'

/** `events` come newest first. */
export function PriceHistory({ events }: { events: UnitEvent[] }) {
  const { money } = currentFormats()
  const changes = events.filter(({ kind }) => kind === 'priceChanged')
  if (changes.length === 0) return null
  return (
    <Stack gap={4}>
      <Text heading={3}>{t`Price history`}</Text>
      <FirstFew items={changes} count={5}>
        {(shown) => (
          <Divided>
            {shown.map(({ id, at, byName, fromPrice = 0, toPrice = 0 }) => (
              <Stack key={id} style={{ paddingVertical: 7 }}>
                <Row wrap spread align="baseline" style={{ rowGap: 0 }}>
                  <Text color="muted">
                    {`${money(fromPrice)} → `}
                    <Text strong>{money(toPrice)}</Text>
                  </Text>
                  <Text size="small">{differenceLabel(fromPrice, toPrice)}</Text>
                </Row>
                <Text size="small" color="muted">
                  {[dayAndTime(at), byName].filter(Boolean).join(' · ')}
                </Text>
              </Stack>
            ))}
          </Divided>
        )}
      </FirstFew>
    </Stack>
  )
}
