import { getProject } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { ImportFlow } from '../features/imports/import-flow'
import { gridImport } from '../features/imports/kinds'
import { LoadedScreen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function ImportGridScreen({ route, navigation }: ScreenProps<'ImportGrid'>) {
  const { projectId } = route.params
  const read = useRead(getProject, { params: { id: projectId } })
  return (
    <AdminsOnly>
      <LoadedScreen read={read} back={{ label: t`Stock`, href: paths.stock }}>
        {({ name }) => (
          <ImportFlow
            key={projectId}
            kind={gridImport(projectId)}
            title={t`Import a price grid`}
            back={{ label: name, href: paths.project(projectId) }}
            onDone={() => navigation.popTo('Project', { projectId })}
          />
        )}
      </LoadedScreen>
    </AdminsOnly>
  )
}
