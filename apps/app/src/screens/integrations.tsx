import { getIntegrations } from '@crm/domain/integrations/contract'
import { t } from '@lingui/core/macro'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { ApiKeys } from '../features/integrations/api-keys'
import { ProjectIds } from '../features/integrations/project-ids'
import { Webhooks } from '../features/integrations/webhooks'
import { Screen } from '../ui/screen'
import { Loaded } from '../ui/states'

export default function IntegrationsScreen() {
  const integrations = useRead(getIntegrations, {})
  return (
    <AdminsOnly>
      <Screen narrow title={t`Integrations`} back={useBackToMore()}>
        <Loaded read={integrations}>
          {({ keys, webhooks }) => (
            <>
              <ApiKeys keys={keys} />
              <Webhooks webhooks={webhooks} />
              <ProjectIds />
            </>
          )}
        </Loaded>
      </Screen>
    </AdminsOnly>
  )
}
