import { allowedActions, type Person } from '../accounts/roles.ts'

export const optionStatuses = ['active', 'expired', 'released', 'converted'] as const
export type OptionStatus = (typeof optionStatuses)[number]

export const optionActions = ['release', 'extend', 'handOver'] as const
export type OptionAction = (typeof optionActions)[number]

export function actionsOnOption(
  person: Person,
  option: { userId: string; status: OptionStatus },
): OptionAction[] {
  if (option.status !== 'active') return []
  const admin = person.role === 'admin'
  const holder = option.userId === person.id
  return allowedActions(optionActions, { release: admin || holder, extend: admin, handOver: admin || holder })
}
