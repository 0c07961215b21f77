import { allowedActions, isTeam, type Person } from '../accounts/roles.ts'
import type { Day } from '../calendar.ts'
import { type ContactAction, contactActions } from './contract.ts'

export function actionsOnContact(
  person: Person,
  contact: { ownerId: string; isBuyer: boolean; anonymizedOn: Day | null },
): ContactAction[] {
  if (contact.anonymizedOn) return []
  const team = isTeam(person)
  const keeper = team || (person.role === 'partner' && contact.ownerId === person.id)
  return allowedActions(contactActions, {
    edit: keeper,
    // A buyer's invitation and signature go to that address.
    editEmail: team || (keeper && !contact.isBuyer),
    delete: keeper,
    addNote: keeper,
  })
}
