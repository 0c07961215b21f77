import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min'

// Overseas France dials ten-digit national numbers too, but under its own country codes.
const FRENCH_REGIONS: CountryCode[] = ['FR', 'RE', 'GP', 'MQ', 'GF']
const OVERSEAS_PREFIX = /^(?:26[239]|639|59[046]|69[0-467])/

/** The number in E.164, read as French unless it has a country code, or null if it is no phone number. */
export function normalizePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: 'FR', extract: false })
  if (!phone?.isPossible()) return null
  if (phone.countryCallingCode !== '33' || !OVERSEAS_PREFIX.test(phone.nationalNumber)) return phone.number
  const overseas = FRENCH_REGIONS.map((region) =>
    parsePhoneNumberFromString(`0${phone.nationalNumber}`, region),
  )
  return (overseas.findLast((candidate) => candidate?.isValid()) ?? phone).number
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164)
  if (!phone) return e164
  return phone.countryCallingCode === '33' ? phone.formatNational() : phone.formatInternational()
}
