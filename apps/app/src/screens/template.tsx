import { getTemplate } from '@crm/domain/documents/template-contract'
import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { AdminsOnly } from '../features/accounts/admins-only'
import { TemplateForm } from '../features/templates/template-form'
import { LoadedScreen } from '../ui/screen'
import type { ScreenProps } from './params'

export default function TemplateScreen({ route }: ScreenProps<'Template'>) {
  const read = useRead(getTemplate, { params: { id: route.params.templateId } }, { fresh: true })
  return (
    <AdminsOnly>
      <LoadedScreen read={read} back={{ label: t`Templates`, href: paths.templates }}>
        {(template) => <TemplateForm template={template} />}
      </LoadedScreen>
    </AdminsOnly>
  )
}
