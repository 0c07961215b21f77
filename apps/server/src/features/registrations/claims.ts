import type { Person } from '@crm/domain/accounts/roles'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts, visibleProjects } from '../../access/scopes.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { unlessAnonymized } from '../contacts/unless-anonymized.ts'

export interface Identity {
  email: string | null
  phone: string | null
}

export interface Claim {
  contactId: string
  projectId: string
}

/**
 * The running registrations of these people on a project, whoever made them. This is outside the actor's
 * scope on purpose: a partner must be told no more than that one exists.
 */
export function claimsOn({ db, now }: Pick<Reader, 'db' | 'now'>, projectId: string, people: Identity[]) {
  const known = (key: keyof Identity) => people.flatMap((person) => person[key] ?? [])
  return db
    .selectFrom('registrations')
    .where('registrations.projectId', '=', projectId)
    .where('registrations.status', '=', 'accepted')
    .where('registrations.expiresAt', '>', now)
    .where(({ or }) => or([isAnyOf('emailKey', known('email')), isAnyOf('phoneKey', known('phone'))]))
}

export async function isHeldByAnother(
  reader: Pick<Reader, 'db' | 'now'> & { actor: Person },
  projectId: string,
  people: Identity[],
): Promise<boolean> {
  const rival = claimsOn(reader, projectId, people).select('id').where('partnerId', '<>', reader.actor.id)
  return (await rival.executeTakeFirst()) !== undefined
}

/** The keys of a claim's contact, once both of its ids are found within the actor's scope. */
export async function identityOf(reader: Reader, { contactId, projectId }: Claim): Promise<Identity> {
  const contact = await visibleContacts(reader)
    .select(['email', 'phone', 'anonymizedOn'])
    .where('id', '=', contactId)
    .where(({ exists }) =>
      exists(visibleProjects(reader).select('projects.id').where('projects.id', '=', projectId)),
    )
    .forKeyShare()
    .executeTakeFirst()
  return unlessAnonymized(contact)
}
