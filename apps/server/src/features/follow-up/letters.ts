import type { Language } from '@crm/domain/fields'
import type * as routes from '@crm/domain/follow-up/contract'
import type { Body } from '@crm/domain/route'
import { withFrenchSpacing } from '../documents/specimens/french.ts'

type Letters = Record<Body<typeof routes.writeLetter>['purpose'], { name: string; body: string }>

const SELLER = '{{ project.sellingCompany | default: organization.name }}'
const PLACE = '{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}'
const BUYERS = '{% for b in buyers %}{{ b.name }}{% unless forloop.last %}, {% endunless %}{% endfor %}'
const ADDRESSEE = '**{{ buyer.name }}**\n{{ buyer.address }}\n{{ buyer.postcode }} {{ buyer.city }}'
const CHANGES = `| --- | --- | --- |
{% for change in letter.changes -%}
| {{ change.term }} | {{ change.from }} | {{ change.to }} |
{% endfor %}`
const LOTS = `| --- | --- | --- | --- | --- |
{% for u in units -%}
| {{ u.lot }} | {{ u.type }} | {% if u.surfaceM2 != "0" %}{{ u.surfaceM2 }} m²{% endif %} | {% if u.floor %}{{ u.floor }}{% endif %} | {{ u.vatRate }} |
{% endfor %}`
const SIGNATURES = '{% for b in buyers %}\n> {{ b.name }}\n{% endfor %}'

/** Empty rows rule the lines on which each buyer copies the sentence. */
const roomToWrite = (caption: string) => `{% for b in buyers %}
| {{ b.name }} |
| --- |
${'| &#160; |\n'.repeat(5)}
> ${caption}
{% endfor %}`

const en: Letters = {
  withdrawalNotice: {
    name: 'Withdrawal notice',
    body: `# Notice of your reservation contract

${SELLER} · {{ document.date }}
By registered letter with acknowledgement of receipt, or by hand against a receipt

${ADDRESSEE}

## ${PLACE}

Dear {{ buyer.name }},

Please find enclosed the reservation contract that you signed on {{ letter.signedOn }}, with its annexes and any amendment.

Under article L271-1 of the French construction code, you may withdraw from it within **ten days**, without giving a reason and at no cost. They run from the day after this letter is first presented to you. If the last one is a Saturday, a Sunday or a public holiday, they run on to the next working day.

To withdraw, send ${SELLER} a registered letter with acknowledgement of receipt before they end. Any deposit will then be returned to you within 21 days. Each buyer is notified separately, and the withdrawal of one ends the contract for all.

Yours sincerely,

> ${SELLER}
`,
  },
  cashWaiver: {
    name: 'Purchase without a loan',
    body: `# Purchase without a loan

${PLACE}

Under article L313-42 of the French consumer code, each buyer copies this sentence **by hand**, then dates and signs it:

*I will pay the price without any loan. I know that if I take one all the same, I cannot rely on the protection that the consumer code gives to borrowers, and so not on its loan condition.*

${roomToWrite('Place, date and signature')}`,
  },
  amendment: {
    name: 'Amendment',
    body: `# {{ letter.name }} to the reservation contract

${PLACE} · {{ document.date }}

**The Seller:** ${SELLER}
**The Buyer:** ${BUYERS}

## What changes

The parties agree to change the reservation contract that was signed on {{ letter.signedOn }} as follows.

| | Until now | From now on |
${CHANGES}

The price is {{ sale.netPrice }} with VAT, of which {{ sale.vat }} is VAT.{% if sale.hasDeposit %} The deposit is {{ sale.deposit }}.{% endif %}

| Reserved lot | Type | Surface | Floor | VAT |
${LOTS}

Every other term stands.{% if document.frenchLaw %} This amendment will be notified to each buyer who is a consumer, and opens a new withdrawal period of ten days.{% endif %}

## Signatures

> ${SELLER}
${SIGNATURES}`,
  },
}

const fr: Letters = {
  withdrawalNotice: {
    name: 'Notification SRU',
    body: withFrenchSpacing(`# Notification de votre réservation

${SELLER} · {{ document.date }}
Lettre recommandée avec avis de réception, ou remise contre récépissé

${ADDRESSEE}

## ${PLACE}

Madame, Monsieur,

Vous trouverez ci-joint le contrat de réservation que vous avez signé le {{ letter.signedOn }}, avec ses annexes et ses éventuels avenants.

En application de l’article L271-1 du code de la construction et de l’habitation, vous pouvez vous rétracter, sans motif et sans frais, pendant **dix jours** à compter du lendemain de la première présentation de cette lettre. Si ce délai s’achève un samedi, un dimanche ou un jour férié, il est prolongé jusqu’au premier jour ouvrable suivant.

Pour vous rétracter, adressez à ${SELLER} une lettre recommandée avec avis de réception avant la fin de ce délai. Tout dépôt de garantie vous sera alors restitué sous 21 jours. Chaque réservataire reçoit sa propre notification, et la rétractation de l’un met fin au contrat pour tous.

Nous vous prions d’agréer, Madame, Monsieur, nos salutations distinguées.

> ${SELLER}
`),
  },
  cashWaiver: {
    name: 'Achat sans prêt',
    body: withFrenchSpacing(`# Achat sans recours à un prêt

${PLACE}

En application de l’article L313-42 du code de la consommation, chaque réservataire recopie **à la main** la mention suivante, puis la date et la signe :

*Je paierai le prix sans l’aide d’aucun prêt. Je reconnais avoir été informé(e) que, si je recours néanmoins à un prêt, je ne pourrai pas me prévaloir des dispositions du code de la consommation relatives au crédit immobilier.*

${roomToWrite('Lieu, date et signature')}`),
  },
  amendment: {
    name: 'Avenant',
    body: withFrenchSpacing(`# {{ letter.name }} au contrat de réservation

${PLACE} · {{ document.date }}

**Le Réservant :** ${SELLER}
**Le Réservataire :** ${BUYERS}

## Modifications

Les parties conviennent de modifier comme suit le contrat de réservation signé le {{ letter.signedOn }}.

| | Jusqu’ici | Désormais |
${CHANGES}

Le prix est de {{ sale.netPrice }} TTC, dont {{ sale.vat }} de TVA.{% if sale.hasDeposit %} Le dépôt de garantie est de {{ sale.deposit }}.{% endif %}

| Lot réservé | Type | Surface | Étage | TVA |
${LOTS}

Les autres clauses demeurent inchangées.{% if document.frenchLaw %} Cet avenant sera notifié à chaque réservataire non professionnel, et lui ouvre un nouveau délai de rétractation de dix jours.{% endif %}

## Signatures

> ${SELLER}
${SIGNATURES}`),
  },
}

export const letters: Record<Language, Letters> = { en, fr }

export const termNames: Record<Language, Record<string, string>> = {
  en: {
    buyers: 'Buyers',
    units: 'Lots',
    'sale.netPrice': 'Price with VAT',
    'sale.financing': 'Financing',
    'sale.plannedDeedOn': 'Planned deed',
  },
  fr: {
    buyers: 'Réservataires',
    units: 'Lots',
    'sale.netPrice': 'Prix TTC',
    'sale.financing': 'Financement',
    'sale.plannedDeedOn': 'Acte prévu le',
  },
}
