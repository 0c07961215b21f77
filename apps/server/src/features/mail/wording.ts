import type { Day } from '@crm/domain/calendar'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { MailKind } from '@crm/domain/mail/contract'
import { type SaleMailFacts, saleMails } from './sale-wording.ts'
import { type WorksMailFacts, worksMails } from './works-wording.ts'

interface FileFacts {
  org: string
  file: string
  lot: string
  project: string
  dueOn: Day
}

export interface MailFacts
  extends
    SaleMailFacts,
    WorksMailFacts,
    Record<'buyerInvitation' | 'passwordReset' | 'emailChanged', { org: string }> {
  userInvitation: { org: string; by: string }
  fileRequested: FileFacts
  fileRefused: FileFacts & { reason: string }
}

/** A subject, then paragraphs. */
export type Mails<Facts> = { [Kind in keyof Facts]: (facts: Facts[Kind]) => [string, ...string[]] }

export const mails: Record<Language, Mails<MailFacts>> = {
  en: {
    ...saleMails.en,
    ...worksMails.en,
    userInvitation: ({ org, by }) => [
      `Join ${org}’s sales workspace`,
      `${by} invites you to ${org}’s sales workspace, where you will find the stock, your contacts and your sales.`,
      'The link works once, for 14 days.',
    ],
    buyerInvitation: ({ org }) => [
      `Follow your purchase with ${org}`,
      `${org} has approved your reservation. In your portal you can read your contract, follow each step, send documents and write to the team.`,
      'The link is for you alone. It works once, and for 14 days at most.',
    ],
    passwordReset: ({ org }) => [
      `Choose a new password for ${org}`,
      `A new password was requested for your account with ${org}. The link works once, for two hours.`,
      'If you did not ask for it, do nothing: your password stays as it is.',
    ],
    emailChanged: ({ org }) => [
      `Your e-mail address has been changed at ${org}`,
      `${org} will no longer write to this address about your purchase, and any invitation sent here has stopped working.`,
      `If you did not ask for this, call your contact at ${org} at once.`,
    ],
    fileRequested: ({ org, file, lot, project, dueOn }) => [
      `Document to send: ${file}`,
      `For your purchase of lot ${lot} in ${project}, ${org} needs this document: ${file}.`,
      `Please send it by ${formats.en.longDay(dueOn)}, as a PDF or a photo.`,
    ],
    fileRefused: ({ org, file, lot, project, reason }) => [
      `Document to send again: ${file}`,
      `${org} could not accept the document “${file}” that you sent for lot ${lot} in ${project}.`,
      `Reason: ${reason}`,
    ],
  },
  fr: {
    ...saleMails.fr,
    ...worksMails.fr,
    userInvitation: ({ org, by }) => [
      `${org} vous invite dans son espace de vente`,
      `${by} vous invite dans l’espace de vente ${org}. Vous y trouverez le stock, vos contacts et vos ventes.`,
      'Le lien sert une fois, pendant 14 jours.',
    ],
    buyerInvitation: ({ org }) => [
      `Suivez votre achat avec ${org}`,
      `${org} a validé votre réservation. Dans votre espace acquéreur, vous pouvez lire votre contrat, suivre chaque étape, envoyer des documents et écrire à l’équipe.`,
      'Ce lien vous est personnel. Il sert une fois, pendant 14 jours au plus.',
    ],
    passwordReset: ({ org }) => [
      `Choisissez un nouveau mot de passe pour ${org}`,
      `Un nouveau mot de passe a été demandé pour votre compte ${org}. Le lien sert une fois, pendant deux heures.`,
      'Si vous n’avez rien demandé, ne faites rien\u00A0: votre mot de passe reste le même.',
    ],
    emailChanged: ({ org }) => [
      `Votre adresse e-mail a été modifiée chez ${org}`,
      `${org} n’écrira plus à cette adresse au sujet de votre achat, et les invitations qui y ont été envoyées ne fonctionnent plus.`,
      `Si vous ne l’avez pas demandé, appelez sans attendre votre interlocuteur chez ${org}.`,
    ],
    fileRequested: ({ org, file, lot, project, dueOn }) => [
      `Document à envoyer\u00A0: ${file}`,
      `Pour votre achat du lot ${lot} (${project}), ${org} a besoin de ce document\u00A0: ${file}.`,
      `Merci de l’envoyer au plus tard le ${formats.fr.longDay(dueOn)}, en PDF ou en photo.`,
    ],
    fileRefused: ({ org, file, lot, project, reason }) => [
      `Document à renvoyer\u00A0: ${file}`,
      `${org} n’a pas pu accepter le document «\u00A0${file}\u00A0» que vous avez envoyé pour le lot ${lot} (${project}).`,
      `Motif\u00A0: ${reason}`,
    ],
  },
}

export const greeting: Record<Language, (name: string) => string> = {
  en: (name) => `Hello ${name},`,
  fr: (name) => `Bonjour ${name},`,
}

/** What the link's button says. */
export const buttons: Record<Language, Partial<Record<MailKind | 'other', string>>> = {
  en: {
    userInvitation: 'Create my account',
    buyerInvitation: 'Open my portal',
    passwordReset: 'Choose a password',
    fileRequested: 'Send the document',
    fileRefused: 'Send it again',
    papersRequested: 'Complete my file',
    signingRequested: 'Read and sign',
    fundCall: 'See how to pay',
    slotsOffered: 'Choose a time',
    other: 'Open my space',
    morningList: 'Open the list',
  },
  fr: {
    userInvitation: 'Créer mon compte',
    passwordReset: 'Choisir un mot de passe',
    papersRequested: 'Compléter mon dossier',
    signingRequested: 'Lire et signer',
    fundCall: 'Voir comment payer',
    slotsOffered: 'Choisir un créneau',
    other: 'Ouvrir mon espace',
    morningList: 'Ouvrir la liste',
    fileRequested: 'Envoyer le document',
    fileRefused: 'Renvoyer le document',
  },
}
