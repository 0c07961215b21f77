import type { ConsentChannel } from '@crm/domain/privacy/consent'
import type { Consent } from '@crm/domain/privacy/contract'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import type { Tone } from '../../ui/theme'

export function channelLabel(channel: ConsentChannel): string {
  return { calls: t`Sales calls`, marketingMail: t`Marketing mail` }[channel]
}

export function consentState(consent: Consent | undefined): { tone: Tone; title: string; text?: string } {
  if (!consent) return { tone: 'grey', title: t`No consent recorded` }
  const { givenOn, source, endsOn, withdrawnOn, valid } = consent
  // With its year: an end often falls on the same day as the consent, a year on.
  const day = currentFormats().longDay(withdrawnOn ?? endsOn ?? givenOn)
  const text = `${source} · ${shortDay(givenOn)}`
  if (withdrawnOn) return { tone: 'red', title: t`Consent withdrawn ${day}`, text }
  if (!valid) return { tone: 'amber', title: t`Consent ended ${day}`, text }
  return { tone: 'green', title: endsOn ? t`Agreed until ${day}` : t`Agreed, with no end`, text }
}
