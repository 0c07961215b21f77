import { getHandover } from '@crm/domain/handover/contract'
import { listSnags } from '@crm/domain/handover/snag-contract'
import { getStatement } from '@crm/domain/payments/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { useRead } from '../../data/queries'
import { isDeeded } from '../sales/deeded'
import { worksTasksOf } from './works-tasks'

export function useWorksTasks(sale: Sale) {
  const [params, enabled] = [{ id: sale.id }, isDeeded(sale)]
  const statement = useRead(getStatement, { params }, { enabled })
  const handover = useRead(getHandover, { params }, { enabled })
  const fixed = useRead(listSnags, { query: { saleId: sale.id, status: ['fixed'], limit: 1 } }, { enabled })
  const tasks =
    statement.data &&
    handover.data &&
    fixed.data &&
    worksTasksOf({ calls: statement.data.calls, handover: handover.data, repairs: fixed.data.total })
  return { tasks: enabled ? tasks : [], reads: [statement, handover, fixed] }
}
