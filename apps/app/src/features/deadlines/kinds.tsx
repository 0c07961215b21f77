import { ADMINS, SELLERS } from '@crm/domain/accounts/roles'
import type { Deadline } from '@crm/domain/deadlines/contract'
import type { DeadlineKind } from '@crm/domain/deadlines/kinds'
import { plural, t } from '@lingui/core/macro'
import BadgePercent from 'lucide-react-native/icons/badge-percent'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import CircleX from 'lucide-react-native/icons/circle-x'
import FileCheck from 'lucide-react-native/icons/file-check'
import FileClock from 'lucide-react-native/icons/file-clock'
import FilePen from 'lucide-react-native/icons/file-pen-line'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import KeyRound from 'lucide-react-native/icons/key-round'
import Landmark from 'lucide-react-native/icons/landmark'
import Mail from 'lucide-react-native/icons/mail'
import PenLine from 'lucide-react-native/icons/pen-line'
import Phone from 'lucide-react-native/icons/phone'
import Receipt from 'lucide-react-native/icons/receipt'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Signature from 'lucide-react-native/icons/signature'
import Stamp from 'lucide-react-native/icons/stamp'
import Timer from 'lucide-react-native/icons/timer'
import Undo from 'lucide-react-native/icons/undo-2'
import Wrench from 'lucide-react-native/icons/wrench'
import { shortDay } from '../../data/dates'
import type { Glyph } from '../../ui/icon'
import { LoanRefusalDialog } from '../follow-up/loan-refusal-dialog'
import { NoticeDialog } from '../follow-up/notice-dialog'
import { depositOutcome, draftDeed } from '../follow-up/record-day-dialog'
import { CallDialog } from '../prospects/call-dialog'
import { action, recordDay, recordStep, signing, type TaskAction } from './actions'
import { withFollowUp, withSale } from './loaded-dialog'
import {
  ApprovalDialog,
  CorrectionDialog,
  DiscountDecisionDialog,
  OptionEndDialog,
  PapersDialog,
} from './task-dialogs'
import { FundCallDialog, HandoverDialog, SnagsDialog } from './works-dialogs'

interface Kind {
  icon: Glyph
  title: string
  /** Says more than the due day. A sale's deadlines of such a kind share one line. */
  each?: (deadline: Deadline) => string | null
  /** Buyers' periods that only run out: the line counts down to the last of them. */
  waited?: true
  action?: TaskAction
}

const papers = withSale((props) => <PapersDialog {...props} />)
const approval = withSale((props) => <ApprovalDialog {...props} />)
const correction = withSale((props) => <CorrectionDialog {...props} />)
const handover = withSale((props) => <HandoverDialog {...props} />)
const notice = withFollowUp((props) => <NoticeDialog {...props} contactId={props.task.subjectId ?? ''} />)
const refusal = withFollowUp((props) => <LoanRefusalDialog {...props} />)
const appointment = () => recordDay({ field: 'deedAppointmentOn' }, t`Schedule`)
const named = ({ subject }: Deadline) => subject

function periodEnd({ subject, dueOn }: Deadline): string {
  const [name, day] = [subject ?? '', shortDay(dueOn)]
  return t`${name}: ends ${day}`
}

/** How To do shows each kind of deadline, on a line that stands for `count` of them. */
export const kinds: Record<DeadlineKind, (count: number) => Kind> = {
  optionEnd: () => ({
    icon: Hourglass,
    title: t`Option ending`,
    action: action(t`Decide`, (props) => <OptionEndDialog {...props} />, SELLERS),
  }),
  discountDecision: () => ({
    icon: BadgePercent,
    title: t`Discount to decide`,
    action: action(t`Decide`, (props) => <DiscountDecisionDialog {...props} />, ADMINS),
  }),
  approval: () => ({
    icon: Stamp,
    title: t`Reservation to approve`,
    action: action(t`Review`, approval, ADMINS),
  }),
  correction: () => ({
    icon: FilePen,
    title: t`Reservation to correct`,
    action: action(t`Open`, correction, SELLERS),
  }),
  contract: () => ({ icon: Signature, title: t`Contract to have signed`, action: signing(t`Start`) }),
  signature: () => ({ icon: Signature, title: t`Buyers’ signatures awaited`, action: signing(t`Open`) }),
  countersignature: () => ({
    icon: Signature,
    title: t`Countersignature awaited`,
    action: signing(t`Sign`, ADMINS),
  }),
  withdrawalNotice: () => ({
    icon: Mail,
    title: t`Withdrawal notice to present`,
    action: action(t`Notify`, notice),
  }),
  withdrawalEnd: () => ({ icon: Timer, title: t`Withdrawal period`, each: periodEnd, waited: true }),
  deposit: () => ({
    icon: Landmark,
    title: t`Deposit not received`,
    action: recordDay({ field: 'depositReceivedOn' }),
  }),
  paper: (count) => ({
    icon: FileClock,
    title: plural(count, { one: 'Document awaited', other: '# documents awaited' }),
    each: named,
    action: action(t`Chase`, papers),
  }),
  paperReview: (count) => ({
    icon: FileCheck,
    title: plural(count, { one: 'Document to check', other: '# documents to check' }),
    each: named,
    action: action(t`Review`, papers),
  }),
  cashWaiver: () => ({
    icon: PenLine,
    title: t`Loan waiver awaited`,
    action: recordDay({ field: 'cashWaiverOn' }),
  }),
  loanApplication: () => ({
    icon: HandCoins,
    title: t`Loan application awaited`,
    action: recordDay({ field: 'loanAppliedOn' }),
  }),
  loanOffer: () => ({ icon: HandCoins, title: t`Loan offer awaited`, action: recordStep('loanOffer') }),
  loanRefusal: () => ({ icon: CircleX, title: t`Loan refused`, action: action(t`Decide`, refusal) }),
  loanAcceptance: () => ({
    icon: HandCoins,
    title: t`Loan offer to be accepted`,
    action: recordDay({ field: 'loanAcceptedOn' }),
  }),
  loanLapse: () => ({ icon: CalendarX, title: t`Loan offer lapses before the deed`, action: appointment() }),
  draftDeed: () => ({ icon: ScrollText, title: t`Draft deed to notify`, action: recordDay(draftDeed()) }),
  deed: () => ({ icon: CalendarPlus, title: t`Deed to schedule`, action: appointment() }),
  deedAppointment: () => ({ icon: CalendarClock, title: t`Deed to sign`, action: recordStep('notaryDeed') }),
  fundCall: () => ({
    icon: Receipt,
    title: t`Fund call unpaid`,
    action: action(t`Record`, (props) => <FundCallDialog {...props} />),
  }),
  delivery: () => ({ icon: KeyRound, title: t`Keys to hand over`, action: action(t`Start`, handover) }),
  handoverAppointment: () => ({
    icon: CalendarClock,
    title: t`Handover appointment`,
    action: action(t`Start`, handover),
  }),
  snags: () => ({
    icon: Wrench,
    title: t`Snags to fix`,
    action: action(t`Open`, (props) => <SnagsDialog {...props} />),
  }),
  callBack: () => ({
    icon: Phone,
    title: t`Call back`,
    action: action(t`Call`, (props) => <CallDialog {...props} />, SELLERS),
  }),
  refund: () => ({ icon: Undo, title: t`Deposit to refund`, action: recordDay(depositOutcome()) }),
}
