import { isTeam } from '@crm/domain/accounts/roles'
import type { Reader } from '../../access/actor.ts'
import { Directory, type Entry } from './directory.ts'
import { eachInTurn } from './plan.ts'
import type { ContactLine } from './reading/contact-lines.ts'

/** The team's export lists partners' contacts too. Imported again, they must not be copied to the team. */
export async function findPartnerContacts(reader: Reader, lines: ContactLine[]) {
  const found = new Map<ContactLine, Entry | undefined>()
  if (!isTeam(reader.actor)) return found
  const byOwner = Map.groupBy(lines, ({ owner }) => owner)
  const partners = await reader.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('orgId', '=', reader.actor.orgId)
    .where('role', '=', 'partner')
    .execute()
  for (const { id, name } of partners) {
    const theirs = byOwner.get(name)
    if (!theirs) continue
    const directory = await Directory.of(reader, theirs, { lock: false, partnerId: id })
    await eachInTurn(theirs, (line) => {
      const { owner: _owner, notes: _notes, ...person } = line
      found.set(line, found.get(line) ?? directory.find(person))
    })
  }
  return found
}
