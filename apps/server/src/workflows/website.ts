import { newContact } from '@crm/domain/contacts/contract'
import { formatPhone } from '@crm/domain/contacts/phone'
import { notFound } from '@crm/domain/errors'
import * as routes from '@crm/domain/integrations/website-contract'
import type { Body } from '@crm/domain/route'
import { sql } from 'kysely'
import { type Reader, today, type Tx } from '../access/actor.ts'
import { projectTeam } from '../access/project-team.ts'
import { visibleProjects } from '../access/scopes.ts'
import { setCallBack } from '../features/contacts/call-backs.ts'
import { recordConsent } from '../features/contacts/consents.ts'
import {
  addContacts,
  addNotes,
  BLANK_CONTACT,
  filledValues,
  saveContactEdits,
} from '../features/contacts/save-contacts.ts'
import { Directory } from '../features/imports/directory.ts'
import { notify } from '../features/inbox/notify.ts'
import { editProspect, getProspect } from '../features/prospects/prospect.ts'
import type { Identity } from '../features/registrations/claims.ts'
import { isAllotted } from '../features/stock/allotment.ts'
import { filteredUnits, unitOrder } from '../features/stock/find-units.ts'
import { contextOf } from '../http/authenticate.ts'
import { direct } from '../http/endpoint.ts'
import { validate } from '../http/validation.ts'
import { paginate } from '../platform/database/paginate.ts'
import { newId, takeTurn } from '../platform/database/sql.ts'
import { transact } from '../platform/work.ts'

export const websiteEndpoints = [
  direct(routes.postLead, async (exchange, { body }) => {
    await exchange.runtime.checkDiskSpace()
    const lead = { ...body, source: body.source ?? exchange.request.apiKey?.name ?? '' }
    return { contactId: await transact(contextOf(exchange), (tx) => receiveLead(tx, lead)) }
  }),

  direct(routes.getPublicStock, async (exchange, { params, query }) => {
    const context = contextOf(exchange)
    await checkIsLaunched(context, params.id)
    const found = filteredUnits(context, { projectId: params.id, status: ['available'] })
      .where(({ not }) => not(isAllotted(context.now)))
      .select([
        'id',
        'lot',
        'building',
        'type',
        'floor',
        'surfaceM2',
        'outdoorM2',
        'orientation',
        'price',
        'vatRate',
        'homeId',
      ])
    return paginate(context, found, query, {
      ...unitOrder({ sort: 'lot', order: 'asc' }),
      present: (unit) => unit,
    })
  }),
]

async function receiveLead(tx: Tx, lead: Body<typeof routes.postLead> & { source: string }): Promise<string> {
  const { projectId, types = [], message, consents = [], ...person } = lead
  const { orgId } = tx.actor
  validate(newContact, person)
  if (projectId) await checkIsLaunched(tx, projectId)
  await takeTurn(tx.db, `leads ${orgId}`)

  const known = (await Directory.of(tx, [person], { lock: true })).find(person)?.stored
  const contactId = known?.id ?? newId()
  const callerId =
    known && (await isActive(tx, known.ownerId)) ? known.ownerId : await nextInTurn(tx, projectId)
  const asCaller = { ...tx, actor: { ...tx.actor, id: callerId } }
  // Anyone can fill in a form, so it only fills a known contact's blanks, and never a buyer's.
  if (!known) await addContacts(asCaller, [{ ...BLANK_CONTACT, ...person, id: contactId }])
  else if (!known.isBuyer)
    await saveContactEdits(tx, [
      { before: known, after: { ...BLANK_CONTACT, ...person, ...filledValues(known) } },
    ])

  const wished = await getProspect(tx, contactId)
  await editProspect(tx, contactId, {
    types: [...new Set([...wished.types, ...types])],
    projectIds: [...new Set([wished.projectIds, projectId ?? []].flat())],
    lostReason: null,
  })
  const text = [message ?? person.source, ...(known ? otherWaysToReach(person, known) : [])].join(' · ')
  await addNotes(asCaller, [{ contactId, kind: 'lead', text }])
  for (const channel of consents)
    await recordConsent(tx, contactId, { channel, givenOn: today(tx), source: person.source })
  await setCallBack(asCaller, contactId, today(tx))
  await notify(
    tx,
    { orgId, projectId: null, event: 'leadReceived', targetId: contactId, params: {}, byUserId: null },
    { userIds: [callerId] },
  )
  return contactId
}

/** The contact has no room for them, and the caller may need them. */
function otherWaysToReach({ email, phone }: Partial<Identity>, known: Identity): string[] {
  return [
    email && known.email && email !== known.email ? [email] : [],
    phone && known.phone && phone !== known.phone ? [formatPhone(phone)] : [],
  ].flat()
}

async function isActive({ db, actor }: Tx, id: string): Promise<boolean> {
  const member = projectTeam(db, { orgId: actor.orgId }).select('id').where('id', '=', id)
  return (await member.executeTakeFirst()) !== undefined
}

/** The project's salesperson who has waited longest for a lead, or an admin if it has none. */
async function nextInTurn({ db, actor, now }: Tx, projectId?: string): Promise<string> {
  const { id } = await projectTeam(db, { orgId: actor.orgId, projectId })
    .select('id')
    .orderBy(sql`role = 'admin'`)
    .orderBy('lastLeadAt', (order) => order.nullsFirst())
    .orderBy('id')
    .executeTakeFirstOrThrow()
  await db.updateTable('users').set({ lastLeadAt: now }).where('id', '=', id).execute()
  return id
}

async function checkIsLaunched(reader: Reader, id: string): Promise<void> {
  if (
    !(await visibleProjects(reader)
      .select('id')
      .where(({ and }) => and({ id, status: 'launched' }))
      .executeTakeFirst())
  )
    notFound()
}
