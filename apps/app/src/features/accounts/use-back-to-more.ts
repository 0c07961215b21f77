import { t } from '@lingui/core/macro'
import { paths } from '../../data/paths'
import { useTheme } from '../../ui/theme'

/** At a desk More is opened out in the sidebar, so its screens have nothing above them. */
export function useBackToMore() {
  return useTheme().wide ? undefined : { label: t`More`, href: paths.more }
}
