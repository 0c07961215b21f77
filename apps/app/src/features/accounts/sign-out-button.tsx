import { plural, t } from '@lingui/core/macro'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { showFailure } from '../../data/actions'
import { signOut } from '../../data/api'
import { useMe } from '../../data/me'
import { discardUnsent, unsent } from '../../data/unsent'
import { Button } from '../../ui/button'
import { ConfirmDialog } from '../../ui/dialog'

/** Signing out leaves nothing of the user on the device, so it asks first when that would lose their words. */
export function SignOutButton({ grow }: { grow?: boolean }) {
  const { id } = useMe()
  const [count, setCount] = useState(0)

  async function leave() {
    await signOut()
    discardUnsent(id)
  }

  function askOrLeave() {
    const { notes, drafts } = unsent()
    const waiting = notes.length + Object.keys(drafts).length
    if (waiting > 0) setCount(waiting)
    else leave().catch(showFailure)
  }

  return (
    <>
      <Button grow={grow} icon={LogOut} label={t`Sign out`} onPress={askOrLeave} />
      {count > 0 && (
        <ConfirmDialog
          title={t`Sign out?`}
          text={plural(count, {
            one: '# note, message or handover report has not been sent, and will be lost.',
            other: '# notes, messages or handover reports have not been sent, and will be lost.',
          })}
          cancelLabel={t`Stay signed in`}
          confirm={{
            kind: 'danger',
            label: t`Discard and sign out`,
            onPress: () => void leave().catch(showFailure),
          }}
          onClose={() => setCount(0)}
        />
      )}
    </>
  )
}
