import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Send from 'lucide-react-native/icons/send'
import Settings from 'lucide-react-native/icons/settings'
import UserCog from 'lucide-react-native/icons/user-cog'
import { paths } from '../../data/paths'

/** In More on a phone, and in the sidebar at a desk. */
export function adminLinks() {
  return [
    { label: t`Users`, icon: UserCog, href: paths.users, screens: ['Users'] },
    {
      label: t`Templates`,
      icon: FileText,
      href: paths.templates,
      screens: ['Templates', 'NewTemplate', 'Template'],
    },
    { label: t`Outbox`, icon: Send, href: paths.outbox, screens: ['Outbox'] },
    { label: t`Audit trail`, icon: ScrollText, href: paths.audit, screens: ['Audit'] },
    { label: t`Settings`, icon: Settings, href: paths.settings, screens: ['Settings'] },
  ]
}
