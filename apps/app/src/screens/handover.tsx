import { Refusal } from '@crm/domain/errors'
import { getHandover } from '@crm/domain/handover/contract'
import { getSale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { StackActions } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useEffectEvent, useState } from 'react'
import { errorText } from '../data/error-text'
import { useRead } from '../data/queries'
import { beginVisit, keptVisit } from '../data/visits/kept'
import { SignedVisit } from '../features/handover/visit/signed-visit'
import { blankVisit } from '../features/handover/visit/values'
import { VisitWizard } from '../features/handover/visit/visit-wizard'
import { WizardFrame } from '../features/reservation/wizard-frame'
import { Pending } from '../ui/states'
import type { ScreenProps } from './params'

export default observer(function HandoverScreen({ route, navigation }: ScreenProps<'Handover'>) {
  const { saleId } = route.params
  const visit = keptVisit(saleId)
  const [begun, setBegun] = useState(false)
  if (visit && !begun) setBegun(true)

  function showSale() {
    const params = { screen: 'Sale', initial: false, pop: true, params: { saleId } }
    navigation.dispatch(StackActions.popTo('Home', { screen: 'SalesTab', params }))
  }

  const sentOrDiscarded = begun && !visit
  const leave = useEffectEvent(showSale)
  useEffect(() => {
    if (sentOrDiscarded) leave()
  }, [sentOrDiscarded])

  if (!visit) return !begun && <Opening saleId={saleId} onClose={showSale} />
  const Stage = visit.signed ? SignedVisit : VisitWizard
  return <Stage visit={visit} onClose={showSale} />
})

/** What the sale's screen has read is enough to begin, should the signal be gone already. */
function Opening({ saleId, onClose }: { saleId: string; onClose: () => void }) {
  const sale = useRead(getSale, { params: { id: saleId } })
  const handover = useRead(getHandover, { params: { id: saleId } })
  useEffect(() => {
    if (sale.data?.step === 'notaryDeed' && handover.data)
      beginVisit(blankVisit(sale.data, handover.data.balance))
  }, [sale.data, handover.data])
  return (
    <WizardFrame title={t`Handover`} onClose={onClose}>
      {sale.data && sale.data.step !== 'notaryDeed' ? (
        <Pending failure={errorText(new Refusal({ code: 'step_not_allowed' }))} />
      ) : (
        <Pending {...(sale.failure ? sale : handover)} />
      )}
    </WizardFrame>
  )
}
