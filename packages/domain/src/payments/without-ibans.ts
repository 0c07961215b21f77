import { getCountrySpecifications, isValidIBAN } from 'ibantools'

const GAP = '[\\s.-]{0,3}'

const shapes = Object.entries(getCountrySpecifications()).flatMap(([country, { chars }]) =>
  chars ? `${country}${GAP}\\d\\d(?:${GAP}[A-Z\\d]){${chars - 4}}` : [],
)
// It looks ahead, so that words of the same shape, such as "de 12 mois", cannot hide an IBAN that follows.
const IBAN_SHAPE = new RegExp(`(?=(${shapes.join('|')}))`, 'gi')

/** For typed text that goes by mail, since buyers are told to take any mail with an IBAN for a forgery. */
export function withoutIbans(text: string): string {
  return Array.from(text.matchAll(IBAN_SHAPE), ([, found = '']) => found)
    .filter((found) => isValidIBAN(found.replace(/\W/g, '').toUpperCase()))
    .reduce((rest, iban) => rest.replace(iban, '[…]'), text)
}
