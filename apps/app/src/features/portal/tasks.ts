import type { Day } from '@crm/domain/calendar'
import type { Deadline } from '@crm/domain/deadlines/contract'
import type { DeadlineKind } from '@crm/domain/deadlines/kinds'
import type { SaleDocument } from '@crm/domain/documents/contract'
import type { BuyerFile } from '@crm/domain/follow-up/buyer-contract'
import type { Sale } from '@crm/domain/sales/contract'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import type { Signing } from '@crm/domain/signatures/contract'
import { t } from '@lingui/core/macro'
import { today } from '../../data/dates'
import { currentFormats } from '../../platform/language'
import type { SectionName } from './section-links'

export interface Task {
  key: string
  title: string
  when?: string
  late?: boolean
  text: string
  /** Why the last file was refused. */
  refusal?: string | null
  action?: { label: string } & (
    | { sign: true }
    | { provide: string }
    | { read: string }
    | { open: SectionName }
  )
}

interface Facts {
  sale: Sale
  french: boolean
  deadlines: Deadline[]
  documents: SaleDocument[]
  files: BuyerFile[]
  signing?: Signing
  appointmentTime?: string | null
}

type Words = Omit<Task, 'key'> | undefined

/** What the buyer has to do, most urgent first. */
export function tasksOf(facts: Facts): Task[] {
  const { sale, deadlines, files } = facts
  const dated = deadlines
    .filter(({ kind }, index) => deadlines.findIndex((first) => first.kind === kind) === index)
    .flatMap((deadline) => {
      const words = wordsOf(deadline, facts)
      return words ? { key: deadline.kind, ...byDay(deadline.dueOn), ...words } : []
    })
  if (!isBeforeDeed(sale.step) || files.every(({ complete }) => complete)) return dated
  const details: Task = {
    key: 'details',
    title: t`Complete your details`,
    when: t`About two minutes`,
    text: t`The contract and the notary need each buyer’s civil status and address.`,
    action: { label: t`Open my file`, open: 'file' },
  }
  return [...dated, details]
}

export function byDay(dueOn: Day): Pick<Task, 'when' | 'late'> {
  const day = currentFormats().longDay(dueOn)
  const late = dueOn < today()
  return { late, when: late ? t`Was expected by ${day}` : t`By ${day}` }
}

function wordsOf({ kind, dueOn, amount }: Deadline, facts: Facts): Words {
  const { longDay, money } = currentFormats()
  const [day, sum, hour] = [longDay(dueOn), money(amount ?? 0), facts.appointmentTime]
  const tellUs = { label: t`Write to the sales team`, open: 'messages' } as const
  const waiver = facts.documents.find(({ purpose }) => purpose === 'cashWaiver')
  const words: Partial<Record<DeadlineKind, Words>> = {
    signature: signatureWords(facts),
    paper: paperWords(facts),
    deposit: {
      title: t`Pay your deposit of ${sum}`,
      text: t`It counts towards the price. Before any transfer, check the bank details with your contact by phone.`,
      action: tellUs,
    },
    cashWaiver: {
      title: t`Confirm that you buy without a loan`,
      text: t`Each buyer copies one sentence by hand, on a form from the sales team, then signs it and sends it back.`,
      action: waiver ? { label: t`Open the form`, read: waiver.id } : tellUs,
    },
    loanApplication: {
      title: t`Apply for your loan`,
      text: t`Take your signed contract to your bank or broker, then tell us that you have applied.`,
      action: tellUs,
    },
    loanOffer: {
      title: t`Get your bank’s loan offer`,
      text: t`Send it to us when it arrives. If the bank refuses or needs more time, tell us straight away.`,
      action: tellUs,
    },
    loanAcceptance: {
      title: t`Accept your loan offer`,
      text: t`Return it signed to your bank, then tell us.`,
      action: tellUs,
      ...(facts.french && {
        when: t`From ${day}`,
        late: false,
        text: t`The law gives you ten days to think first. After them, return it signed to your bank, then tell us.`,
      }),
    },
    deedAppointment: {
      title: t`Sign the deed at the notary’s`,
      when: hour ? t`${day} at ${hour}` : day,
      late: false,
      text: t`Bring your proof of identity. The notary tells you beforehand what to pay that day.`,
    },
  }
  return words[kind]
}

function signatureWords({ signing }: Facts): Words {
  const ours = signing?.signers.filter(({ canSign }) => canSign) ?? []
  if (!signing || ours.length === 0) return undefined
  const [name, names] = [signing.documentName, currentFormats().list(ours.map((signer) => signer.name))]
  return {
    title: t`To sign: ${name}`,
    text: t`It awaits ${names}. You read it here, and sign with a code sent by e-mail.`,
    action: { label: t`Read and sign`, sign: true },
  }
}

function paperWords({ documents }: Facts): Words {
  const papers = documents.filter(({ actions }) => actions.includes('provide'))
  const [paper, count] = [papers[0], papers.length]
  if (!paper) return undefined
  const { name } = paper
  const refused = papers.find(({ refusalReason }) => refusalReason !== null)
  const text = t`A PDF or a clear photo will do.`
  return count === 1
    ? {
        title: t`To send: ${name}`,
        text,
        refusal: paper.refusalReason,
        action: { label: t`Send this document`, provide: paper.id },
      }
    : {
        title: t`Send ${count} papers`,
        text,
        refusal: refused && `${refused.name} · ${refused.refusalReason}`,
        action: { label: t`See the papers`, open: 'file' },
      }
}
