import type { Day } from '@crm/domain/calendar'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { Notice } from '../../ui/notice'

export function AnonymizedNotice({ on, keptUntil }: { on: Day; keptUntil: Day | null }) {
  const format = currentFormats()
  const day = keptUntil && format.longDay(keptUntil)
  return (
    <Notice
      tone="grey"
      title={[t`Person anonymized`, format.longDay(on)].join(' · ')}
      text={day ? t`The documents that prove the sale are kept until ${day}.` : undefined}
    />
  )
}
