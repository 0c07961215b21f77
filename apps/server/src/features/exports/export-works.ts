import { formats } from '@crm/domain/format'
import type { exportSnags as snagsRoute, SnagStatus, Trade } from '@crm/domain/handover/snag-contract'
import type { Query } from '@crm/domain/route'
import type { ExportQuery } from '@crm/domain/spreadsheets/export-query'
import type { InferResult } from 'kysely'
import type { Context } from '../../access/actor.ts'
import { sorted } from '../../platform/database/paginate.ts'
import { filteredSnags, SNAG_ORDER } from '../handover/snags.ts'
import { projectPayments } from '../payments/statements.ts'
import { type Export, exportItems, exportRows, type Wording } from './export-rows.ts'

export async function exportPayments(context: Context, projectId: string, query: ExportQuery) {
  return exportItems(context, query, paymentsSheet, (await projectPayments(context, projectId)).sales)
}

export function exportSnags(context: Context, query: Query<typeof snagsRoute>) {
  return exportRows(context, query, snagsSheet, sorted(filteredSnags(context, query), SNAG_ORDER))
}

const paymentsSheet: Export<Awaited<ReturnType<typeof projectPayments>>['sales'][number]> = {
  name: { en: 'Payments', fr: 'Règlements' },
  columns: [
    { en: 'Lot', fr: 'Lot', value: (sale) => sale.lot },
    { en: 'Buyers', fr: 'Acquéreurs', value: (sale, language) => formats[language].list(sale.buyers) },
    { en: 'Price', fr: 'Prix', kind: 'money', value: (sale) => sale.price },
    { en: 'Called', fr: 'Appelé', kind: 'money', value: (sale) => sale.called },
    { en: 'Paid', fr: 'Réglé', kind: 'money', value: (sale) => sale.paid },
    { en: 'Due', fr: 'Dû', kind: 'money', value: (sale) => sale.due },
    { en: 'Late', fr: 'En retard', kind: 'money', value: (sale) => sale.late },
    { en: 'In escrow', fr: 'Consigné', kind: 'money', value: (sale) => sale.inEscrow },
    { en: 'Late interest', fr: 'Intérêts de retard', kind: 'money', value: (sale) => sale.interest },
  ],
}

const TRADES: Record<Trade, Wording> = {
  painting: { en: 'Painting', fr: 'Peinture' },
  flooring: { en: 'Flooring', fr: 'Sols' },
  joinery: { en: 'Joinery', fr: 'Menuiserie' },
  plumbing: { en: 'Plumbing', fr: 'Plomberie' },
  electricity: { en: 'Electricity', fr: 'Électricité' },
  heating: { en: 'Heating', fr: 'Chauffage' },
  masonry: { en: 'Masonry', fr: 'Gros œuvre' },
  cleaning: { en: 'Cleaning', fr: 'Nettoyage' },
  other: { en: 'Other', fr: 'Autre' },
}

const STATUSES: Record<SnagStatus, Wording> = {
  open: { en: 'Open', fr: 'Ouverte' },
  fixed: { en: 'Fixed', fr: 'Reprise' },
  accepted: { en: 'Accepted', fr: 'Levée' },
}

const snagsSheet: Export<InferResult<ReturnType<typeof filteredSnags>>[number]> = {
  name: { en: 'Snags', fr: 'Réserves' },
  columns: [
    { en: 'Trade', fr: 'Corps d’état', value: (snag, language) => TRADES[snag.trade][language] },
    { en: 'Lot', fr: 'Lot', value: (snag) => snag.lot },
    { en: 'Room', fr: 'Pièce', value: (snag) => snag.room },
    { en: 'Snag', fr: 'Réserve', value: (snag) => snag.text },
    { en: 'Reported on', fr: 'Signalée le', kind: 'day', value: (snag) => snag.reportedOn },
    { en: 'Status', fr: 'État', value: (snag, language) => STATUSES[snag.status][language] },
    { en: 'Since', fr: 'Depuis le', kind: 'day', value: (snag) => snag.statusOn },
    { en: 'Comment', fr: 'Commentaire', value: (snag) => snag.comment },
  ],
}
