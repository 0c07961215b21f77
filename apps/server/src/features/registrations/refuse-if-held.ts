import { refuse } from '@crm/domain/errors'
import type { Reader } from '../../access/actor.ts'
import { type Identity, isHeldByAnother } from './claims.ts'

/** A partner cannot sell to another partner's client. The team is only warned. */
export async function refuseIfHeldByAnotherPartner(reader: Reader, projectId: string, contacts: Identity[]) {
  if (reader.actor.role === 'partner' && (await isHeldByAnother(reader, projectId, contacts))) {
    refuse({ code: 'client_held_by_another_partner' })
  }
}
