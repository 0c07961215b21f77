import { getHandover } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { useEffect, useState } from 'react'
import { useRead } from '../../../data/queries'
import { changeVisit, dropVisit, reportOf, type Visit } from '../../../data/visits/kept'
import { useBackButton } from '../../../platform/back-button'
import { useOffline } from '../../../platform/connectivity'
import { Button } from '../../../ui/button'
import { Stack } from '../../../ui/layout'
import { Text } from '../../../ui/text'
import { useTheme } from '../../../ui/theme'
import { BalanceStep } from './balance-step'
import { KeysStep } from './keys-step'
import { Recap } from './recap'
import { SignatureDialog } from './signature-dialog'
import { SnagsStep } from './snags-step'
import { VisitFrame } from './visit-frame'

export function VisitWizard({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { wide } = useTheme()
  const offline = useOffline()
  const [signing, setSigning] = useState(visit.signature.length > 0)
  const steps = stepsOf(visit)
  const { saleId, step } = visit
  const { title, action, ready, Step } = steps[step] ?? steps[0]
  const last = step === steps.length - 1
  const go = (by: number) => changeVisit(saleId, () => ({ step: step + by }))
  const untouched = step === 0 && visit.settlement === null && !steps[1].ready && visit.snags.length === 0
  useBackButton(step > 0, () => go(-1))
  useLatestBalance(visit)

  const buttons = (
    <>
      {step > 0 && <Button label={t`Back`} onPress={() => go(-1)} />}
      <Button
        kind="primary"
        grow={!wide}
        label={action}
        disabled={!ready}
        onPress={() => (last ? setSigning(true) : go(1))}
      />
    </>
  )
  return (
    // Each step starts at its top.
    <VisitFrame
      key={step}
      visit={visit}
      buttons={buttons}
      onClose={untouched ? () => dropVisit(saleId) : onClose}
    >
      <Stack gap={2}>
        <Text heading={2} size="title">
          {title}
        </Text>
        {offline && <Text color="muted">{t`Carry on: everything is kept on this device.`}</Text>}
      </Stack>
      <Step visit={visit} />
      {last && signing && <SignatureDialog visit={visit} onClose={() => setSigning(false)} />}
    </VisitFrame>
  )
}

function stepsOf(visit: Visit) {
  const settled = visit.balance === 0 || visit.settlement !== null
  const hasKeys = reportOf(visit).keys.length > 0
  return [
    { title: t`Balance of the price`, action: t`Next: keys and meters`, ready: settled, Step: BalanceStep },
    { title: t`Keys and meters`, action: t`Next: snags`, ready: hasKeys, Step: KeysStep },
    { title: t`Snags`, action: t`Next: read and sign`, ready: true, Step: SnagsStep },
    { title: t`Read before signing`, action: t`Sign`, ready: true, Step: Recap },
  ] as const
}

/** Follows the payments until the buyer signs. A higher balance has to be answered again. */
function useLatestBalance({ saleId, balance, signature }: Visit): void {
  const latest = useRead(getHandover, { params: { id: saleId } }, { fresh: true }).data?.balance ?? balance
  const behind = latest !== balance && signature.length === 0
  useEffect(() => {
    if (!behind) return
    changeVisit(saleId, (before) => ({
      balance: latest,
      ...(latest > before.balance && { settlement: null, step: 0 }),
    }))
  }, [behind, latest, saleId])
}
