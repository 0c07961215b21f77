import { AdminsOnly } from '../features/accounts/admins-only'
import { ProjectForm } from '../features/stock/forms/project-form'
import type { ScreenProps } from './params'

export default function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>) {
  return (
    <AdminsOnly>
      <ProjectForm onSaved={({ id }) => navigation.replace('Project', { projectId: id })} />
    </AdminsOnly>
  )
}
