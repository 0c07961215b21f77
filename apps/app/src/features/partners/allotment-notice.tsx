import type { Unit } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { useMe } from '../../data/me'
import { currentFormats } from '../../platform/language'
import { Notice } from '../../ui/notice'

export function AllotmentNotice({ until, partners }: NonNullable<Unit['allotment']>) {
  const names = currentFormats().list(partners.map(({ name }) => name))
  const day = shortDay(until)
  const title = useMe().role === 'partner' ? t`Allotted to you` : t`Allotted to ${names}`
  return <Notice tone="grey" title={title} text={t`Until ${day}`} />
}
