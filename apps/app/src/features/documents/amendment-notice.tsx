import { writeLetter } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { SigningDialog } from '../signing/signing-dialog'
import { useSigning } from '../signing/use-signing'
import { changesText } from './changes-text'
import { useChanges } from './use-changes'

/** Proposes an amendment when a signed sale has changed, until it is out for signing. */
export function AmendmentNotice({ sale }: { sale: Sale }) {
  const { toAmend } = useChanges(sale.id)
  const { loaded, unsigned, open, declined } = useSigning(sale.id)
  const write = useWrite(writeLetter)
  const [signing, setSigning] = useState(false)
  return (
    <>
      {toAmend.length > 0 && loaded && !open && !declined && (
        <Notice tone="amber" title={t`The sale has changed since it was signed`} text={changesText(toAmend)}>
          <Row>
            {unsigned ? (
              <Button writes label={t`Get the amendment signed`} onPress={() => setSigning(true)} />
            ) : (
              <Button
                writes
                label={t`Write an amendment`}
                pending={write.pending}
                onPress={() => write.run({ params: { id: sale.id }, body: { purpose: 'amendment' } })}
              />
            )}
          </Row>
        </Notice>
      )}
      {signing && <SigningDialog saleId={sale.id} onClose={() => setSigning(false)} />}
    </>
  )
}
