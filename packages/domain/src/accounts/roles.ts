export const roles = ['admin', 'staff', 'partner', 'client'] as const
export type Role = (typeof roles)[number]

export const ADMINS = ['admin'] as const
/** The developer's own people. */
export const TEAM = ['admin', 'staff'] as const
/** Everyone who sells. */
export const SELLERS = ['admin', 'staff', 'partner'] as const
export const TEAM_AND_BUYERS = ['admin', 'staff', 'client'] as const
export const EVERYONE = roles

/** Who is acting, as far as a policy needs to know. */
export interface Person {
  id: string
  role: Role
}

export function isTeam({ role }: Pick<Person, 'role'>): boolean {
  return role === 'admin' || role === 'staff'
}

/** Turns a policy's table of answers into the list of actions that a record carries. */
export function allowedActions<Action extends string>(
  actions: readonly Action[],
  allowed: Record<Action, boolean>,
): Action[] {
  return actions.filter((action) => allowed[action])
}
