import { unsettledAt } from '@crm/domain/handover/settlement'
import { t } from '@lingui/core/macro'
import { useMe } from '../../../data/me'
import type { Visit } from '../../../data/visits/kept'
import { currentFormats } from '../../../platform/language'
import { Card, Divided, Fact } from '../../../ui/card'
import { Tick } from '../../../ui/form/choice-field'
import { Stack } from '../../../ui/layout'
import { Notice } from '../../../ui/notice'
import { amend } from './values'
import { DiscardVisitButton } from './visit-frame'

export function BalanceStep({ visit }: { visit: Visit }) {
  const { legalRules } = useMe().organization
  const { money } = currentFormats()
  const { balance, netPrice } = visit
  const amount = money(unsettledAt({ balance, settlement: 'escrow' }, netPrice, legalRules).escrowed)
  const choices = [
    { value: 'paid', label: t`Paid today`, hint: t`The payment is recorded with the handover.` },
    {
      value: 'escrow',
      label: t`In escrow`,
      hint: t`The buyer disputes the home and has placed ${amount} in escrow.`,
    },
    { value: 'owed', label: t`Still owed`, hint: t`You hand over the keys all the same.` },
  ] as const
  return (
    <>
      <Card style={{ paddingVertical: 8 }}>
        <Divided>
          <Fact label={t`Net price`}>{money(netPrice)}</Fact>
          <Fact label={t`Paid`}>{money(netPrice - balance)}</Fact>
          <Fact strong label={t`Balance`}>
            {money(balance)}
          </Fact>
        </Divided>
      </Card>
      {balance === 0 ? (
        <Notice tone="green" text={t`The price is paid in full.`} />
      ) : (
        <Stack role="radiogroup" aria-label={t`Balance`} gap={8}>
          {choices.map(({ value, ...words }) => (
            <Tick
              key={value}
              {...words}
              role="radio"
              checked={value === visit.settlement}
              onChange={() => amend(visit, () => ({ settlement: value }))}
            />
          ))}
        </Stack>
      )}
      <DiscardVisitButton saleId={visit.saleId} />
    </>
  )
}
