import { allowedActions, isTeam, type Person, type Role } from '../accounts/roles.ts'
import { authorize } from '../errors.ts'
import {
  type Audience,
  audiences,
  type DocumentAction,
  documentActions,
  type SaleDocument,
} from './contract.ts'

/** The audiences that each role may give an upload or a message, the default first. Each includes its author. */
export const audiencesOf: Record<Role, readonly [Audience, ...Audience[]]> = {
  admin: audiences,
  staff: audiences,
  partner: ['partner', 'all'],
  client: ['buyer'],
}

export function chooseAudience({ role }: Person, asked = audiencesOf[role][0]): Audience {
  authorize(audiencesOf[role].includes(asked))
  return asked
}

export function reaches(audience: Audience, reader: 'partner' | 'buyer'): boolean {
  return audience === reader || audience === 'all'
}

/** Only a request has actions: it is open, then answered, then accepted or open again. */
export function actionsOnDocument(
  person: Person,
  { status, dueOn, accepted, superseded }: Pick<SaleDocument, 'status' | 'dueOn' | 'accepted' | 'superseded'>,
): DocumentAction[] {
  const team = isTeam(person)
  const open = status === 'requested'
  return allowedActions(documentActions, {
    provide: open && (team || person.role === 'client'),
    review: team && dueOn !== null && !open && !accepted && !superseded,
    remind: team && open,
    withdraw: team && open,
  })
}
