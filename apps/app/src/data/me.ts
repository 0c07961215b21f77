import type { Me } from '@crm/domain/accounts/session-contract'
import { createContext, use } from 'react'

export const MeContext = createContext<Me | null>(null)

/** The signed-in user, for screens that need one. */
export function useMe(): Me {
  const me = use(MeContext)
  if (!me) throw new Error('This screen is only for signed-in users')
  return me
}
