import { isTeam } from '@crm/domain/accounts/roles'
import type { Query } from '@crm/domain/route'
import type * as routes from '@crm/domain/spreadsheets/export-contract'
import { pricePerM2 } from '@crm/domain/stock/prices'
import { isAnnex } from '@crm/domain/stock/units'
import { type InferResult, sql } from 'kysely'
import type { Context, Reader } from '../../access/actor.ts'
import { sorted } from '../../platform/database/paginate.ts'
import { filteredUnits, unitOrder, unitSummaries } from '../stock/find-units.ts'
import { type Export, exportRows } from './export-rows.ts'
import { orientationLabel, statusLabels, typeLabel } from './labels.ts'

export function exportUnits(context: Context, query: Query<typeof routes.exportUnits>) {
  return exportRows(context, query, sheet, rowsOf(context, query))
}

function rowsOf(reader: Reader, query: Query<typeof routes.exportUnits>) {
  return unitSummaries(reader, filteredUnits(reader, query))
    .select([
      sql<string | null>`(select lot from units as home where id = units.home_id)`.as('home'),
      sql<string | null>`case when ${sql.lit(isTeam(reader.actor))} then withheld_reason end`.as('reason'),
    ])
    .$call((found) => sorted(found, unitOrder(query)))
}

// The import knows each of these headings, but the price per m².
const sheet: Export<InferResult<ReturnType<typeof rowsOf>>[number]> = {
  name: { en: 'Stock', fr: 'Stock' },
  columns: [
    { en: 'Lot', fr: 'Lot', value: (unit) => unit.lot },
    { en: 'Project', fr: 'Programme', value: (unit) => unit.projectName },
    { en: 'Building', fr: 'Bâtiment', value: (unit) => unit.building },
    { en: 'Type', fr: 'Type', value: typeLabel },
    { en: 'Floor', fr: 'Étage', kind: 'number', value: (unit) => unit.floor },
    { en: 'Surface (m²)', fr: 'Surface (m²)', kind: 'number', value: (unit) => unit.surfaceM2 },
    { en: 'Outdoor (m²)', fr: 'Extérieur (m²)', kind: 'number', value: (unit) => unit.outdoorM2 },
    { en: 'Facing', fr: 'Exposition', value: orientationLabel },
    { en: 'Price with VAT', fr: 'Prix TTC', kind: 'money', value: (unit) => unit.price },
    { en: 'VAT (%)', fr: 'TVA (%)', kind: 'number', value: (unit) => unit.vatRate },
    {
      en: 'Price per m²',
      fr: 'Prix au m²',
      kind: 'money',
      value: (unit) => (isAnnex(unit.type) ? null : pricePerM2(unit)),
    },
    { en: 'Status', fr: 'Statut', value: (unit, language) => statusLabels[unit.status][language] },
    { en: 'Attached to', fr: 'Rattaché à', value: (unit) => unit.home },
    { en: 'Reason', fr: 'Motif', value: (unit) => unit.reason },
  ],
}
