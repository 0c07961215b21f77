import type { Page } from '@crm/domain/route'
import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query'
import { useEffect } from 'react'
import { cache } from './cache'

export const PAGES_IN_WINDOW = 8

/** Where a page starts. The server's cursors only go forward, so each remembers the way back. */
export interface Place {
  cursor: string | null
  previous?: Place
}

export type Pages<Item> = InfiniteData<Page<Item>, Place>

/** Pages that were read at different times may share a row. */
export function rowsOf<Item>({ pages }: Pages<Item>): Item[] {
  const rows = pages.flatMap(({ items }) => items)
  return [...new Map(rows.map((row) => [(row as { id?: string }).id ?? row, row])).values()]
}

/** False when rows came or went in a page while it was out of the window. */
export function firstPagesMeet({ pages, pageParams }: Pages<unknown>): boolean {
  return pages[0]?.nextCursor === pageParams[1]?.cursor
}

/** Names a list and its filters. One that is left far down is forgotten, so that it opens at its start again. */
export function useListName(queryKey: QueryKey): string {
  const name = hashKey(queryKey)
  useEffect(
    () => () =>
      cache.removeQueries({
        predicate: ({ queryHash, state }) =>
          queryHash === name && Boolean((state.data as Pages<unknown> | undefined)?.pageParams[0]?.previous),
      }),
    [name],
  )
  return name
}
