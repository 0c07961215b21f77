import { getProject } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { UnitForm } from '../features/stock/forms/unit-form'
import { LoadedScreen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function NewUnitScreen({ route, navigation }: ScreenProps<'NewUnit'>) {
  const { projectId } = route.params
  const read = useRead(getProject, { params: { id: projectId } })
  return (
    <AdminsOnly>
      <LoadedScreen read={read} back={{ label: t`Stock`, href: paths.stock }}>
        {(project) => (
          <UnitForm project={project} onSaved={() => navigation.popTo('Project', { projectId })} />
        )}
      </LoadedScreen>
    </AdminsOnly>
  )
}
