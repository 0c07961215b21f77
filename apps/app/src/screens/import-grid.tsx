import { t } from '@lingui/core/macro'
import { paths } from '../data/paths'
import { Screen } from '../ui/screen'

export default function ImportGridScreen() {
  return (
    <Screen title={t`Import a price grid`} back={{ label: t`Stock`, href: paths.stock }}>
      {null}
    </Screen>
  )
}
