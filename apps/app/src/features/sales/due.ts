import { type Day, daysBetween } from '@crm/domain/calendar'
import { plural } from '@lingui/core/macro'
import { today } from '../../data/dates'

/** `4 days late`, or null while the day has not passed. */
export function lateness(dueOn: Day | null): string | null {
  const days = dueOn === null ? 0 : daysBetween(dueOn, today())
  return days > 0 ? plural(days, { one: '# day late', other: '# days late' }) : null
}
