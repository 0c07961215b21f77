import { refuseField } from '@crm/domain/errors'
import { type ConsentChannel, consentEndsOn } from '@crm/domain/privacy/consent'
import type * as routes from '@crm/domain/privacy/contract'
import type { Body } from '@crm/domain/route'
import { sql } from 'kysely'
import { type Reader, today, type Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import { announceContactChange } from './announce-change.ts'
import { holdContact } from './hold-contact.ts'
import { ownerOfContact } from './queries.ts'

export async function getConsents(reader: Reader, contactId: string): Promise<routes.Consent[]> {
  await ownerOfContact(reader, contactId)
  return reader.db
    .selectFrom('consents')
    .distinctOn('channel')
    .select(['channel', 'givenOn', 'source', 'endsOn', 'withdrawnOn'])
    .select(sql<boolean>`withdrawn_on is null and coalesce(ends_on >= ${today(reader)}, true)`.as('valid'))
    .where('contactId', '=', contactId)
    .orderBy('channel')
    // An older consent that is entered late does not undo a withdrawal.
    .orderBy(sql`coalesce(withdrawn_on, given_on)`, 'desc')
    .orderBy('id', 'desc')
    .execute()
}

export async function recordConsent(
  tx: Tx,
  contactId: string,
  consent: Body<typeof routes.recordConsent>,
): Promise<void> {
  const { orgId, org } = tx.actor
  announceContactChange(tx, (await holdContact(tx, contactId)).ownerId)
  if (consent.givenOn > today(tx)) refuseField('givenOn', 'date_in_future')
  if (consent.endsOn && consent.endsOn < consent.givenOn) refuseField('endsOn', 'date_too_early')
  await tx.db
    .insertInto('consents')
    .values({ ...consent, id: newId(), orgId, contactId, endsOn: consentEndsOn(consent, org.legalRules) })
    .execute()
}

export async function withdrawConsent(tx: Tx, contactId: string, channel: ConsentChannel): Promise<void> {
  announceContactChange(tx, await ownerOfContact(tx, contactId))
  await tx.db
    .updateTable('consents')
    .set({ withdrawnOn: today(tx) })
    .where(({ and }) => and({ contactId, channel, withdrawnOn: null }))
    .execute()
}
