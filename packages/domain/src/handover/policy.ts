import { allowedActions, isTeam, type Person } from '../accounts/roles.ts'
import { type SnagStatus, snagStatuses } from './snag-contract.ts'

/** The team repairs and the buyer accepts. For buyers with no account, the team records their acceptance. */
export function movesOfSnag(
  person: Person,
  { status, buyersHaveAccount }: { status: SnagStatus; buyersHaveAccount: boolean },
): SnagStatus[] {
  const team = isTeam(person)
  return allowedActions(snagStatuses, {
    open: status === 'fixed' && (team || person.role === 'client'),
    fixed: status === 'open' && team,
    accepted: status === 'fixed' && (person.role === 'client' || (team && !buyersHaveAccount)),
  })
}
