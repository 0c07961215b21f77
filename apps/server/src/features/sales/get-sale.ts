import { isTeam } from '@crm/domain/accounts/roles'
import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { Sale, SaleBuyer } from '@crm/domain/sales/contract'
import { actionsOnSale } from '@crm/domain/sales/policy'
import { nextStep } from '@crm/domain/sales/steps'
import { previousMilestone, timelineOf } from '@crm/domain/sales/timeline'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { visibleContacts } from '../../access/scopes.ts'
import { hasAccount, openInvitationCode } from '../accounts/invitations.ts'
import { invitationOfBuyerFailed } from '../mail/failures.ts'
import { projectMissingLegalDetails } from '../stock/legal-details.ts'
import { eventsShownTo, saleEvents } from './events.ts'
import { presentSummary, saleSummaries } from './summaries.ts'

export async function getSale(reader: Reader, id: string): Promise<Sale> {
  const { actor } = reader
  const found = await saleSummaries(reader)
    .leftJoin('users as partner', 'partner.id', 'sales.partnerId')
    .select(['owner.email as userEmail', 'partner.name as partnerName', 'projects.city as projectCity'])
    .where('sales.id', '=', id)
    .executeTakeFirst()
  const sale = found ?? notFound()
  const [buyers, lines, events, missingLegalDetails] = await Promise.all([
    buyersOf(reader, id),
    linesOf(reader, id),
    saleEvents(reader, id),
    actor.role === 'client' ? [] : projectMissingLegalDetails(reader, sale.projectId),
  ])

  return {
    ...presentSummary(reader, sale),
    buyers,
    userEmail: sale.userEmail,
    partner: sale.partnerId && sale.partnerName ? { id: sale.partnerId, name: sale.partnerName } : null,
    projectCity: sale.projectCity,
    deliveryQuarter: sale.deliveryQuarter,
    plannedDeedOn: sale.plannedDeedOn,
    lines,
    timeline: timelineOf({ ...sale, events }),
    events: eventsShownTo[actor.role](events),
    nextStep: nextStep(sale),
    previousStep: previousMilestone({ ...sale, events })?.step ?? null,
    correctionNote: sale.correctionNote,
    imported: sale.imported,
    missingLegalDetails,
    version: sale.version,
    actions: actionsOnSale(actor, sale),
  }
}

async function buyersOf(reader: Reader, saleId: string): Promise<SaleBuyer[]> {
  const buyers = await reader.db
    .selectFrom('saleBuyers')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .leftJoin(visibleContacts(reader).select(['id', 'email', 'phone']).as('shown'), 'shown.id', 'contacts.id')
    .select(['contacts.id', 'firstName', 'lastName', 'companyName', 'shown.email', 'shown.phone'])
    .select([
      hasAccount.as('hasAccount'),
      openInvitationCode('contacts', reader.now).as('code'),
      invitationOfBuyerFailed.as('mailFailed'),
    ])
    .where('saleId', '=', saleId)
    .orderBy('position')
    .execute()
  return buyers.map(({ code, ...buyer }) => ({
    ...buyer,
    name: contactName(buyer),
    invitationCode: isTeam(reader.actor) ? code : null,
    mailFailed: isTeam(reader.actor) && !buyer.hasAccount && buyer.mailFailed,
  }))
}

function linesOf({ db }: Reader, saleId: string): Promise<Sale['lines']> {
  return db
    .selectFrom('saleLines')
    .innerJoin('units', 'units.id', 'saleLines.unitId')
    .select(['unitId', 'lot', 'type', 'surfaceM2', 'homeId', 'saleLines.price', 'saleLines.vatRate'])
    .select(sql<boolean>`units.plan_file_id is not null`.as('hasPlan'))
    .where('saleLines.saleId', '=', saleId)
    .orderBy('position')
    .execute()
}
