import type { Role } from '../accounts/roles.ts'
import { type Audience, audiences } from './contract.ts'

/** The audiences that each role may give an upload, the default first. Each includes its author. */
export const uploadAudiences: Record<Role, readonly [Audience, ...Audience[]]> = {
  admin: audiences,
  staff: audiences,
  partner: ['partner', 'all'],
  client: ['buyer'],
}

export function reaches(audience: Audience, reader: 'partner' | 'buyer'): boolean {
  return audience === reader || audience === 'all'
}
