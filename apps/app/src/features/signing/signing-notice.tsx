import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { awaitedNames, DeclinedNotice } from './signers'
import { SigningDialog } from './signing-dialog'
import { useSigning } from './use-signing'

/** Tells the team where an online signing stands. It shows nothing unless one is open or was declined. */
export function SigningNotice({ sale }: { sale: Sale }) {
  const { open, declined } = useSigning(sale.id)
  const [acting, setActing] = useState(false)
  const names = open && awaitedNames(open)
  const button = (label: string) => (
    <Row>
      <Button label={label} onPress={() => setActing(true)} />
    </Row>
  )
  return (
    <>
      {declined && <DeclinedNotice signing={declined}>{button(t`Start again`)}</DeclinedNotice>}
      {open && (
        <Notice
          tone="blue"
          title={open.documentName}
          text={
            names
              ? t`Waiting for ${names} to sign online.`
              : t`Every buyer has signed. An admin must now countersign.`
          }
        >
          {button(open.actions.includes('countersign') ? t`Read and countersign` : t`See the signing`)}
        </Notice>
      )}
      {acting && <SigningDialog saleId={sale.id} onClose={() => setActing(false)} />}
    </>
  )
}
