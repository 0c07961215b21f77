import type { FollowUp } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import type { Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { currentFormats } from '../../platform/language'

/** Where the purchase is, and what comes next. */
export function standingOf(
  sale: Sale,
  followUp?: FollowUp,
  signing?: Signing,
): { now: string; next: string } {
  const format = currentFormats()
  const quarter = format.quarter(sale.deliveryQuarter)
  const day = format.longDay(followUp?.deedAppointmentOn ?? sale.plannedDeedOn)
  const signed = t`Your contract is signed`
  switch (sale.nextStep) {
    case 'submitted':
    case 'approved':
    case 'signed':
      return {
        now: t`Your reservation is approved`,
        next: signing
          ? t`Your contract is being signed.`
          : t`Next, you sign the reservation contract. We will tell you when it is ready.`,
      }
    case 'loanOffer':
      return followUp?.loanRefusedOn
        ? { now: t`Your loan was refused`, next: t`Your contact will go through your choices with you.` }
        : {
            now: signed,
            next: t`Next comes your loan, then the deed at the notary’s, which makes you the owner.`,
          }
    case 'notaryDeed':
      return {
        now: sale.step === 'loanOffer' ? t`You have your loan offer` : signed,
        next: t`Next comes the deed at the notary’s, which makes you the owner. It is planned for ${day}.`,
      }
    case 'delivered':
      return { now: t`You are the owner`, next: t`Next come your keys, planned for ${quarter}.` }
    case null:
      return { now: t`You have your keys`, next: t`Your documents and messages stay here.` }
  }
}

/** Empty without the French rules, and once every buyer's period is over. */
export function withdrawalLines({ step, imported }: Sale, { withdrawals }: FollowUp): string[] {
  const running = withdrawals.flatMap(({ name, notice }) => {
    if (!notice || notice.endsOn < today()) return []
    const day = currentFormats().longDay(notice.endsOn)
    return t`${name} may withdraw until ${day}.`
  })
  if (running.length > 0) return [...running, t`It costs nothing, and your notice says how.`]
  return step === 'signed' && !imported && withdrawals.some(({ notice }) => !notice)
    ? [t`You will receive a formal notice of your contract. You then have ten days to withdraw, at no cost.`]
    : []
}

/** What became of the deposit of a cancelled purchase. */
export function depositOutcome(sale: Sale, followUp: FollowUp): string | undefined {
  if (!followUp.depositReceivedOn || sale.deposit === 0) return undefined
  const { money, longDay } = currentFormats()
  const deposit = money(sale.deposit)
  if (followUp.depositForfeitedOn) return t`The seller has kept your deposit of ${deposit}.`
  if (!followUp.depositRefundedOn)
    return t`Your deposit of ${deposit} is still held. Your contact can tell you what happens to it.`
  const day = longDay(followUp.depositRefundedOn)
  return t`Your deposit of ${deposit} was refunded on ${day}.`
}
