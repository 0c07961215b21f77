import { t } from '@lingui/core/macro'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import LogOut from 'lucide-react-native/icons/log-out'
import Settings from 'lucide-react-native/icons/settings'
import UserCog from 'lucide-react-native/icons/user-cog'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { roleLabel } from '../features/accounts/labels'
import { LanguageToggle } from '../features/accounts/language-toggle'
import { signOut } from '../features/accounts/sign-out'
import { DemoClock } from '../features/demo/demo-clock'
import { Avatar } from '../ui/avatar'
import { Button } from '../ui/button'
import { Card, Divided } from '../ui/card'
import { Icon } from '../ui/icon'
import { Item } from '../ui/item'
import { Row } from '../ui/layout'
import { Screen } from '../ui/screen'
import { Text } from '../ui/text'
import { useTheme } from '../ui/theme'

export default function MoreScreen() {
  const { name, email, role, organization } = useMe()
  const { wide } = useTheme()
  const chevron = <Icon glyph={ChevronRight} color="muted" />
  return (
    <Screen narrow title={wide ? t`My account` : t`More`} subtitle={organization.name}>
      <Card style={{ paddingVertical: 4 }}>
        <Divided>
          <Item title={name} detail={`${roleLabel(role)} · ${email}`} leading={<Avatar name={name} />} />
          <Row spread style={{ paddingVertical: 10 }}>
            <Text strong>{t`Language`}</Text>
            <LanguageToggle />
          </Row>
        </Divided>
      </Card>
      {role === 'admin' && !wide && (
        <Card style={{ paddingVertical: 4 }}>
          <Divided>
            <Item title={t`Users`} leading={<Icon glyph={UserCog} />} trailing={chevron} href={paths.users} />
            <Item
              title={t`Settings`}
              leading={<Icon glyph={Settings} />}
              trailing={chevron}
              href={paths.settings}
            />
          </Divided>
        </Card>
      )}
      {session.demo && <DemoClock />}
      <Row>
        <Button grow={!wide} icon={LogOut} label={t`Sign out`} onPress={signOut} />
      </Row>
    </Screen>
  )
}
