import type { Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { dayAndTime } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { Avatar } from '../../ui/avatar'
import { Divided } from '../../ui/card'
import { Chip } from '../../ui/chip'
import { Item } from '../../ui/item'
import { Notice } from '../../ui/notice'

export function Signers({ signing }: { signing: Signing }) {
  return (
    <Divided>
      {signing.signers.map(({ id, name, email, signedAt }) => (
        <Item
          key={id}
          title={name}
          detail={[email, signedAt && dayAndTime(signedAt)].filter(Boolean).join(' · ')}
          leading={<Avatar name={name} />}
          trailing={
            signedAt ? (
              <Chip tone="green" label={t`Has signed`} />
            ) : (
              <Chip tone="amber" label={t`Yet to sign`} />
            )
          }
        />
      ))}
    </Divided>
  )
}

/** Those who have yet to sign, as words. Empty once every buyer has. */
export function awaitedNames({ signers }: Signing): string {
  return currentFormats().list(signers.flatMap(({ name, signedAt }) => (signedAt ? [] : name)))
}

export function DeclinedNotice({ signing, children }: { signing: Signing; children?: ReactNode }) {
  const signer = signing.signers.find(({ declineReason }) => declineReason !== null)
  if (!signer) return null
  const { name, declineReason } = signer
  return (
    <Notice tone="red" title={t`${name} declined to sign`} text={declineReason ?? undefined}>
      {children}
    </Notice>
  )
}

/** For a buyer who has signed. */
export function whatFollowsSigning(signing: Signing): string {
  const names = awaitedNames(signing)
  return names
    ? t`We are now waiting for ${names} to sign. The seller signs last.`
    : t`The seller signs next. You will then find the signed copy in your documents.`
}
