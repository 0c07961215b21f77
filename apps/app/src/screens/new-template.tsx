import { AdminsOnly } from '../features/accounts/admins-only'
import { TemplateForm } from '../features/templates/template-form'

export default function NewTemplateScreen() {
  return (
    <AdminsOnly>
      <TemplateForm />
    </AdminsOnly>
  )
}
