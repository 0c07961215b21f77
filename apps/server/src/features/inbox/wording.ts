import { deadlineNames } from '@crm/domain/deadlines/names'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { NotificationEvent, NotificationParams } from '@crm/domain/inbox/events'
import type { SaleStep } from '@crm/domain/sales/steps'

interface Facts {
  lot: string
  by: string
  amount: string
  step: string
  /** A deadline's name and day. */
  due: string
}

// These show on lock screens, so an event that a buyer can cause never says who did it.
const sentences: Record<Language, Record<NotificationEvent, (facts: Facts) => string>> = {
  en: {
    optionPlaced: ({ by, lot }) => `${by} placed an option on lot ${lot}`,
    optionExtended: ({ by, lot }) => `${by} extended the option on lot ${lot}`,
    optionHandedOver: ({ by, lot }) => `${by} handed over the option on lot ${lot}`,
    optionReleased: ({ by, lot }) => `${by} released the option on lot ${lot}`,
    optionExpired: ({ lot }) => `The option on lot ${lot} expired`,
    discountRequested: ({ by, amount, lot }) => `${by} asks for a discount of ${amount} on lot ${lot}`,
    discountApproved: ({ by, amount, lot }) => `${by} approved the discount of ${amount} on lot ${lot}`,
    discountRefused: ({ by, amount, lot }) => `${by} refused the discount of ${amount} on lot ${lot}`,
    saleSubmitted: ({ by, lot }) => `${by} submitted a reservation of lot ${lot}`,
    saleSentBack: ({ by, lot }) => `${by} sent the reservation of lot ${lot} back for correction`,
    saleCorrected: ({ by, lot }) => `${by} corrected the reservation of lot ${lot}`,
    stepReached: ({ step, lot }) => `Lot ${lot}: ${step}`,
    stepUndone: ({ step, lot }) => `Lot ${lot} is back at “${step}”`,
    saleChanged: ({ lot }) => `The sale of lot ${lot} was changed`,
    signingStarted: ({ lot }) => `A document is ready to sign for lot ${lot}`,
    buyerSigned: ({ lot }) => `A buyer has signed for lot ${lot}`,
    signingDeclined: ({ lot }) => `A buyer declined to sign for lot ${lot}`,
    buyerFileCompleted: ({ lot }) => `A buyer updated their details for lot ${lot}`,
    saleReminder: ({ lot, due }) => `Reminder for lot ${lot}: ${due}`,
    unitReminder: ({ lot, due }) => `Reminder for lot ${lot}: ${due}`,
    fundsCalled: ({ lot }) => `New fund call for lot ${lot}`,
    fundCallVoided: ({ lot }) => `A fund call was cancelled for lot ${lot}`,
    paymentRecorded: ({ lot }) => `The statement of lot ${lot} was updated`,
    bankAccountChanged: () => 'The bank details have changed: check them by phone before you pay',
    bankAccountSet: ({ by }) => `${by} set the bank details`,
    newsPosted: () => 'News from the site',
    deliveryMoved: () => 'The delivery date has moved',
    slotsOffered: ({ lot }) => `Choose a time for the handover of lot ${lot}`,
    handoverBooked: ({ lot }) => `The handover appointment of lot ${lot} was updated`,
    snagReported: ({ lot }) => `A snag is open on lot ${lot}`,
    snagFixed: ({ lot }) => `A snag was fixed on lot ${lot}`,
    snagAccepted: ({ lot }) => `A repair was accepted on lot ${lot}`,
    optionGranted: ({ lot }) => `Lot ${lot} came free: the first client in line has a short option`,
    turnMissed: ({ lot }) => `Lot ${lot} came free, but your client could not be given the option`,
    unitsAllotted: ({ by }) => `${by} allotted units to you`,
    leadReceived: () => 'New enquiry from the website',
    contactReminder: ({ due }) => due,
    documentAdded: ({ lot }) => `New document for lot ${lot}`,
    fileUploaded: ({ lot }) => `A file was uploaded for lot ${lot}`,
    fileRequested: ({ lot }) => `A document is requested for lot ${lot}`,
    fileAccepted: ({ lot }) => `A document was accepted for lot ${lot}`,
    fileRefused: ({ lot }) => `A document must be sent again for lot ${lot}`,
    messagePosted: ({ lot }) => `New message about lot ${lot}`,
    registrationExpired: () => 'A client’s registration expired',
    registrationAccepted: ({ by }) => `${by} registered a client`,
    registrationRefused: ({ by }) => `A registration by ${by} was refused as a duplicate`,
  },
  fr: {
    optionPlaced: ({ by, lot }) => `${by} a posé une option sur le lot ${lot}`,
    optionExtended: ({ by, lot }) => `${by} a prolongé l’option sur le lot ${lot}`,
    optionHandedOver: ({ by, lot }) => `${by} a transféré l’option sur le lot ${lot}`,
    optionReleased: ({ by, lot }) => `${by} a libéré l’option sur le lot ${lot}`,
    optionExpired: ({ lot }) => `L’option sur le lot ${lot} a expiré`,
    discountRequested: ({ by, amount, lot }) => `${by} demande une remise de ${amount} sur le lot ${lot}`,
    discountApproved: ({ by, amount, lot }) => `${by} a accordé la remise de ${amount} sur le lot ${lot}`,
    discountRefused: ({ by, amount, lot }) => `${by} a refusé la remise de ${amount} sur le lot ${lot}`,
    saleSubmitted: ({ by, lot }) => `${by} a soumis une réservation du lot ${lot}`,
    saleSentBack: ({ by, lot }) => `${by} a renvoyé la réservation du lot ${lot} pour correction`,
    saleCorrected: ({ by, lot }) => `${by} a corrigé la réservation du lot ${lot}`,
    stepReached: ({ step, lot }) => `Lot ${lot}\u00A0: ${step}`,
    stepUndone: ({ step, lot }) => `Le lot ${lot} revient à «\u00A0${step}\u00A0»`,
    saleChanged: ({ lot }) => `La vente du lot ${lot} a été modifiée`,
    signingStarted: ({ lot }) => `Un document est à signer pour le lot ${lot}`,
    buyerSigned: ({ lot }) => `Un acquéreur a signé pour le lot ${lot}`,
    signingDeclined: ({ lot }) => `Un acquéreur a refusé de signer pour le lot ${lot}`,
    buyerFileCompleted: ({ lot }) => `Un acquéreur a complété son dossier pour le lot ${lot}`,
    saleReminder: ({ lot, due }) => `Rappel pour le lot ${lot}\u00A0: ${due}`,
    unitReminder: ({ lot, due }) => `Rappel pour le lot ${lot}\u00A0: ${due}`,
    fundsCalled: ({ lot }) => `Nouvel appel de fonds pour le lot ${lot}`,
    fundCallVoided: ({ lot }) => `Un appel de fonds a été annulé pour le lot ${lot}`,
    paymentRecorded: ({ lot }) => `Le relevé du lot ${lot} a été mis à jour`,
    bankAccountChanged: () =>
      'Les coordonnées bancaires ont changé\u00A0: vérifiez-les par téléphone avant de payer',
    bankAccountSet: ({ by }) => `${by} a enregistré les coordonnées bancaires`,
    newsPosted: () => 'Des nouvelles du chantier',
    deliveryMoved: () => 'La date de livraison a changé',
    slotsOffered: ({ lot }) => `Choisissez un créneau pour la livraison du lot ${lot}`,
    handoverBooked: ({ lot }) => `Le rendez-vous de livraison du lot ${lot} a été mis à jour`,
    snagReported: ({ lot }) => `Une réserve est ouverte sur le lot ${lot}`,
    snagFixed: ({ lot }) => `Une réserve a été reprise sur le lot ${lot}`,
    snagAccepted: ({ lot }) => `Une réserve a été levée sur le lot ${lot}`,
    optionGranted: ({ lot }) =>
      `Le lot ${lot} s’est libéré\u00A0: le premier client en attente a une option courte`,
    turnMissed: ({ lot }) => `Le lot ${lot} s’est libéré, mais votre client n’a pas pu recevoir l’option`,
    unitsAllotted: ({ by }) => `${by} vous a attribué des lots`,
    leadReceived: () => 'Nouvelle demande depuis le site',
    contactReminder: ({ due }) => due,
    documentAdded: ({ lot }) => `Nouveau document pour le lot ${lot}`,
    fileUploaded: ({ lot }) => `Un fichier a été ajouté pour le lot ${lot}`,
    fileRequested: ({ lot }) => `Un document est demandé pour le lot ${lot}`,
    fileAccepted: ({ lot }) => `Un document a été accepté pour le lot ${lot}`,
    fileRefused: ({ lot }) => `Un document est à renvoyer pour le lot ${lot}`,
    messagePosted: ({ lot }) => `Nouveau message sur le lot ${lot}`,
    registrationExpired: () => 'Une dénonciation a expiré',
    registrationAccepted: ({ by }) => `${by} a dénoncé un client`,
    registrationRefused: ({ by }) => `Une dénonciation de ${by} a été refusée pour doublon`,
  },
}

const steps: Record<Language, Record<SaleStep, string>> = {
  en: {
    submitted: 'reservation submitted',
    approved: 'reservation approved',
    signed: 'contract signed',
    loanOffer: 'loan offer received',
    notaryDeed: 'deed signed',
    delivered: 'keys handed over',
    cancelled: 'sale cancelled',
  },
  fr: {
    submitted: 'réservation soumise',
    approved: 'réservation validée',
    signed: 'contrat signé',
    loanOffer: 'offre de prêt reçue',
    notaryDeed: 'acte signé',
    delivered: 'clés remises',
    cancelled: 'vente annulée',
  },
}

interface Wordable {
  event: NotificationEvent
  params: NotificationParams
  byName: string | null
  projectName: string | null
}

export function wordNotification(
  { event, params, byName, projectName }: Wordable,
  language: Language,
): string {
  const sentence = sentences[language][event]({
    lot: params.lot ?? '',
    by: byName ?? '',
    amount: formats[language].money(params.amount ?? 0),
    due:
      params.deadline && params.dueOn
        ? `${deadlineNames[params.deadline][language]}, ${formats[language].longDay(params.dueOn)}`
        : '',
    step: params.step ? steps[language][params.step] : '',
  })
  return projectName ? `${sentence} · ${projectName}` : sentence
}
