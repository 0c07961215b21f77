import { Refusal } from '@crm/domain/errors'
import { MAX_PAGE_SIZE, type Page, type Route } from '@crm/domain/route'
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect, useId, useMemo } from 'react'
import { errorText } from './error-text'
import { readOrRecall } from './offline/read'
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
    queryKey: [route.path, input, fresh && visit],
    queryFn: () => readOrRecall(route, input),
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

type ItemOf<R extends Route> = RouteResult<R> extends Page<infer Item> ? Item : never

/** Reads a list page by page, or all of it with `whole`. The last rows stay up while a filter changes. */
export function useList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled, whole = false }: Options & { whole?: boolean } = {},
) {
  const { data, error, refetch, hasNextPage, isFetching, isPlaceholderData, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [route.path, input, { whole }],
      async queryFn({ pageParam: cursor }) {
        const query = { limit: whole ? MAX_PAGE_SIZE : undefined, ...(input.query as object), cursor }
        return (await readOrRecall(route, { ...input, query } as RouteInput<R>)) as Page<ItemOf<R>>
      },
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      subscribed: useIsFocused(),

      enabled,
    })
  const canLoadMore = hasNextPage && !isFetching
  const wantsMore = whole && canLoadMore && !error
  useEffect(() => {
    if (wantsMore) void fetchNextPage()
  }, [wantsMore, fetchNextPage, data])
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data])

  return {
    items: withdrawn(error) ? undefined : items,
    total: data?.pages[0]?.total,
    totalCapped: data?.pages[0]?.totalCapped ?? false,
    /** The rows shown are still those of the previous filter. */
    outdated: isPlaceholderData,
    hasMore: hasNextPage,
    loadMore: () => void (canLoadMore && fetchNextPage()),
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
