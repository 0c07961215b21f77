import { getProject } from '@crm/domain/stock/project-contract'
import { getUnit, type Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { UnitForm } from '../features/stock/forms/unit-form'
import { LoadedScreen, useGoBack } from '../ui/screen'
import type { ScreenProps } from './params'

export default function EditUnitScreen({ route }: ScreenProps<'EditUnit'>) {
  const read = useRead(getUnit, { params: { id: route.params.unitId } })
  return (
    <AdminsOnly>
      <LoadedScreen read={read} back={{ label: t`Stock`, href: paths.stock }}>
        {(unit) => <InItsProject unit={unit} />}
      </LoadedScreen>
    </AdminsOnly>
  )
}

function InItsProject({ unit }: { unit: Unit }) {
  const read = useRead(getProject, { params: { id: unit.projectId } })
  const goBack = useGoBack(paths.unit(unit.id))
  return (
    <LoadedScreen read={read}>
      {(project) => <UnitForm project={project} unit={unit} onSaved={goBack} />}
    </LoadedScreen>
  )
}
