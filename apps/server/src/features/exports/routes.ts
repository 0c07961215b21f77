import * as routes from '@crm/domain/spreadsheets/export-contract'
import { getPriceList, getUnitSheet } from '@crm/domain/stock/price-contract'
import { read } from '../../http/endpoint.ts'
import { exportContacts } from './export-contacts.ts'
import { exportSales } from './export-sales.ts'
import { exportUnits } from './export-units.ts'
import { printPriceList, printUnitSheet } from './printouts.ts'

export const exportEndpoints = [
  read(routes.exportUnits, (context, { query }) => exportUnits(context, query)),
  read(routes.exportContacts, (context, { query }) => exportContacts(context, query)),
  read(routes.exportSales, (context, { query }) => exportSales(context, query)),
  read(getPriceList, (context, { params, query }) => printPriceList(context, params.id, query.language)),
  read(getUnitSheet, (context, { params, query }) => printUnitSheet(context, params.id, query.language)),
]
