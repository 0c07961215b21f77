import { type CompassPoint, homeTypes, type UnitStatus, type UnitType } from '../stock/units.ts'
import { choiceParser, plainWords } from './words.ts'

const ROOMS =
  /^(?:appartement |appart |appt |apartment |flat |duplex )?(?:(?:t|f|type) ?([1-6])|([1-6]) ?(?:p|pces?|pieces?|rooms?|$))(?: ?bis)?(?: [a-z ]+)?$/

const parseOtherType = choiceParser<UnitType & ('studio' | 'house' | 'parking' | 'cellar')>({
  studio: '(studio|studette)( [a-z ]+)?',
  house: '(maison|villa|pavillon|house|townhouse)( .+)?',
  parking: '((place de )?(parking|stationnement)|pkg?|box|garage)( .+)?',
  cellar: '(cave|cellier|cellar)( .+)?',
})

/** `2P`, `F3`, `T1 bis`, `3 pièces`, `T4 duplex`, `Maison T5`. Not `T4 2026`, which is a quarter. */
export function parseUnitType(typed: string): UnitType | null {
  const [, before, after] = ROOMS.exec(plainWords(typed)) ?? []
  return homeTypes.find((type) => type === `T${before ?? after}`) ?? parseOtherType(typed)
}

const [NORTH, EAST, SOUTH, WEST] = [
  '(n|nord|north)',
  '(e|est|east)',
  '(s|sud|south)',
  '(o|w|ouest|west)',
] as const

export const parseCompassPoint = choiceParser<CompassPoint>({
  north: NORTH,
  'north-east': `${NORTH} ?${EAST}`,
  east: EAST,
  'south-east': `${SOUTH} ?${EAST}`,
  south: SOUTH,
  'south-west': `${SOUTH} ?${WEST}`,
  west: WEST,
  'north-west': `${NORTH} ?${WEST}`,
})

export const parseUnitStatus = choiceParser<UnitStatus>({
  available: 'libre|dispo|disponible|a vendre|en vente|(en )?stock|available|free|for sale',
  optioned: '(sous |en |under )?option|optionnee?|optioned|pre ?reservee?',
  reserved: 'reservee?|resa|reservation|signee?|reserved|signed',
  sold: 'vendue?|actee?|acte signe|sold|deeded',
  delivered: 'livree?|delivered',
  withheld:
    'bloquee?|retiree?|gelee?|hors (vente|stock)|indisponible|non disponible|withheld|blocked|unavailable',
})
