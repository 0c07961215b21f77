import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { AdminsOnly } from '../features/accounts/admins-only'
import { InviteDialog } from '../features/accounts/invite-dialog'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { UserList } from '../features/accounts/user-list'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'

export default function UsersScreen() {
  const back = useBackToMore()
  const [inviting, setInviting] = useState(false)
  const invite = (
    <Button kind="primary" grow icon={Plus} label={t`Invite a user`} onPress={() => setInviting(true)} />
  )
  return (
    <AdminsOnly>
      <Screen title={t`Users`} back={back} buttons={invite} scroll={false}>
        <UserList />
        {inviting && <InviteDialog onClose={() => setInviting(false)} />}
      </Screen>
    </AdminsOnly>
  )
}
