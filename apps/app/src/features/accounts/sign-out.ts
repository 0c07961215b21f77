import { showFailure } from '../../data/actions'
import { session } from '../../data/session'

export function signOut(): void {
  session.signOut().catch(showFailure)
}
