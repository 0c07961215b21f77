import { Refusal } from '@crm/domain/errors'
import { MAX_PAGE_SIZE, type Page, type Route } from '@crm/domain/route'
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useId, useMemo } from 'react'
import { cache } from './cache'
import { errorText } from './error-text'
import { readOrRecall } from './offline/read'
import { firstPagesMeet, type Pages, PAGES_IN_WINDOW, type Place, rowsOf, useListName } from './page-window'
import type { RouteInput, RouteResult } from './transport'

interface Options {
  enabled?: boolean
}

/** Reads a route. A screen that comes back into view shows what it had and reads again; `fresh` waits instead. With `keepsLast`, the last answer stays up while the input changes. */
export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled, fresh, keepsLast }: Options & { fresh?: boolean; keepsLast?: boolean } = {},
) {
  const visit = useId()
  const { data, error, refetch, isPlaceholderData } = useQuery({
    placeholderData: keepsLast ? keepPreviousData : undefined,
    ...reading(route, input, fresh ? visit : undefined),
    subscribed: useIsFocused(),

    enabled,
  })
  return {
    data: withdrawn(error) ? undefined : data,
    outdated: isPlaceholderData,
    error,
    ...failure(error, refetch),
  }
}

/** Starts a read that `useRead` is about to ask for. */
export function readAhead<R extends Route>(route: R, input: RouteInput<R>): void {
  void cache.prefetchQuery(reading(route, input))
}

function reading<R extends Route>(route: R, input: RouteInput<R>, visit?: string) {
  return { queryKey: [route.path, input, visit], queryFn: () => readOrRecall(route, input) }
}

const JOIN = { cancelRefetch: false }

type ItemOf<R extends Route> = RouteResult<R> extends Page<infer Item> ? Item : never

/**
 * Reads a list page by page, or all of it with `whole`. The last rows stay up while a filter changes. A list of
 * thousands is `windowed`: only the pages around the reader are kept, and read again after a change.
 */
export function useList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled, whole = false, windowed = false }: Options & { whole?: boolean; windowed?: boolean } = {},
) {
  const queryKey = [route.path, input, { whole, windowed }]
  const {
    data,
    error,
    refetch,
    hasNextPage,
    hasPreviousPage,
    isFetching,
    isRefetching,
    isPlaceholderData,
    fetchNextPage,
    fetchPreviousPage,
  } = useInfiniteQuery<Page<ItemOf<R>>, Error, Pages<ItemOf<R>>, QueryKey, Place>({
    queryKey,
    async queryFn({ pageParam: { cursor } }) {
      const query = { limit: whole ? MAX_PAGE_SIZE : undefined, ...(input.query as object), cursor }
      return (await readOrRecall(route, { ...input, query } as RouteInput<R>)) as Page<ItemOf<R>>
    },
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor: cursor }, _pages, previous) => (cursor ? { cursor, previous } : null),
    getPreviousPageParam: (_page, _pages, { previous }) => previous,
    maxPages: windowed ? PAGES_IN_WINDOW : undefined,
    // Sharing compares pages by rank, so it would copy every row each time the window slides.
    structuralSharing: !windowed,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),

    enabled,
  })
  const wantsMore = whole && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (wantsMore) void fetchNextPage()
  }, [wantsMore, fetchNextPage, data])
  const items = useMemo(() => data && rowsOf(data), [data])

  // The list asks only once at each end, so a read that is under way is waited for, not taken as the answer.
  async function loadMore() {
    if (isRefetching) await refetch(JOIN)
    await fetchNextPage(JOIN)
  }

  async function loadEarlier() {
    if (isRefetching) await refetch(JOIN)
    const { data: joined } = await fetchPreviousPage(JOIN)
    if (joined && !firstPagesMeet(joined)) await refetch()
  }

  return {
    name: useListName(queryKey),
    items: withdrawn(error) ? undefined : items,
    total: data?.pages[0]?.total,
    totalCapped: data?.pages[0]?.totalCapped ?? false,
    /** The rows shown are still those of the previous filter. */
    outdated: isPlaceholderData,
    hasMore: Boolean(data?.pages.at(-1)?.nextCursor),
    hasEarlier: hasPreviousPage,
    loadMore: () => void (hasNextPage && loadMore()),
    loadEarlier: () => void (hasPreviousPage && loadEarlier()),
    sliding: windowed && data?.pages.length === PAGES_IN_WINDOW,
    ...failure(error, refetch),
  }
}

// What the user may no longer see must not stay on screen from the cache.
function withdrawn(error: Error | null): boolean {
  return error instanceof Refusal && ['not_found', 'not_allowed'].includes(error.problem.code)
}

function failure(error: Error | null, refetch: () => Promise<unknown>) {
  return { failure: error && errorText(error), retry: withdrawn(error) ? undefined : () => void refetch() }
}
