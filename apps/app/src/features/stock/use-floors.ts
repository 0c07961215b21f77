import type { SortOrder } from '@crm/domain/route'
import { listUnits } from '@crm/domain/stock/unit-contract'
import { useList } from '../../data/queries'

/** Every floor from the lowest unit's to the highest's, in one project or in all. */
export function useFloors(projectId?: string): number[] {
  const lowest = useFirstFloor(projectId, 'asc')
  const highest = useFirstFloor(projectId, 'desc')
  return Array.from({ length: highest - lowest + 1 }, (_, index) => lowest + index)
}

function useFirstFloor(projectId: string | undefined, order: SortOrder): number {
  return useList(listUnits, { query: { projectId, sort: 'floor', order, limit: 1 } }).items?.[0]?.floor ?? 0
}
