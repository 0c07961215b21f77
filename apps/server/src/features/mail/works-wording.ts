import type { Day } from '@crm/domain/calendar'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { Purchase } from './sale-wording.ts'
import type { Mails } from './wording.ts'

export interface WorksMailFacts {
  fundCall: Purchase & { stage: string; due: number; dueOn: Day | null }
  fundCallVoided: Purchase & { number: number }
  bankAccountChanged: Purchase
  bankAccountSet: { project: string; by: string }
  news: Purchase & { text: string }
  deliveryMoved: Purchase & { toQuarter: string; text: string }
  slotsOffered: Purchase
  handoverBooked: Purchase & { day: Day; time: string }
}

const { en, fr } = formats

// None of these holds an IBAN, so that a buyer can take any mail that does for a forgery.
export const worksMails: Record<Language, Mails<WorksMailFacts>> = {
  en: {
    fundCall: ({ lot, project, stage, due, dueOn }) => [
      `Fund call for lot ${lot}: ${stage}`,
      `${project} has reached this stage: ${stage}. Your fund call is attached, with ${en.money(due)} to pay ${dueOn ? `by ${en.longDay(dueOn)}` : 'when you get your keys'}.`,
      'The bank details are in your own space only. We never send them by e-mail: ignore any message that does.',
    ],
    fundCallVoided: ({ org, lot, project, number }) => [
      `Fund call no. ${number} is cancelled`,
      `${org} has cancelled fund call no. ${number} for lot ${lot} in ${project}. Please do not pay it. Anything already paid stays on your statement.`,
    ],
    bankAccountChanged: ({ org, project }) => [
      `The bank details of ${project} have changed`,
      `The account into which you pay for your home has been changed. Before your next transfer, call ${org} on a number that you already know, and check the details shown in your own space.`,
    ],
    bankAccountSet: ({ project, by }) => [
      `Bank details set for ${project}`,
      `${by} has set the account into which the buyers of ${project} pay. If you did not expect this, check it at once in the project’s Works tab.`,
    ],
    news: ({ project, text }) => [`News from ${project}`, text],
    deliveryMoved: ({ project, toQuarter, text }) => [
      `New delivery date for ${project}`,
      `The delivery of ${project} is now planned for ${en.quarter(toQuarter)}.`,
      text,
    ],
    slotsOffered: ({ org, lot, project }) => [
      'Choose when to get your keys',
      `${org} invites you to choose a time for the handover of lot ${lot} in ${project}.`,
    ],
    handoverBooked: ({ lot, project, day, time }) => [
      `Your keys on ${en.longDay(day)}`,
      `The handover of lot ${lot} in ${project} is set for ${en.longDay(day)} at ${time}. You can add it to your calendar from your own space.`,
    ],
  },
  fr: {
    fundCall: ({ lot, project, stage, due, dueOn }) => [
      `Appel de fonds du lot ${lot}\u00A0: ${stage}`,
      `Le programme ${project} a atteint ce stade\u00A0: ${stage}. Votre appel de fonds est joint, avec ${fr.money(due)} à régler ${dueOn ? `au plus tard le ${fr.longDay(dueOn)}` : 'à la remise des clés'}.`,
      'Les coordonnées bancaires figurent uniquement dans votre espace. Nous ne les envoyons jamais par e-mail\u00A0: ignorez tout message qui en contient.',
    ],
    fundCallVoided: ({ org, lot, project, number }) => [
      `L’appel de fonds n°\u00A0${number} est annulé`,
      `${org} a annulé l’appel de fonds n°\u00A0${number} du lot ${lot} (${project}). Merci de ne pas le régler. Toute somme déjà versée reste sur votre relevé.`,
    ],
    bankAccountChanged: ({ org, project }) => [
      `${project}\u00A0: les coordonnées bancaires ont changé`,
      `Le compte sur lequel vous réglez votre achat a été modifié. Avant votre prochain virement, appelez ${org} à un numéro que vous connaissez déjà, et vérifiez les coordonnées affichées dans votre espace.`,
    ],
    bankAccountSet: ({ project, by }) => [
      `${project}\u00A0: coordonnées bancaires enregistrées`,
      `${by} a enregistré le compte sur lequel paient les acquéreurs du programme ${project}. Si vous ne vous y attendiez pas, vérifiez-le sans attendre dans l’onglet Travaux du programme.`,
    ],
    news: ({ project, text }) => [`${project}\u00A0: des nouvelles du chantier`, text],
    deliveryMoved: ({ project, toQuarter, text }) => [
      `${project}\u00A0: nouvelle date de livraison`,
      `La livraison du programme ${project} est désormais prévue au ${fr.quarter(toQuarter)}.`,
      text,
    ],
    slotsOffered: ({ org, lot, project }) => [
      'Choisissez la date de remise de vos clés',
      `${org} vous invite à choisir un créneau pour la livraison du lot ${lot} (${project}).`,
    ],
    handoverBooked: ({ lot, project, day, time }) => [
      `Vos clés le ${fr.longDay(day)}`,
      `La livraison du lot ${lot} (${project}) est fixée au ${fr.longDay(day)} à ${time}. Vous pouvez l’ajouter à votre agenda depuis votre espace.`,
    ],
  },
}
