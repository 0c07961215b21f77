import { recordHandover, SIGNATURE_BOX } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../../data/dates'
import { changeVisit, type Visit } from '../../../data/visits/kept'
import { newId } from '../../../platform/ids'
import { Button } from '../../../ui/button'
import { Dialog } from '../../../ui/dialog'
import { DrawingPad } from '../../../ui/drawing-pad'
import { Field } from '../../../ui/form/field'
import { Input } from '../../../ui/form/input'
import { Stack } from '../../../ui/layout'
import { faultOf } from './values'

const POINTS_OF_A_STROKE = 1000

export function SignatureDialog({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { saleId, signedBy, signature } = visit
  const { shape } = recordHandover.body
  const nameFault = faultOf(shape.signedBy, signedBy)
  const drawn = signature.some((stroke) => stroke.length > 1)
  const overdrawn = drawn && !shape.signature.safeParse(signature).success

  function addStroke(points: Visit['signature'][number]) {
    const every = Math.ceil(points.length / POINTS_OF_A_STROKE)
    const stroke = points.filter((_, index) => index % every === 0)
    changeVisit(saleId, (before) => ({ signature: [...before.signature, stroke] }))
  }

  // The pad is in the footer, which does not scroll under the finger.
  const footer = (
    <>
      <Stack style={{ width: '100%', paddingBottom: 4 }}>
        <Field
          label={t`Buyer’s signature`}
          hint={t`By signing, you agree with this report and take the keys.`}
          error={overdrawn ? t`Too many strokes. Clear and sign again.` : undefined}
        >
          <DrawingPad
            label={t`Buyer’s signature`}
            box={SIGNATURE_BOX}
            strokes={signature}
            onStroke={addStroke}
          />
        </Field>
      </Stack>
      <Button label={t`Clear`} onPress={() => changeVisit(saleId, () => ({ signature: [] }))} />
      <Button
        kind="primary"
        grow
        label={t`Finish the handover`}
        disabled={!drawn || overdrawn || nameFault !== undefined}
        onPress={() => changeVisit(saleId, () => ({ signed: { on: today(), key: newId() } }))}
      />
    </>
  )
  return (
    <Dialog title={t`Handover report`} footer={footer} onClose={onClose}>
      <Input
        label={t`Signed by`}
        autoCapitalize="words"
        value={signedBy}
        error={nameFault}
        onChangeText={(name) => changeVisit(saleId, () => ({ signedBy: name }))}
      />
    </Dialog>
  )
}
