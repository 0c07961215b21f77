import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type { FollowUp, WithdrawalNotice } from '@crm/domain/follow-up/contract'
import { buyersWhoMayWithdraw, recordedDays } from '@crm/domain/follow-up/records'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'
import { ofBuyersSale } from '../../access/buyer-scopes.ts'
import { visibleSales } from '../../access/scopes.ts'

const NOTICE = ['id', 'contactId', 'method', 'presentedOn', 'endsOn', 'proofId'] as const

export async function getFollowUp(reader: Reader, saleId: string): Promise<FollowUp> {
  const records = await visibleSales(reader)
    .select([...recordedDays, 'deedAppointmentTime', 'loanOfferOn'])
    .where('id', '=', saleId)
    .executeTakeFirst()
  if (!records) notFound()
  const buyers = await reader.db
    .selectFrom('saleBuyers')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .select([
      'contactId',
      'firstName',
      'lastName',
      'companyName',
      'withdrawnOn',
      sql<boolean>`company_name is not null`.as('isCompany'),
    ])
    .where('saleId', '=', saleId)
    .orderBy('position')
    .execute()
  const notices = await visibleNotices(reader)
    .select(NOTICE)
    .where('saleId', '=', saleId)
    .where('superseded', '=', sql.lit(false))
    .execute()
  const withdrawals = buyersWhoMayWithdraw(buyers, reader.actor.org.legalRules).map((buyer) => ({
    contactId: buyer.contactId,
    name: contactName(buyer),
    notice: notices.find(({ contactId }) => contactId === buyer.contactId) ?? null,
    withdrawnOn: buyer.withdrawnOn,
  }))
  return { ...records, withdrawals }
}

export async function getNotice(reader: Reader, id: string): Promise<WithdrawalNotice> {
  return (await visibleNotices(reader).select(NOTICE).where('id', '=', id).executeTakeFirst()) ?? notFound()
}

export function visibleNotices(reader: Reader) {
  return reader.db.selectFrom('withdrawalNotices').where(ofBuyersSale(reader, 'withdrawalNotices'))
}
