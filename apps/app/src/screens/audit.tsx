import { t } from '@lingui/core/macro'
import { AdminsOnly } from '../features/accounts/admins-only'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { AuditList } from '../features/audit/audit-list'
import { Screen } from '../ui/screen'

export default function AuditScreen() {
  return (
    <AdminsOnly>
      <Screen title={t`Audit trail`} back={useBackToMore()} scroll={false}>
        <AuditList />
      </Screen>
    </AdminsOnly>
  )
}
