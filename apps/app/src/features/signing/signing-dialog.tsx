import { getSale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useRead } from '../../data/queries'
import { Dialog } from '../../ui/dialog'
import { Pending } from '../../ui/states'
import { Text } from '../../ui/text'
import { advanceTo } from '../sales/step-changes'
import { StepDialog } from '../sales/step-dialog'
import { OpenSigningDialog } from './open-signing-dialog'
import { PaperCopyDialog } from './paper-copy-dialog'
import { SendDialog } from './send-dialog'
import { useSigning } from './use-signing'

/** Whatever the team has to do next about the signatures of a sale's contract or amendment. */
export function SigningDialog({ saleId, onClose }: { saleId: string; onClose: () => void }) {
  const { data: sale, ...saleRead } = useRead(getSale, { params: { id: saleId } })
  const { loaded, unsigned, open, declined, ...signingRead } = useSigning(saleId)
  const [onPaper, setOnPaper] = useState(false)
  const exits = { onClose, onPaper: () => setOnPaper(true) }

  if (sale && unsigned) {
    if (onPaper) return <PaperCopyDialog sale={sale} document={unsigned} stops={!!open} onClose={onClose} />
    if (open) return <OpenSigningDialog key={open.id} signing={open} {...exits} />
    return <SendDialog sale={sale} document={unsigned} declined={declined} {...exits} />
  }
  // An imported sale has no contract here, so its day is all there is to record.
  if (loaded && sale?.imported && sale.step === 'approved')
    return <StepDialog sale={sale} change={advanceTo('signed')} onClose={onClose} />
  return (
    <Dialog title={t`Signature`} onClose={onClose}>
      {sale && loaded ? (
        <Text>{t`No document of this sale awaits a signature.`}</Text>
      ) : (
        <Pending {...(sale ? signingRead : saleRead)} rows={3} />
      )}
    </Dialog>
  )
}
