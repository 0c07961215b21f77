import { newId } from '../../../platform/database/sql.ts'
import type { WorkTx } from '../../../platform/work.ts'
import * as english from './english.ts'
import * as french from './french.ts'

const specimens = [
  { language: 'fr', kind: 'contract', name: 'Contrat de réservation', body: french.contract },
  { language: 'fr', kind: 'notice', name: 'Confirmation des coordonnées', body: french.notice },
  { language: 'en', kind: 'contract', name: 'Reservation contract', body: english.contract },
  { language: 'en', kind: 'notice', name: 'Confirmation of contact details', body: english.notice },
] as const

/** Gives a new organization its own copies, so that it can reserve on its first day. */
export async function installSpecimens(tx: WorkTx, orgId: string): Promise<void> {
  await tx.db
    .insertInto('templates')
    .values(
      specimens.map((specimen) => ({
        ...specimen,
        id: newId(),
        orgId,
        isDefault: specimen.kind === 'contract',
        updatedAt: tx.now,
      })),
    )
    .execute()
}
