import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { Avatar } from '../../ui/avatar'
import { Button } from '../../ui/button'
import { Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { PushSetting } from '../inbox/push-setting'
import { ChangePasswordDialog } from './change-password-dialog'
import { roleLabel } from './labels'
import { LanguageToggle } from './language-toggle'

export function AccountSettings() {
  const { name, email, role } = useMe()
  const [changing, setChanging] = useState(false)
  return (
    <>
      <Divided>
        <Item title={name} detail={`${roleLabel(role)} · ${email}`} leading={<Avatar name={name} />} />
        <Row spread style={{ paddingVertical: 10 }}>
          <Text strong>{t`Language`}</Text>
          <LanguageToggle />
        </Row>
        <PushSetting />
        <Row spread style={{ paddingVertical: 10 }}>
          <Text strong>{t`Password`}</Text>
          <Button
            writes
            label={t`Change`}
            aria-label={t`Change password`}
            onPress={() => setChanging(true)}
          />
        </Row>
      </Divided>
      {changing && <ChangePasswordDialog onClose={() => setChanging(false)} />}
    </>
  )
}
