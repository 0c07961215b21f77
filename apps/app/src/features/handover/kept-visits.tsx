import { t } from '@lingui/core/macro'
import { observer } from 'mobx-react-lite'
import { paths } from '../../data/paths'
import { keptVisits } from '../../data/visits/kept'
import { Notice } from '../../ui/notice'

/** The way back into the handovers on this device, which needs no signal. */
export const KeptVisits = observer(function KeptVisits({ saleId: only }: { saleId?: string }) {
  return keptVisits()
    .filter(({ saleId }) => !only || saleId === only)
    .map(({ saleId, lot, signed, refusal }) => (
      <Notice
        key={saleId}
        tone={signed ? 'amber' : 'blue'}
        title={refusal ? t`The handover of lot ${lot} needs your attention` : t`Handover of lot ${lot}`}
        text={signed ? t`Signed, and kept on this device` : t`Begun on this device`}
        href={paths.handover(saleId)}
      />
    ))
})
