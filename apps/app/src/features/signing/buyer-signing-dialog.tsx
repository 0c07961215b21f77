import { t } from '@lingui/core/macro'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'
import { Dialog } from '../../ui/dialog'
import { EmptyState } from '../../ui/states'
import { Text } from '../../ui/text'
import { SignerTurn } from './signer-turn'
import { whatFollowsSigning } from './signers'
import { useSigning } from './use-signing'

/** Takes each buyer for whom this account signs through their turn. */
export function BuyerSigningDialog({ saleId, onClose }: { saleId: string; onClose: () => void }) {
  const { open } = useSigning(saleId)
  const [chosenId, setChosenId] = useState<string>()
  const ours = open?.signers.filter(({ canSign }) => canSign) ?? []
  const signer = ours.find(({ id }) => id === chosenId) ?? ours[0]

  if (open && signer)
    return (
      <SignerTurn key={signer.id} signing={open} signer={signer} onChoose={setChosenId} onClose={onClose} />
    )
  return (
    <Dialog title={open?.documentName ?? t`Online signing`} onClose={onClose}>
      {open ? (
        <EmptyState
          icon={CircleCheck}
          title={t`You have signed. Thank you.`}
          text={whatFollowsSigning(open)}
          action={{ label: t`Back to my purchase`, onPress: onClose }}
        />
      ) : (
        <Text>{t`This signing has ended or changed.`}</Text>
      )}
    </Dialog>
  )
}
