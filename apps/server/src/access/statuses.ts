// Options and registrations end on time, not when a job gets to them: every read derives their status here.
import type { OptionStatus } from '@crm/domain/options/policy'
import type { RegistrationStatus } from '@crm/domain/registrations/contract'
import type { UnitStatus } from '@crm/domain/stock/units'
import { sql } from 'kysely'

export function unitStatus(now: Date) {
  return sql<UnitStatus>`(case
    when units.hold is null or units.held_until <= ${now}
      then case when units.withheld then 'withheld' else 'available' end
    when units.hold in ('option', 'pending') then 'optioned'
    else units.hold
  end)`
}

export function optionStatus(now: Date) {
  return sql<OptionStatus>`(case
    when options.status = 'active' and options.expires_at <= ${now} then 'expired' else options.status
  end)`
}

export function registrationStatus(now: Date) {
  return sql<RegistrationStatus>`(case
    when registrations.status = 'accepted' and registrations.expires_at <= ${now} then 'expired'
    else registrations.status
  end)`
}
