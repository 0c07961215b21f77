import type { Day } from '@crm/domain/calendar'
import type { DeadlineKind } from '@crm/domain/deadlines/kinds'
import { deadlineNames } from '@crm/domain/deadlines/names'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { Mails } from './wording.ts'

export interface Purchase {
  org: string
  lot: string
  project: string
}

interface Task {
  kind: DeadlineKind
  dueOn: Day
  subject: string | null
}

export interface SaleMailFacts {
  papersRequested: Purchase & { files: string[]; dueOn: Day }
  signingRequested: Purchase & { document: string }
  signingCode: { org: string; document: string; signer: string }
  buyerReminder: Purchase & { tasks: Task[] }
  morningList: { tasks: (Task & { lot: string | null; projectName: string | null })[] }
}

const TASKS_IN_A_MAIL = 40
const bullets = (lines: string[]) => lines.map((line) => `• ${line}`).join('\n')

function listOf(
  tasks: (Task & { lot?: string | null; projectName?: string | null })[],
  language: Language,
): string {
  const lines = tasks
    .slice(0, TASKS_IN_A_MAIL)
    .map(({ kind, dueOn, subject, lot, projectName }) =>
      [
        formats[language].longDay(dueOn),
        deadlineNames[kind][language],
        subject,
        lot && `Lot ${lot}, ${projectName}`,
      ]
        .filter(Boolean)
        .join(' · '),
    )
  return bullets(tasks.length > TASKS_IN_A_MAIL ? [...lines, '…'] : lines)
}

export const saleMails: Record<Language, Mails<SaleMailFacts>> = {
  en: {
    papersRequested: ({ org, lot, project, files, dueOn }) => [
      'Documents to send for your purchase',
      `For your purchase of lot ${lot} in ${project}, ${org} needs these documents by ${formats.en.longDay(dueOn)}, as PDFs or photos:`,
      bullets(files),
    ],
    signingRequested: ({ org, lot, project, document }) => [
      `To sign: ${document}`,
      `${org} asks you to sign this document for lot ${lot} in ${project}: ${document}.`,
      'Read it in your own space. Each buyer then signs with a code that we send by e-mail.',
    ],
    signingCode: ({ org, document, signer }) => [
      `Signing code for ${signer}`,
      `This code signs “${document}” in the name of ${signer}. It works once, for 15 minutes.`,
      `Give it to nobody: ${org} will never ask you for it.`,
    ],
    buyerReminder: ({ lot, project, tasks }) => [
      `A reminder about lot ${lot}, ${project}`,
      'These dates of your purchase are near, or have passed:',
      listOf(tasks, 'en'),
      'If you have already seen to it, please tell your contact.',
    ],
    morningList: ({ tasks }) => [
      `To do: ${tasks.length} ${tasks.length > 1 ? 'deadlines' : 'deadline'}`,
      'These deadlines are near, or have passed:',
      listOf(tasks, 'en'),
    ],
  },
  fr: {
    papersRequested: ({ org, lot, project, files, dueOn }) => [
      'Documents à envoyer pour votre achat',
      `Pour votre achat du lot ${lot} (${project}), ${org} a besoin de ces documents au plus tard le ${formats.fr.longDay(dueOn)}, en PDF ou en photo\u00A0:`,
      bullets(files),
    ],
    signingRequested: ({ org, lot, project, document }) => [
      `À signer\u00A0: ${document}`,
      `${org} vous invite à signer ce document pour le lot ${lot} (${project})\u00A0: ${document}.`,
      'Lisez-le dans votre espace. Chaque acquéreur le signe ensuite avec un code reçu par e-mail.',
    ],
    signingCode: ({ org, document, signer }) => [
      `Code de signature pour ${signer}`,
      `Ce code permet à ${signer} de signer «\u00A0${document}\u00A0». Il sert une fois, pendant 15 minutes.`,
      `Ne le donnez à personne\u00A0: ${org} ne vous le demandera jamais.`,
    ],
    buyerReminder: ({ lot, project, tasks }) => [
      `Rappel pour le lot ${lot}, ${project}`,
      'Ces échéances de votre achat approchent, ou sont passées\u00A0:',
      listOf(tasks, 'fr'),
      'Si c’est déjà fait, merci d’en informer votre interlocuteur.',
    ],
    morningList: ({ tasks }) => [
      `À faire\u00A0: ${tasks.length} ${tasks.length > 1 ? 'échéances' : 'échéance'}`,
      'Ces échéances approchent, ou sont passées\u00A0:',
      listOf(tasks, 'fr'),
    ],
  },
}
