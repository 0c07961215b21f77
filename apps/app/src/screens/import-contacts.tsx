import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { Screen } from '../ui/screen'

export default function ImportContactsScreen() {
  return (
    <Screen title={t`Import contacts`} back={{ label: t`Contacts`, href: paths.contacts }}>
      {null}
    </Screen>
  )
}
