import { getQuota } from '@crm/domain/options/contract'
import { plural, t } from '@lingui/core/macro'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { useRead } from '../../data/queries'
import { Notice } from '../../ui/notice'

/** Tells a partner how many options they have left. With `linked`, it leads to those that they hold. */
export function QuotaNotice({ linked }: { linked?: boolean }) {
  const { data } = useRead(getQuota, {}, { enabled: useMe().role === 'partner' })
  if (!data || data.quota === null) return null
  const { quota } = data
  const left = Math.max(0, quota - data.active)
  return (
    <Notice
      tone={left === 0 ? 'amber' : 'grey'}
      text={
        left === 0
          ? t`No option left of your ${quota}.`
          : plural(left, {
              one: `# option left of your ${quota}.`,
              other: `# options left of your ${quota}.`,
            })
      }
      href={linked ? paths.options : undefined}
    />
  )
}
