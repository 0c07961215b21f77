import { t } from '@lingui/core/macro'
import { appointment, dayOfMoment, relativeDay } from '../../data/dates'

/** `Ends Wed 13 Jan at 14:20, in 5 days` */
export function optionEnd(expiresAt: string | Date): string {
  const moment = appointment(expiresAt)
  const delay = relativeDay(dayOfMoment(expiresAt))
  return t`Ends ${moment}, ${delay}`
}
