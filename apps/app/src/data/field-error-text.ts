import type { FieldError } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'

// Larger bounds are amounts in cents or guards against typing slips, and would only confuse.
const LARGEST_USEFUL_LIMIT = 10_000

export function fieldErrorText({ code, limit = 0 }: FieldError): string {
  switch (code) {
    case 'required':
      return t`This is required.`
    case 'invalid':
      return t`This is not a valid value.`
    case 'too_short':
      return t`Use at least ${limit} characters.`
    case 'too_long':
      return t`Use at most ${limit} characters.`
    case 'too_small':
      return t`The minimum is ${limit}.`
    case 'too_large':
      return limit > LARGEST_USEFUL_LIMIT ? t`This is too large.` : t`The maximum is ${limit}.`
    case 'email_invalid':
      return t`Enter an address like name@example.com.`
    case 'phone_invalid':
      return t`Enter a number like 06 39 98 12 34, or start with the country code.`
    case 'email_or_phone_required':
      return t`Give an e-mail or a phone number.`
    case 'siren_invalid':
      return t`A SIREN has nine digits.`
    case 'time_zone_invalid':
      return t`Enter a zone like Europe/Paris or Indian/Reunion.`
    case 'date_in_past':
      return t`Choose today or a later day.`
    case 'date_in_future':
      return t`Choose today or an earlier day.`
    case 'date_too_early':
      return t`This day is earlier than the one that it follows.`
    case 'iban_invalid':
      return t`This is not a valid IBAN. Check each character.`
    case 'repeated':
      return t`The same one is listed twice.`
  }
}
