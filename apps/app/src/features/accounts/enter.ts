import type { Session } from '@crm/domain/accounts/session-contract'
import { showFailure } from '../../data/actions'
import { session } from '../../data/session'

/** Opens a new session, which takes the app to that user's first screen. */
export function enter(opened: Session): void {
  session.open(opened).catch(showFailure)
}
