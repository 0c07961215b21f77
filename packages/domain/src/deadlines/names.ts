import type { Language } from '../fields.ts'
import type { DeadlineKind } from './kinds.ts'

/** How reminders name each deadline, to the team and to buyers alike. */
export const deadlineNames: Record<DeadlineKind, Record<Language, string>> = {
  callBack: { en: 'Call back', fr: 'Contact à rappeler' },
  optionEnd: { en: 'End of the option', fr: 'Fin de l’option' },
  discountDecision: { en: 'Discount to decide', fr: 'Remise à décider' },
  approval: { en: 'Reservation to approve', fr: 'Réservation à valider' },
  correction: { en: 'Reservation to correct', fr: 'Réservation à corriger' },
  contract: { en: 'Contract to have signed', fr: 'Contrat à faire signer' },
  signature: { en: 'Online signature', fr: 'Signature en ligne' },
  countersignature: { en: 'Countersignature', fr: 'Contresignature' },
  withdrawalNotice: { en: 'Withdrawal notice', fr: 'Notification SRU' },
  withdrawalEnd: { en: 'End of the withdrawal period', fr: 'Fin du délai de rétractation' },
  deposit: { en: 'Payment of the deposit', fr: 'Versement du dépôt de garantie' },
  paper: { en: 'Document to send', fr: 'Document à envoyer' },
  paperReview: { en: 'Document to check', fr: 'Document à vérifier' },
  cashWaiver: {
    en: 'Handwritten statement of a purchase without a loan',
    fr: 'Mention manuscrite d’achat sans prêt',
  },
  loanApplication: { en: 'Loan application', fr: 'Dépôt de la demande de prêt' },
  loanOffer: { en: 'Loan offer', fr: 'Obtention de l’offre de prêt' },
  loanRefusal: { en: 'Loan refused', fr: 'Prêt refusé' },
  loanAcceptance: { en: 'The loan offer can be accepted', fr: 'L’offre de prêt peut être acceptée' },
  loanLapse: { en: 'The loan offer lapses', fr: 'Caducité de l’offre de prêt' },
  draftDeed: { en: 'Draft deed to notify', fr: 'Projet d’acte à notifier' },
  deed: { en: 'Planned deed', fr: 'Acte prévu' },
  deedAppointment: { en: 'Appointment at the notary’s', fr: 'Rendez-vous chez le notaire' },
  delivery: { en: 'Handover', fr: 'Livraison' },
  fundCall: { en: 'Payment of the fund call', fr: 'Règlement de l’appel de fonds' },
  handoverAppointment: { en: 'Handover appointment', fr: 'Rendez-vous de livraison' },
  snags: { en: 'Snags to fix', fr: 'Réserves à lever' },
  refund: { en: 'Deposit to refund', fr: 'Dépôt de garantie à restituer' },
}
