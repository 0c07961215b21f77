import type { Role } from '@crm/domain/accounts/roles'
import { t } from '@lingui/core/macro'
import Building from 'lucide-react-native/icons/building-2'
import { paths } from '../../data/paths'
import type { EmptyStateProps } from '../../ui/states'

export function noProjects(role: Role): EmptyStateProps {
  const state = { icon: Building, title: t`No projects yet` }
  if (role === 'partner') return { ...state, text: t`Ask the developer to share a project with you.` }
  if (role !== 'admin') return { ...state, text: t`Ask an admin to create a project, or to add you to one.` }
  return {
    ...state,
    text: t`Start with a project, then add its units.`,
    action: { label: t`Create a project`, href: paths.newProject },
  }
}
