// Options and registrations end on time, not when a job gets to them: every read derives their status here.
import type { OptionStatus } from '@crm/domain/options/policy'
import type { RegistrationStatus } from '@crm/domain/registrations/contract'
import type { SigningStatus } from '@crm/domain/signatures/contract'
import type { UnitStatus } from '@crm/domain/stock/units'
import { sql } from 'kysely'

/** A lapsed option with a queue behind it is about to pass to the next client, so its unit is never available. */
export function unitStatus(now: Date) {
  return sql<UnitStatus>`(case
    when units.hold is null or (units.held_until <= ${now} and not units.queued)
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

/** A signing is void once its document or its buyers are replaced, or its sale is past it. */
export const signingStatus = sql<SigningStatus>`(case when signings.status <> 'open' or exists (
  select from documents join sales as sale on sale.id = documents.sale_id
  where documents.id = signings.document_id and not superseded
    and case kind when 'contract' then sale.step = 'approved' else sale.step in ('signed', 'loanOffer') end
    and array(select contact_id from signers where signing_id = signings.id order by 1)
      = array(select contact_id from sale_buyers where sale_id = sale.id order by 1)
) then signings.status else 'void' end)`
