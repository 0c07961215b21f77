import { allowedActions, type Person } from '../accounts/roles.ts'
import { type UnitAction, unitActions } from './unit-contract.ts'
import type { UnitStatus } from './units.ts'

interface UnitState {
  status: UnitStatus
  homeId: string | null
  hasHistory: boolean
  option: { userId: string } | null
  allotment?: object | null
  hasWaitingList?: boolean
}

export function actionsOnUnit(person: Person, unit: UnitState): UnitAction[] {
  const admin = person.role === 'admin'
  const soldByItself = person.role !== 'client' && unit.homeId === null
  const open = person.role !== 'staff' || !unit.allotment
  const available = open && unit.status === 'available'
  return allowedActions(unitActions, {
    placeOption: soldByItself && available,
    reserve: soldByItself && (available || unit.option?.userId === person.id),
    queue:
      soldByItself && open && unit.hasWaitingList === true && ['optioned', 'reserved'].includes(unit.status),
    edit: admin,
    delete: admin && !unit.hasHistory,
  })
}
