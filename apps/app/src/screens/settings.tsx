import { getOrganization } from '@crm/domain/organization/contract'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { SettingsForm } from '../features/organization/settings-form'
import { LoadedScreen } from '../ui/screen'

export default function SettingsScreen() {
  const back = useBackToMore()
  const read = useRead(getOrganization, {})
  return (
    <AdminsOnly>
      <LoadedScreen read={read} back={back}>
        {(organization) => <SettingsForm organization={organization} back={back} />}
      </LoadedScreen>
    </AdminsOnly>
  )
}
