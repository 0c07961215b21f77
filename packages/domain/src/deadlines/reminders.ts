import { type Day, daysBetween } from '../calendar.ts'
import type { Delays } from './delays.ts'
import { type DeadlineKind, kindsShownTo } from './kinds.ts'

export type ReminderPhase = 'before' | 'after'

/** Past this, a deadline is old news: it stays in the list, and nobody is written to. */
export const MAX_DAYS_LATE = 30

/** Only an admin can act on these. */
export const ADMINS_DEADLINES: DeadlineKind[] = ['approval', 'discountDecision', 'countersignature']

/** The one reminder that suits today. One that was missed while the server was down is not sent after it. */
export function reminderPhase(
  dueOn: Day,
  today: Day,
  { remindBefore, remindAfter }: Delays,
): ReminderPhase | null {
  const late = daysBetween(dueOn, today)
  if (late <= 0) return -late <= remindBefore ? 'before' : null
  return late >= remindAfter && late <= remindAfter + MAX_DAYS_LATE ? 'after' : null
}

/** An appointment that has passed is for the team to record. */
export function remindsBuyers(kind: DeadlineKind, phase: ReminderPhase): boolean {
  return (
    kindsShownTo('buyer').includes(kind) &&
    kind !== 'withdrawalEnd' &&
    (!kind.endsWith('Appointment') || phase === 'before')
  )
}
