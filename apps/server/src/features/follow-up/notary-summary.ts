import type { Language } from '@crm/domain/fields'
import type { FollowUp } from '@crm/domain/follow-up/contract'
import { formats } from '@crm/domain/format'
import type { Source } from '../documents/produce-document.ts'
import type { SaleRecord } from '../sales/sale-record.ts'

const LABELS = {
  en: {
    headings: ['Buyers', 'Lots', 'Terms and dates'],
    discount: 'Discount',
    netPrice: 'Price with VAT',
    vat: 'Of which VAT',
    deposit: 'Deposit',
    financing: 'Financing',
    loanAmount: 'Loan amount',
    signedOn: 'Contract signed',
    amendedOn: 'Last amendment signed',
    depositReceivedOn: 'Deposit received',
    cashWaiverOn: 'Handwritten waiver',
    loanOfferOn: 'Loan offer received',
    loanAcceptedOn: 'Loan offer accepted',
    draftDeedNotifiedOn: 'Draft deed notified',
    draftDeedWaivedOn: 'Notice of the draft waived',
    plannedDeedOn: 'Planned deed',
    withdrawalEnd: 'Last day to withdraw',
  },
  fr: {
    headings: ['Acquéreurs', 'Lots', 'Conditions et dates'],
    discount: 'Remise',
    netPrice: 'Prix TTC',
    vat: 'Dont TVA',
    deposit: 'Dépôt de garantie',
    financing: 'Financement',
    loanAmount: 'Montant du prêt',
    signedOn: 'Contrat signé',
    amendedOn: 'Dernier avenant signé',
    depositReceivedOn: 'Dépôt reçu',
    cashWaiverOn: 'Mention manuscrite',
    loanOfferOn: 'Offre de prêt reçue',
    loanAcceptedOn: 'Offre de prêt acceptée',
    draftDeedNotifiedOn: 'Projet d’acte notifié',
    draftDeedWaivedOn: 'Renonciation au délai d’un mois',
    plannedDeedOn: 'Acte prévu',
    withdrawalEnd: 'Fin du délai SRU',
  },
}

const TERMS = ['discount', 'netPrice', 'vat', 'deposit', 'financing', 'loanAmount'] as const
const DAYS = [
  'signedOn',
  'amendedOn',
  'depositReceivedOn',
  'cashWaiverOn',
  'loanOfferOn',
  'loanAcceptedOn',
  'draftDeedNotifiedOn',
  'draftDeedWaivedOn',
  'plannedDeedOn',
] as const
const ABOUT_A_BUYER = [
  'siren',
  'signatory',
  'birthDate',
  'birthPlace',
  'maritalStatus',
  'address',
  'postcode',
  'city',
  'email',
  'phone',
]

/** The page that opens the notary's file. */
export function summaryOf(
  name: string,
  language: Language,
  sale: SaleRecord,
  { withdrawals }: FollowUp,
): Source {
  const [labels, { longDay }] = [LABELS[language], formats[language]]
  const terms = TERMS.filter((field) => (field !== 'discount' && field !== 'loanAmount') || sale[field])
  const days = [
    ...DAYS.map((field) => ({ label: labels[field], day: sale[field] })),
    ...withdrawals.map((buyer) => ({
      label: `${labels.withdrawalEnd}, ${buyer.name}`,
      day: buyer.notice?.endsOn,
    })),
  ].flatMap(({ label, day }) => (day ? { label, day: longDay(day) } : []))
  const body = `# Lot {{ unit.lot }}

{{ project.name }}, {{ project.city }} · {{ project.sellingCompany | default: organization.name }} · {{ document.date }}

## ${labels.headings[0]}
{% for b in buyers %}
**{{ b.name }}** ${ABOUT_A_BUYER.map((field) => `{% if b.${field} %}· {{ b.${field} }} {% endif %}`).join('')}
{% endfor %}
## ${labels.headings[1]}

{% for u in units -%}
- {{ u.lot }} · {{ u.type }} · {{ u.surfaceM2 }} m² · {{ u.price }} ({{ u.vatRate }})
{% endfor %}

| ${labels.headings[2]} | |
| --- | ---: |
${terms.map((field) => `| ${labels[field]} | {{ sale.${field} }} |`).join('\n')}
{% for row in letter.days -%}
| {{ row.label }} | {{ row.day }} |
{% endfor %}`
  return { id: null, kind: 'notice', name, language, body, letter: { days } }
}
