import type { FundCall } from '@crm/domain/payments/contract'
import { t } from '@lingui/core/macro'
import { shortDay } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import { Chip } from '../../ui/chip'
import type { Tone } from '../../ui/theme'
import { lateness } from '../sales/due'
import { Entry } from './entry'
import { SaveDocumentButton } from './save-document-button'

export function CallEntry({ call }: { call: FundCall }) {
  const { money } = currentFormats()
  const { number, documentId } = call
  const [left, interest] = [money(call.due), money(call.interest)]
  const name = t`Call no. ${number}`
  return (
    <Entry
      title={call.stageName}
      details={[
        name,
        shortDay(call.issuedOn),
        shareOfPrice(call),
        call.paid > 0 && call.due > 0 && t`${left} left to pay`,
        call.interest > 0 && t`${interest} of late interest`,
      ]}
      amount={call.amount}
      struck={call.voided}
      chip={<Chip {...standingOf(call)} />}
      action={documentId !== null && <SaveDocumentButton id={documentId} name={name} />}
    />
  )
}

export function shareOfPrice({ cumulativePercent }: Pick<FundCall, 'cumulativePercent'>): string {
  const share = currentFormats().percent(cumulativePercent)
  return t`${share} in all`
}

function standingOf({ voided, amount, paid, due, dueOn }: FundCall): { label: string; tone: Tone } {
  if (voided) return { label: t`Void`, tone: 'grey' }
  if (paid === amount) return { label: t`Paid`, tone: 'green' }
  if (due === 0) return { label: t`In escrow`, tone: 'blue' }
  if (dueOn === null) return { label: t`Due with the keys`, tone: 'amber' }
  const [late, day] = [lateness(dueOn), shortDay(dueOn)]
  return late ? { label: late, tone: 'red' } : { label: t`Due ${day}`, tone: 'amber' }
}
