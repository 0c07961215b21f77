import { isTeam, type Role } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Percent from 'lucide-react-native/icons/percent'
import Plug from 'lucide-react-native/icons/plug'
import { paths } from '../../data/paths'
import { adminLinks } from './admin-links'

/** What More holds for a role, in groups: the figures, then the administration. */
export function moreLinks(role: Role) {
  const reports = { label: t`Reports`, icon: ChartColumn, href: paths.reports, screens: ['Reports'] }
  const commissions = {
    label: t`Commissions`,
    icon: Percent,
    href: paths.commissions,
    screens: ['Commissions'],
  }
  if (role !== 'admin') return [[isTeam({ role }) ? reports : commissions]]
  const integrations = {
    label: t`Integrations`,
    icon: Plug,
    href: paths.integrations,
    screens: ['Integrations'],
  }
  return [
    [reports, commissions],
    [...adminLinks(), integrations],
  ]
}
