import { type Reader, today } from '../../access/actor.ts'
import type { SaleFacts } from '../documents/facts.ts'

interface Deal extends Pick<SaleFacts, 'lines' | 'buyers' | 'terms'> {
  projectId: string
  ownerId: string
}

/** Completes a deal with everything else that its documents print. */
export async function gatherFacts(reader: Reader, { projectId, ownerId, ...deal }: Deal): Promise<SaleFacts> {
  const { db, actor } = reader
  const { name, language, legalRules } = actor.org
  const project = await db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow()
  const annexes = await db
    .selectFrom('projectAnnexes')
    .innerJoin('files', 'files.id', 'projectAnnexes.fileId')
    .selectAll('files')
    .where('projectId', '=', projectId)
    .orderBy('projectAnnexes.id')
    .execute()
  const owner = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow()
  return {
    ...deal,
    today: today(reader),
    org: { name, language, legalRules },
    project,
    annexes,
    ownerName: owner.name,
  }
}
