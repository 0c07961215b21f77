import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { paths } from '../data/paths'
import { AdminsOnly } from '../features/accounts/admins-only'
import { useBackToMore } from '../features/accounts/use-back-to-more'
import { TemplateList } from '../features/templates/template-list'
import { Button } from '../ui/button'
import { Screen } from '../ui/screen'

export default function TemplatesScreen() {
  const add = <Button kind="primary" grow icon={Plus} label={t`New template`} href={paths.newTemplate} />
  return (
    <AdminsOnly>
      <Screen title={t`Templates`} back={useBackToMore()} buttons={add} scroll={false}>
        <TemplateList />
      </Screen>
    </AdminsOnly>
  )
}
