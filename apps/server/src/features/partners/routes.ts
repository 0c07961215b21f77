import * as routes from '@crm/domain/partners/contract'
import { read, write } from '../../http/endpoint.ts'
import { commissionTotals, exportCommissions, findCommissions, payCommission } from './commissions.ts'
import { kitEndpoints } from './kit.ts'
import { allotUnits, projectPartners, setCommissionRate } from './network.ts'

export const partnerEndpoints = [
  ...kitEndpoints,
  write(routes.allotUnits, { change: (tx, { body }) => allotUnits(tx, body) }),
  read(routes.listProjectPartners, async (context, { params }) => ({
    partners: await projectPartners(context, params.id),
  })),
  write(routes.setCommissionRate, {
    change: (tx, { params, body }) => setCommissionRate(tx, params.id, body),
  }),
  read(routes.listCommissions, (context, { query }) => findCommissions(context, query)),
  read(routes.getCommissionTotals, (context, { query }) => commissionTotals(context, query)),
  read(routes.exportCommissions, (context, { query }) => exportCommissions(context, query)),
  write(routes.payCommission, {
    change: (tx, { params, body }) => payCommission(tx, params.id, body.paidOn),
  }),
]
