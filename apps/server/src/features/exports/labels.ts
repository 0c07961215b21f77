import type { Language } from '@crm/domain/fields'
import type { SaleStep } from '@crm/domain/sales/steps'
import { compassPoints, type UnitStatus, type UnitType } from '@crm/domain/stock/units'
import { words } from '../documents/words.ts'
import type { Wording } from './export-rows.ts'

export const statusLabels: Record<UnitStatus, Wording> = {
  available: { en: 'Available', fr: 'Disponible' },
  optioned: { en: 'Optioned', fr: 'Sous option' },
  reserved: { en: 'Reserved', fr: 'Réservé' },
  sold: { en: 'Sold', fr: 'Vendu' },
  delivered: { en: 'Delivered', fr: 'Livré' },
  withheld: { en: 'Withheld', fr: 'Retiré' },
}

export const stepLabels: Record<SaleStep, Wording> = {
  submitted: { en: 'Submitted', fr: 'Soumise' },
  approved: { en: 'Approved', fr: 'Validée' },
  signed: { en: 'Signed', fr: 'Signée' },
  loanOffer: { en: 'Loan offer', fr: 'Offre de prêt' },
  notaryDeed: { en: 'Notary deed', fr: 'Actée' },
  delivered: { en: 'Delivered', fr: 'Livrée' },
  cancelled: { en: 'Cancelled', fr: 'Annulée' },
}

export function typeLabel({ type }: { type: UnitType }, language: Language): string {
  return words[language].types[type] ?? type
}

export function orientationLabel(
  { orientation }: { orientation: string | null },
  language: Language,
): string | null {
  const point = compassPoints.find((known) => known === orientation)
  return point ? words[language].compass[point] : orientation
}
