import { type Problem, Refusal } from '@crm/domain/errors'
import { getHandover, SIGNATURE_BOX } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { errorText } from '../../../data/error-text'
import { useRead } from '../../../data/queries'
import { changeVisit, type Visit } from '../../../data/visits/kept'
import { useOffline } from '../../../platform/connectivity'
import { currentFormats } from '../../../platform/language'
import { Button } from '../../../ui/button'
import { Card } from '../../../ui/card'
import { Drawing } from '../../../ui/drawing-pad'
import { Row } from '../../../ui/layout'
import { Notice } from '../../../ui/notice'
import { ProgressBar } from '../../../ui/progress-bar'
import { Recap } from './recap'
import { DiscardVisitButton, VisitFrame } from './visit-frame'

/** Signed, and not yet with the server. */
export function SignedVisit({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const offline = useOffline()
  const photos = visit.snags.flatMap(({ photoIds }) => photoIds)
  const sent = photos.filter((name) => name in visit.uploads)
  return (
    <VisitFrame visit={visit} onClose={onClose}>
      {visit.refusal ? (
        <Refused visit={visit} problem={visit.refusal} />
      ) : offline ? (
        <Notice
          tone="green"
          title={t`Signed, and kept on this device`}
          text={t`It goes by itself once the app is open with a signal. You can hand over the keys.`}
        />
      ) : (
        <ProgressBar label={t`Sending…`} share={sent.length / (photos.length + 1)} />
      )}
      <Recap visit={visit} />
      <Card title={visit.signedBy}>
        <Drawing label={t`Buyer’s signature`} box={SIGNATURE_BOX} strokes={visit.signature} />
      </Card>
      {visit.refusal && <DiscardVisitButton saleId={visit.saleId} />}
    </VisitFrame>
  )
}

/** The signature holds for a lower balance. Nobody is made to have signed for a higher one. */
function Refused({
  visit: { saleId, balance, signedBalance = balance },
  problem,
}: {
  visit: Visit
  problem: Problem
}) {
  const read = useRead(
    getHandover,
    { params: { id: saleId } },
    { fresh: true, enabled: problem.code === 'sale_changed' },
  )
  const latest = read.data?.balance ?? balance
  const [before, after] = [currentFormats().money(balance), currentFormats().money(latest)]
  const resume = (change: Partial<Visit>) => changeVisit(saleId, () => ({ ...change, refusal: undefined }))
  const reopen = () =>
    resume({
      signed: undefined,
      signedBalance: undefined,
      ...(latest !== signedBalance && { signature: [] }),
    })
  return (
    <Notice
      tone="amber"
      title={t`Not sent yet. Nothing is lost.`}
      text={
        latest === balance
          ? errorText(new Refusal(problem))
          : t`The balance was ${before} at the signature, and is now ${after}.`
      }
    >
      <Row wrap>
        {latest < balance ? (
          <Button
            kind="primary"
            grow
            label={t`Send with the new balance`}
            onPress={() => resume({ balance: latest, signedBalance })}
          />
        ) : (
          <Button grow label={t`Try again`} onPress={() => resume({})} />
        )}
        {problem.code !== 'step_not_allowed' && (
          <Button grow label={t`Correct and sign again`} onPress={reopen} />
        )}
      </Row>
    </Notice>
  )
}
