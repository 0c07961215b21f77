import { getProjectSnapshot } from '@crm/domain/offline/contract'
import { listUnits } from '@crm/domain/stock/unit-contract'
import { useList, useRead } from '../../data/queries'

/** All of a project's units, or none yet. They come in one read, and page by page past the snapshot's limit. */
export function useEveryUnit(projectId: string) {
  const snapshot = useRead(getProjectSnapshot, { params: { id: projectId } })
  const { units, truncated = false } = snapshot.data?.data ?? {}
  const pages = useList(listUnits, { query: { projectId } }, { whole: true, enabled: truncated })
  const { failure, retry } = truncated ? pages : snapshot
  const paged = pages.hasMore ? undefined : pages.items
  return { data: truncated ? paged : units, failure, retry }
}
