import { t } from '@lingui/core/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import { Card } from './card'
import { EmptyState, type EmptyStateProps, Pending, type Reading } from './states'

export interface ListStateProps {
  list: Reading & { items?: readonly unknown[]; outdated?: boolean }
  /** Shown when there is nothing at all yet. */
  empty: EmptyStateProps
  /** Given while a filter is on: no rows then means no match. */
  onClearFilters?: (() => void) | false
}

/** What a list without rows shows: loading, a failure, no match or nothing yet. */
export function ListState({ list, empty, onClearFilters }: ListStateProps) {
  if (!list.items || list.outdated) return <Pending failure={list.failure} retry={list.retry} />
  const noMatch = onClearFilters && {
    icon: SearchX,
    title: t`No match`,
    action: { label: t`Clear filters`, kind: 'secondary' as const, onPress: onClearFilters },
  }
  return (
    <Card>
      <EmptyState {...(noMatch || empty)} />
    </Card>
  )
}
