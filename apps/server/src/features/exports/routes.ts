import { exportSnags as snagsRoute } from '@crm/domain/handover/snag-contract'
import { exportProjectPayments } from '@crm/domain/payments/contract'
import * as routes from '@crm/domain/spreadsheets/export-contract'
import { getPriceList, getUnitSheet } from '@crm/domain/stock/price-contract'
import { read } from '../../http/endpoint.ts'
import { exportContacts } from './export-contacts.ts'
import { exportSales } from './export-sales.ts'
import { exportUnits } from './export-units.ts'
import { exportPayments, exportSnags } from './export-works.ts'
import { printPriceList, printUnitSheet } from './printouts.ts'

export const exportEndpoints = [
  read(routes.exportUnits, (context, { query }) => exportUnits(context, query)),
  read(routes.exportContacts, (context, { query }) => exportContacts(context, query)),
  read(routes.exportSales, (context, { query }) => exportSales(context, query)),
  read(exportProjectPayments, (context, { params, query }) => exportPayments(context, params.id, query)),
  read(snagsRoute, (context, { query }) => exportSnags(context, query)),
  read(getPriceList, (context, { params, query }) => printPriceList(context, params.id, query.language)),
  read(getUnitSheet, (context, { params, query }) => printUnitSheet(context, params.id, query.language)),
]
