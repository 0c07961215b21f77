import type { LegalDetail } from '@crm/domain/french-law/contract-details'
import { pricePerM2 } from '@crm/domain/stock/prices'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { isAnnex, type UnitStatus, type UnitType } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import type { Tone } from '../../ui/theme'

export function unitTypeLabel(type: UnitType): string {
  const named: Partial<Record<UnitType, string>> = {
    studio: t`Studio`,
    house: t`House`,
    parking: t`Parking`,
    cellar: t`Cellar`,
  }
  return named[type] ?? type
}

export function unitStatusLabel(status: UnitStatus): string {
  return {
    available: t`Available`,
    optioned: t`Optioned`,
    reserved: t`Reserved`,
    sold: t`Sold`,
    delivered: t`Delivered`,
    withheld: t`Withheld`,
  }[status]
}

export const unitStatusTone: Record<UnitStatus, Tone> = {
  available: 'green',
  optioned: 'amber',
  reserved: 'blue',
  sold: 'grey',
  delivered: 'grey',
  withheld: 'grey',
}

export function legalDetailLabel(detail: LegalDetail): string {
  return {
    address: t`Address`,
    postcode: t`Postcode`,
    sellingCompany: t`Selling company`,
    notary: t`Notary`,
    escrowHolder: t`Escrow holder`,
    completionGuarantor: t`Completion guarantor`,
    mediator: t`Consumer mediator`,
    annexes: t`Annexes`,
  }[detail]
}

/** A compass point is translated, and any other text is shown as it was entered. */
export function orientationLabel(orientation: string): string {
  const points = new Map([
    ['north', t`North`],
    ['north-east', t`North-east`],
    ['east', t`East`],
    ['south-east', t`South-east`],
    ['south', t`South`],
    ['south-west', t`South-west`],
    ['west', t`West`],
    ['north-west', t`North-west`],
  ])
  return points.get(orientation) ?? orientation
}

export function floorLabel(floor: number): string {
  return floor === 0 ? t`Ground floor` : t`Floor ${floor}`
}

/** For a place that already says “Floor”. */
export function floorNumber(floor: number): string {
  return floor === 0 ? t`Ground` : String(floor)
}

/** `T4 · 82 m²`. A parking may have no surface. */
export function typeAndSurface({ type, surfaceM2 }: Pick<UnitSummary, 'type' | 'surfaceM2'>): string {
  const name = unitTypeLabel(type)
  return surfaceM2 > 0 ? `${name} · ${currentFormats().area(surfaceM2)}` : name
}

export function unitPriceLabel({ price, homeId }: Pick<UnitSummary, 'price' | 'homeId'>): string {
  return price === 0 && homeId !== null ? t`Included` : currentFormats().money(price)
}

/** `€4,762/m²`. A parking or a cellar has none. */
export function perM2Label(unit: { type?: UnitType; price: number; surfaceM2: number }): string {
  const cents = unit.type && isAnnex(unit.type) ? null : pricePerM2(unit)
  return cents === null ? '' : `${currentFormats().money(cents)}/m²`
}

/** A letter or a number needs the word before it; a name such as “Les Tilleuls” does not. */
export function buildingLabel(building: string): string {
  return building.length <= 3 ? t`Building ${building}` : building
}

export function unitStandingLabel({ status, allotted }: UnitSummary): string {
  return allotted && status === 'available' ? t`Allotted` : unitStatusLabel(status)
}
