// Values as people type them, in a form or in a spreadsheet. Each parser gives null for what it cannot read.
import { parseCents } from '../money.ts'
import { fold } from '../search-text.ts'

/** `62.350` is sixty-two to some and sixty-two thousand to others. */
export const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}(?![\d.,])/

/** `44 12` or `44 m² 50`: digits that are apart, and not as thousands are. */
const TWO_NUMBERS = /\d\s+(?!\d{3}(?!\d))\d|[.,]\d+\s+\d|\d *\n\s*\d|(m²|m2|%)\s*\d/i

/** A surface or a rate, to two decimals: `24,50 m²`, `1,200.5`, `5,5 %`. */
export function parseDecimal(typed: string): number | null {
  const bare = typed.replace(/\s|m²|m2|sqm|%/gi, '')
  if (TWO_NUMBERS.test(typed) || TWO_READINGS.test(bare) || !/^[\d.,'’]+$/.test(bare)) return null
  // A spreadsheet's formula leaves many decimals.
  const hundredths = /^\d+[.,]\d+$/.test(bare)
    ? Math.round(Number(`${bare.replace(',', '.')}e2`))
    : parseCents(bare)
  return hundredths === null ? null : hundredths / 100
}

const GROUND = /^(rdc|rc|rdj|rez(dechaussee|dejardin)?|ground|gf?)$/
const BASEMENT = /^(?:ss|soussol|basement)(\d?)$/
const NUMBERED = /^[rn]?(\d{1,3})(?:e|er|ere|eme|ieme|nd|nde|st|rd|th)?$/
const ORDINALS = [
  'premier first',
  'deuxieme second',
  'troisieme third',
  'quatrieme fourth',
  'cinquieme fifth',
]

/** `RDC`, `R+1`, `1er`, `3ème étage`, `-1`, `sous-sol`. */
export function parseFloor(typed: string): number | null {
  // A duplex on `1+2` is not on the twelfth floor.
  if (/\d[\s+]+\d/.test(typed)) return null
  const signed = fold(typed).replace(/[.,]0+$|etage|niveau|floor|level|[\s+]|\.(?!\d)/g, '')
  const below = /^[rn]?[-−–]\d/.test(signed)
  const text = signed.replace(/(?<!\d)[-−–]/g, '')
  if (GROUND.test(text)) return 0
  const depth = BASEMENT.exec(text)?.[1]
  if (depth !== undefined) return 0 - Number(depth || 1)
  const number = NUMBERED.exec(text)?.[1]
  if (number !== undefined) return below ? 0 - Number(number) : Number(number)
  return ORDINALS.findIndex((names) => names.split(' ').includes(text)) + 1 || null
}
