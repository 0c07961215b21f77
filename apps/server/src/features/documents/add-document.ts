import type { Day } from '@crm/domain/calendar'
import type { Insertable } from 'kysely'
import type { Tx } from '../../access/actor.ts'
import { newId } from '../../platform/database/sql.ts'
import type { Row, Tables } from '../../platform/database/tables.ts'

type NewDocument = Omit<Insertable<Tables['documents']>, 'id' | 'orgId' | 'byUserId' | 'createdAt'>

export function addDocument({ db, actor, now }: Tx, document: NewDocument): Promise<Row<'documents'>> {
  return db
    .insertInto('documents')
    .values({ ...document, id: newId(), orgId: actor.orgId, byUserId: actor.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
}

/** Makes a sealed or scanned copy the next version of its document. What it shows of the signers is no partner's business. */
export async function addSignedCopy(tx: Tx, original: Row<'documents'>, fileId: string, signedOn: Day) {
  await tx.db.updateTable('documents').set({ superseded: true }).where('id', '=', original.id).execute()
  return addDocument(tx, {
    ...original,
    fileId,
    signedOn,
    draft: false,
    audience: 'buyer',
    version: original.version + 1,
  })
}
