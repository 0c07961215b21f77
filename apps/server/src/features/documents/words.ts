import type { MaritalStatus } from '@crm/domain/contacts/contract'
import type { Language } from '@crm/domain/fields'
import type { Financing } from '@crm/domain/sales/steps'
import type { CompassPoint, UnitType } from '@crm/domain/stock/units'

interface Words {
  types: Partial<Record<UnitType, string>>
  compass: Record<CompassPoint, string>
  marital: Record<MaritalStatus, string>
  financing: Record<Financing, string>
  groundFloor: string
  included: string
  draft: string
  draftName: string
  sample: string
}

/** How documents word the values that are stored as codes. */
export const words: Record<Language, Words> = {
  en: {
    types: { studio: 'Studio', house: 'House', parking: 'Parking', cellar: 'Cellar' },
    compass: {
      north: 'north',
      'north-east': 'north-east',
      east: 'east',
      'south-east': 'south-east',
      south: 'south',
      'south-west': 'south-west',
      west: 'west',
      'north-west': 'north-west',
    },
    marital: {
      single: 'single',
      married: 'married',
      civilUnion: 'in a civil union',
      divorced: 'divorced',
      widowed: 'widowed',
    },
    financing: { cash: 'cash', loan: 'loan' },
    groundFloor: 'Ground',
    included: 'Included',
    draft: 'DRAFT · Legal details or annexes are missing. Not for signature.',
    draftName: 'draft',
    sample: 'PREVIEW · Made-up buyers, lots and prices',
  },
  fr: {
    types: { studio: 'Studio', house: 'Maison', parking: 'Parking', cellar: 'Cave' },
    compass: {
      north: 'nord',
      'north-east': 'nord-est',
      east: 'est',
      'south-east': 'sud-est',
      south: 'sud',
      'south-west': 'sud-ouest',
      west: 'ouest',
      'north-west': 'nord-ouest',
    },
    marital: {
      single: 'célibataire',
      married: 'marié(e)',
      civilUnion: 'pacsé(e)',
      divorced: 'divorcé(e)',
      widowed: 'veuf ou veuve',
    },
    financing: { cash: 'comptant', loan: 'prêt' },
    groundFloor: 'RDC',
    included: 'Inclus',
    draft: 'PROJET · Des mentions légales ou des annexes manquent. Ne pas signer.',
    draftName: 'projet',
    sample: 'APERÇU · Acquéreurs, lots et prix fictifs',
  },
}
