import type { Insertable } from 'kysely'
import { newId, refuseOn } from '../../platform/database/sql.ts'
import type { Tables } from '../../platform/database/tables.ts'
import type { WorkTx } from '../../platform/work.ts'

export type NewUser = Omit<Insertable<Tables['users']>, 'id' | 'createdAt'>

export async function createUser(tx: WorkTx, user: NewUser) {
  const id = newId()
  await tx.db
    .insertInto('users')
    .values({ ...user, id, createdAt: tx.now })
    .execute()
    .catch(refuseOn('users_email_key', { code: 'email_in_use' }))
  return id
}
