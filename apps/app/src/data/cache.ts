import { focusManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { isOffline } from '../platform/connectivity'
import { Unreachable } from './transport'

/** What the signed-in user has read. It is shown at once, checked again, and wiped when the user changes. */
export const cache = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 2000,
      gcTime: 30 * 60_000,
      retry: (failures, error) => error instanceof Unreachable && !isOffline() && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
})

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
