import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

// Overseas France dials ten-digit national numbers too, but under its own country codes.
// 06 39 98 is the mainland's range for fiction, not Mayotte's.
const OVERSEAS = Object.entries({
  '+262': /^(26[239]|69[23]|639(?!98))/,
  '+590': /^(590|69[01])/,
  '+594': /^(594|694)/,
  '+596': /^(596|69[67])/,
})

/** The number in E.164, read as French unless it has a country code, or null if it is no phone number. */
export function normalizePhone(typed: string): string | null {
  // A pasted number comes wrapped in invisible marks of direction.
  const phone = parsePhoneNumberFromString(typed.replace(/\p{Format}/gu, '').trim(), {
    defaultCountry: 'FR',
    extract: false,
  })
  if (!phone?.isPossible()) return null
  const overseas =
    phone.countryCallingCode === '33' && OVERSEAS.find(([, prefix]) => prefix.test(phone.nationalNumber))
  return overseas ? overseas[0] + phone.nationalNumber : phone.number
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164)
  if (!phone) return e164
  return phone.countryCallingCode === '33' ? phone.formatNational() : phone.formatInternational()
}
