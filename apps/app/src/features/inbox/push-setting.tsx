import { editMe } from '@crm/domain/accounts/session-contract'
import { t } from '@lingui/core/macro'
import { useEffect, useState } from 'react'
import { showFailure, useWrite } from '../../data/actions'
import { useMe } from '../../data/me'
import { session } from '../../data/session'
import type { Permission } from '../../platform/permission'
import { systemNotifications } from '../../platform/system-notifications'
import { Button } from '../../ui/button'
import { Toggle } from '../../ui/filters'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { deviceNotifier } from './device-notifier'

export function PushSetting() {
  const { pushEnabled } = useMe()
  const edit = useWrite(editMe)
  const [permission, setPermission] = useState<Permission>()
  useEffect(() => void systemNotifications.permission().then(setPermission), [])
  const ask = () => void deviceNotifier.registerDevice({ ask: true }).then(setPermission, showFailure)

  function choose(enabled: boolean) {
    if (enabled) ask()
    edit.run({ body: { pushEnabled: enabled } }, session.setUser)
  }

  return (
    <Stack gap={8} style={{ paddingVertical: 10 }}>
      <Row spread>
        <Text strong>{t`Notifications`}</Text>
        <Toggle
          label={t`Notifications`}
          value={pushEnabled}
          onChange={choose}
          choices={[
            { value: true, label: t`On` },
            { value: false, label: t`Off` },
          ]}
        />
      </Row>
      {pushEnabled && permission === 'unasked' && (
        <Row>
          <Button label={t`Allow them on this device`} onPress={ask} />
        </Row>
      )}
      {pushEnabled && permission === 'refused' && (
        <Text
          size="small"
          color="muted"
        >{t`This device’s settings block them. The Inbox still gets everything.`}</Text>
      )}
    </Stack>
  )
}
