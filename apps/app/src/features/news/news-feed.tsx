import { listPosts } from '@crm/domain/news/contract'
import { t } from '@lingui/core/macro'
import HardHat from 'lucide-react-native/icons/hard-hat'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Stack } from '../../ui/layout'
import { ListState } from '../../ui/list-state'
import type { EmptyStateProps } from '../../ui/states'
import { PostCard } from './post-card'

// Each post may bring a dozen photos.
const POSTS_AT_ONCE = 5

interface NewsFeedProps {
  projectId: string
  /** What to do when there is no news. */
  empty?: Pick<EmptyStateProps, 'text' | 'action'>
}

/** A project's posts and the moves of its delivery, newest first, for the team or a buyer. Its parent scrolls. */
export function NewsFeed({ projectId, empty }: NewsFeedProps) {
  const list = useList(listPosts, { params: { id: projectId }, query: { limit: POSTS_AT_ONCE } })
  const { items = [], total = 0 } = list
  if (items.length === 0 || list.outdated)
    return <ListState list={list} empty={{ icon: HardHat, title: t`No news from the site yet`, ...empty }} />
  const left = currentFormats().number(total - items.length)
  return (
    <Stack gap={12}>
      {items.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {list.hasMore && <Button kind="quiet" label={t`Show more (${left})`} onPress={list.loadMore} />}
    </Stack>
  )
}
