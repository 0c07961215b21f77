import { ADMINS, type Role, SELLERS, TEAM } from '@crm/domain/accounts/roles'
import type { Readers } from '../platform/signals.ts'
import type { Actor } from './actor.ts'

const ROLES: Record<NonNullable<Readers['roles']>, readonly Role[]> = {
  admins: ADMINS,
  team: TEAM,
  sellers: SELLERS,
}

/** For a project of the actor's own organization. */
export function reachesProject({ projectIds }: Actor, projectId: string): boolean {
  return projectIds?.includes(projectId) ?? true
}

export function isAmong(actor: Actor, { roles, projectId, userIds }: Readers): boolean {
  if (userIds?.includes(actor.id)) return true
  return (
    roles !== undefined &&
    ROLES[roles].includes(actor.role) &&
    (!projectId || reachesProject(actor, projectId))
  )
}
