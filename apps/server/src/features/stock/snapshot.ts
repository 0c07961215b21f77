import { SNAPSHOT_LIMITS } from '@crm/domain/offline/contract'
import type { Reader } from '../../access/actor.ts'
import { unitSummaries } from './find-units.ts'
import { getProject } from './project-queries.ts'

export async function projectSnapshot(reader: Reader, id: string) {
  const limit = SNAPSHOT_LIMITS.units
  const project = await getProject(reader, id)
  const rows = await unitSummaries(reader)
    .where('projectId', '=', id)
    .orderBy('lotSort')
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  return { project, units: rows.slice(0, limit), truncated: rows.length > limit }
}
