import { listDeadlines } from '@crm/domain/deadlines/contract'
import { getFollowUp, getNotaryFile } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Landmark from 'lucide-react-native/icons/landmark'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { useFile } from '../../data/actions'
import { useMe } from '../../data/me'
import { useList, useRead } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { Loaded } from '../../ui/states'
import type { FollowedSale } from './followed-sale'
import { LoanRefusalDialog } from './loan-refusal-dialog'
import { depositOutcome, draftDeed, RecordDayDialog } from './record-day-dialog'
import { Line, Subject } from './subject'
import { type Lines, useLines } from './use-lines'
import { WithdrawalSubject } from './withdrawal-subject'

export function FollowUpTab({ sale }: { sale: Sale }) {
  const read = useRead(getFollowUp, { params: { id: sale.id } })
  return <Loaded read={read}>{(followUp) => <Subjects sale={sale} followUp={followUp} />}</Loaded>
}

function Subjects({ sale, followUp }: FollowedSale) {
  const deadlines = useList(listDeadlines, { query: { saleId: sale.id } }, { whole: true })
  const lines = useLines({ sale, followUp }, deadlines.items ?? [])
  return (
    <>
      {followUp.withdrawals.map((buyer) => (
        <WithdrawalSubject key={buyer.contactId} lines={lines} buyer={buyer} />
      ))}
      {sale.deposit > 0 && <Deposit {...lines} />}
      {sale.financing === 'loan' && <Loan {...lines} />}
      {sale.financing === 'cash' && followUp.withdrawals.length > 0 && (
        <Subject icon={HandCoins} title={t`Purchase without a loan`}>
          <Line {...lines.dayLine({ field: 'cashWaiverOn' }, 'cashWaiver')} />
        </Subject>
      )}
      <Notary {...lines} />
      {lines.dialog}
    </>
  )
}

function Deposit({ sale, followUp, cancelled, dayLine }: Lines) {
  const amount = currentFormats().money(sale.deposit)
  return (
    <Subject icon={Landmark} title={t`Deposit of ${amount}`}>
      <Line {...dayLine({ field: 'depositReceivedOn' }, 'deposit', true)} />
      {cancelled && followUp.depositReceivedOn !== null && (
        <Line {...dayLine(depositOutcome(), 'refund', true)} />
      )}
    </Subject>
  )
}

function Loan({ sale, followUp, opening, dayLine, stepLine }: Lines) {
  const awaited = sale.nextStep === 'loanOffer'
  const refused = followUp.loanRefusedOn !== null
  const refusal = dayLine({ field: 'loanRefusedOn' })
  const extend = opening(t`Extend`, (props) => <RecordDayDialog {...props} field="loanConditionUntil" />)
  return (
    <Subject icon={HandCoins} title={t`Loan`}>
      {followUp.loanConditionUntil !== null && (
        <Line {...dayLine({ field: 'loanConditionUntil' })} {...(awaited && { action: extend })} />
      )}
      <Line {...dayLine({ field: 'loanAppliedOn' }, 'loanApplication')} />
      <Line {...stepLine('loanOffer', 'loanOffer')} />
      {followUp.loanOfferOn !== null && <Line {...dayLine({ field: 'loanAcceptedOn' }, 'loanAcceptance')} />}
      {refused && <Line {...refusal} />}
      {awaited && !refused && (
        <Line
          {...refusal}
          label={t`Refusal`}
          action={opening(t`Record`, (props) => (
            <LoanRefusalDialog {...props} />
          ))}
        />
      )}
    </Subject>
  )
}

function Notary({ sale, followUp, dayLine, stepLine }: Lines) {
  const french = useMe().organization.legalRules === 'france'
  const zip = useFile(getNotaryFile)
  const appointment = dayLine({ field: 'deedAppointmentOn' })
  const [day, hour] = [appointment.value, followUp.deedAppointmentTime]
  return (
    <Subject icon={ScrollText} title={t`Notary`}>
      <Line
        label={t`Notary’s file`}
        value={t`Every document, in one zip`}
        action={{
          label: t`Download`,
          pending: zip.pending,
          onPress: () => zip.save({ params: { id: sale.id } }),
        }}
      />
      {french && <Line {...dayLine(draftDeed(), 'draftDeed')} />}
      <Line {...appointment} value={hour ? t`${day} at ${hour}` : day} />
      <Line {...stepLine('notaryDeed', 'deed')} />
    </Subject>
  )
}
