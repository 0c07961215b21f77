import * as routes from '@crm/domain/reports/contract'
import { read } from '../../http/endpoint.ts'
import { exportPresales } from './export-presales.ts'
import { presalesOf } from './presales.ts'
import { salesReport } from './sales-report.ts'

export const reportEndpoints = [
  read(routes.getSalesReport, (context, { query }) => salesReport(context, query)),
  read(routes.getPresales, (context, { params, query }) => presalesOf(context, params.id, query.on)),
  read(routes.exportPresales, (context, { params, query }) => exportPresales(context, params.id, query)),
]
