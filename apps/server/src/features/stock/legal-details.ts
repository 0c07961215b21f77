import { type LegalDetail, missingLegalDetails } from '@crm/domain/french-law/contract-details'
import { sql } from 'kysely'
import type { Reader } from '../../access/actor.ts'

/** The caller has already reached the project within the actor's scope. */
export async function projectMissingLegalDetails(
  { db, actor }: Reader,
  projectId: string,
): Promise<LegalDetail[]> {
  const project = await db
    .selectFrom('projects')
    .selectAll()
    .select(
      sql<number>`(select count(*) from project_annexes where project_id = projects.id)`.as('annexCount'),
    )
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  return missingLegalDetails(actor.org.legalRules, project, project.annexCount)
}
