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
          ? t`No options left: your quota is ${quota} at a time.`
          : plural(left, {
              one: `# option left out of ${quota}.`,
              other: `# options left out of ${quota}.`,
            })
      }
      href={linked ? paths.options : undefined}
    />
  )
}
