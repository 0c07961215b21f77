import { sum } from '@crm/domain/money'
import type { previewReach } from '@crm/domain/payments/schedule-contract'
import type { Output } from '@crm/domain/route'
import { plural, t } from '@lingui/core/macro'
import { currentFormats } from '../../../platform/language'
import { Divided } from '../../../ui/card'
import { Chip } from '../../../ui/chip'
import { FirstFew } from '../../../ui/first-few'
import { Row, Stack } from '../../../ui/layout'
import { Notice } from '../../../ui/notice'
import { Text } from '../../../ui/text'

/** Who a stage would call, and for how much. Those with no e-mail come first. */
export function CallsPreview({ calls, sending }: Output<typeof previewReach> & { sending: boolean }) {
  const { money, list } = currentFormats()
  if (calls.length === 0)
    return <Notice tone="grey" text={t`Nobody is called now. Later deeds will be called for this stage.`} />
  const unreachable = calls.filter(({ hasEmail }) => !hasEmail)
  const count = calls.length
  return (
    <Stack gap={8}>
      <Stack>
        <Row spread>
          <Text heading={3}>{plural(count, { one: '# call', other: '# calls' })}</Text>
          <Text strong>{money(sum(calls.map(({ amount }) => amount)))}</Text>
        </Row>
        <Text size="small" color="muted">{t`Before deposits and payments are set against them.`}</Text>
      </Stack>
      {sending && unreachable.length > 0 && (
        <Notice
          tone="amber"
          text={t`For buyers with no e-mail, print the letter from their sale and post it.`}
        />
      )}
      <FirstFew items={[...unreachable, ...calls.filter(({ hasEmail }) => hasEmail)]} count={6}>
        {(shown) => (
          <Divided>
            {shown.map(({ saleId, lot, buyers, amount, hasEmail }) => (
              <Row key={saleId} role="group" aria-label={lot} style={{ paddingVertical: 7 }}>
                <Text strong style={{ minWidth: 40 }}>
                  {lot}
                </Text>
                <Row grow wrap style={{ rowGap: 0 }}>
                  <Text numberOfLines={1}>{list(buyers)}</Text>
                  {sending && !hasEmail && <Chip tone="amber" label={t`No e-mail`} />}
                </Row>
                <Text>{money(amount)}</Text>
              </Row>
            ))}
          </Divided>
        )}
      </FirstFew>
    </Stack>
  )
}
