import type { Day } from '@crm/domain/calendar'
import { notFound } from '@crm/domain/errors'
import type * as routes from '@crm/domain/prospects/contract'
import type { Body } from '@crm/domain/route'
import { sql, type SqlBool } from 'kysely'
import type { Reader, Tx } from '../../access/actor.ts'
import { visibleContacts, visibleProjects } from '../../access/scopes.ts'
import { insertMany } from '../../platform/database/many-rows.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import { announceContactChange } from '../contacts/announce-change.ts'
import { setCallBack } from '../contacts/call-backs.ts'
import { stageOfContact } from '../contacts/stage.ts'
import { unlessAnonymized } from '../contacts/unless-anonymized.ts'

export async function getProspect(reader: Reader, id: string): Promise<routes.Prospect> {
  const wished = visibleProjects(reader)
    .select('id')
    .where(sql<SqlBool>`id in (select project_id from wished_projects where contact_id = contacts.id)`)
  const prospect = await visibleContacts(reader)
    .leftJoin('prospects', 'prospects.contactId', 'contacts.id')
    .select([
      'lostReason',
      stageOfContact(reader).as('stage'),
      sql<routes.Prospect['types']>`coalesce(types, '{}')`.as('types'),
    ])
    .select(sql<string[]>`to_json(array${wished})`.as('projectIds'))
    .select(
      sql<Day | null>`(select due_on from call_backs where contact_id = contacts.id and user_id = ${reader.actor.id})`.as(
        'callBackOn',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirst()
  return prospect ?? notFound()
}

export async function editProspect(
  tx: Tx,
  contactId: string,
  { projectIds, callBackOn, ...edit }: Body<typeof routes.editProspect>,
) {
  const {
    db,
    actor: { orgId },
  } = tx
  const contact = await visibleContacts(tx)
    .select(['ownerId', 'anonymizedOn'])
    .where('id', '=', contactId)
    .forNoKeyUpdate()
    .executeTakeFirst()
  announceContactChange(tx, unlessAnonymized(contact).ownerId)
  if (Object.keys(edit).length > 0)
    await db
      .insertInto('prospects')
      .values({ ...edit, orgId, contactId })
      .onConflict((conflict) => conflict.column('contactId').doUpdateSet(edit))
      .execute()
  if (callBackOn !== undefined) await setCallBack(tx, contactId, callBackOn)
  if (!projectIds) return contactId

  // Wishes for projects that this user cannot see stay as they are.
  const visible = visibleProjects(tx).select('id')
  if ((await visible.where(isAnyOf('id', projectIds)).execute()).length < projectIds.length) notFound()
  await db
    .deleteFrom('wishedProjects')
    .where('contactId', '=', contactId)
    .where('projectId', 'in', visible)
    .execute()
  await insertMany(
    db,
    'wishedProjects',
    projectIds.map((projectId) => ({ orgId, contactId, projectId })),
  )
  return contactId
}
