import { t } from '@lingui/core/macro'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useMe } from '../data/me'
import { session } from '../data/session'
import { AccountSettings } from '../features/accounts/account-settings'
import { moreLinks } from '../features/accounts/more-links'
import { SignOutButton } from '../features/accounts/sign-out-button'
import { DemoClock } from '../features/demo/demo-clock'
import { Card, Divided } from '../ui/card'
import { Icon } from '../ui/icon'
import { Item } from '../ui/item'
import { Row } from '../ui/layout'
import { Screen } from '../ui/screen'
import { useTheme } from '../ui/theme'

export default function MoreScreen() {
  const { role, organization } = useMe()
  const { wide } = useTheme()
  const chevron = <Icon glyph={ChevronRight} color="muted" />
  return (
    <Screen narrow title={wide ? t`My account` : t`More`} subtitle={organization.name}>
      <Card style={{ paddingVertical: 4 }}>
        <AccountSettings />
      </Card>
      {!wide &&
        moreLinks(role).map((links) => (
          <Card key={links[0]?.href} style={{ paddingVertical: 4 }}>
            <Divided>
              {links.map(({ label, icon, href }) => (
                <Item
                  key={href}
                  title={label}
                  leading={<Icon glyph={icon} />}
                  trailing={chevron}
                  href={href}
                />
              ))}
            </Divided>
          </Card>
        ))}
      {session.server?.demo && <DemoClock />}
      <Row>
        <SignOutButton grow={!wide} />
      </Row>
    </Screen>
  )
}
