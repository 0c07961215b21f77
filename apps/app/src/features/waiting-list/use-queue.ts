import { listWaitingEntries } from '@crm/domain/options/waiting-contract'
import { MAX_PAGE_SIZE } from '@crm/domain/route'
import type { Unit } from '@crm/domain/stock/unit-contract'
import { useMe } from '../../data/me'
import { useRead } from '../../data/queries'

/** The user's own clients who wait for a unit, and whether one more can join them. */
export function useQueue({ id, actions, option, sale }: Unit) {
  const open = actions.includes('queue')
  const { data } = useRead(
    listWaitingEntries,
    { query: { unitId: id, limit: MAX_PAGE_SIZE } },
    { enabled: open },
  )
  const entries = (open && data?.items) || []
  // A partner has one place, and is told of an option or a sale only when it is theirs.
  const placeTaken = useMe().role === 'partner' && Boolean(option ?? sale ?? entries[0])
  return { entries, canJoin: open && !placeTaken }
}
