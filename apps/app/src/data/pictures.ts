import type { Route } from '@crm/domain/route'
import { useQuery } from '@tanstack/react-query'
import { addressOf } from '../platform/files'
import { api } from './api'
import type { RouteInput } from './transport'

type FileRoute = Route & { output: 'file' }

/**
 * Fetches a route's file with the user's token, which an image's own request would not carry. The address is
 * null when the file is no picture. It is fetched once for each `version`.
 */
export function usePicture<R extends FileRoute>(
  route: R,
  input: RouteInput<R>,
  { version, enabled }: { version?: string; enabled?: boolean },
) {
  const { data: address, isLoading: loading } = useQuery({
    queryKey: [route.path, input, version],
    async queryFn() {
      const file = await api<FileRoute>(route, input as never)
      return file.contentType.startsWith('image/') ? addressOf(file) : null
    },
    staleTime: 'static',
    enabled,
  })
  return { address, loading }
}
