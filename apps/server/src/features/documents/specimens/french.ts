export const contract = withFrenchSpacing(`# Contrat de réservation

{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}{% if document.frenchLaw %}
Contrat préliminaire à une vente en l’état futur d’achèvement, régi par les articles L261-15 et R261-25 à R261-31 du code de la construction et de l’habitation.{% endif %}

## Les parties

**Le Réservant :** {{ project.sellingCompany | default: organization.name }}.

{% for b in buyers %}
**{% if buyers.size > 1 %}Réservataire {{ forloop.index }}{% else %}Le Réservataire{% endif %} :** {{ b.name }}
{%- if b.companyName %}{% if b.siren %}, immatriculée sous le SIREN {{ b.siren }}{% endif %}
{%- else %}{% if b.birthDate or b.birthPlace %}, né(e){% endif %}{% if b.birthDate %} le {{ b.birthDate }}{% endif %}{% if b.birthPlace %} ${inTown('b.birthPlace')}{% endif %}{% if b.maritalStatus %}, {{ b.maritalStatus }}{% endif %}{% endif %}
{%- if b.address %}, {% if b.companyName %}dont le siège est{% else %}demeurant{% endif %} {{ b.address }}{% if b.postcode or b.city %},{% endif %}{% if b.postcode %} {{ b.postcode }}{% endif %}{% if b.city %} {{ b.city }}{% endif %}
{%- elsif b.city %}, {% if b.companyName %}dont le siège est{% else %}demeurant{% endif %} ${inTown('b.city')}{% endif %}
{%- if b.companyName and b.signatory %}, représentée par {{ b.signatory }}{% endif %}.
{% if b.email %}E-mail : {{ b.email }}{% if b.phone %} · {% endif %}{% endif %}{% if b.phone %}Téléphone : {{ b.phone }}{% endif %}
{% endfor %}
{% if buyers.size > 1 %}Ils sont désignés ensemble comme le Réservataire et s’engagent solidairement.{% endif %}

## 1. Objet

Le Réservant réalise le programme {{ project.name }}, situé {% if project.address %}{{ project.address }}, {% if project.postcode %}{{ project.postcode }} {% endif %}{{ project.city }}{% else %}${inTown('project.city')}{% endif %}. Il réserve au Réservataire la faculté d’acquérir avant leur achèvement les biens ci-dessous, et s’interdit de les proposer à quiconque pendant la durée du contrat.

## 2. Les biens réservés

| Lot | Type | Bâtiment | Étage | Surface | Prix TTC |
| --- | --- | --- | --- | ---: | ---: |
{% for u in units -%}
| {{ u.lot }} | {{ u.type }} | {{ u.building | default: "–" }} | {{ u.floor | default: "–" }} | {% if u.surfaceM2 == "0" %}–{% else %}{{ u.surfaceM2 }} m²{% endif %} | {{ u.price }} |
{% endfor %}
{% if unit.mainRooms %}Le lot {{ unit.lot }} comprend {{ unit.mainRooms }} {% if unit.mainRooms == "1" %}pièce principale{% else %}pièces principales{% endif %}, pour une surface habitable d’environ {{ unit.surfaceM2 }} m². {% endif %}{% if unit.outdoorM2 and unit.outdoorM2 != "0" %}Le logement dispose d’un espace extérieur de {{ unit.outdoorM2 }} m². {% endif %}{% if unit.orientation %}Exposition : {{ unit.orientation }}. {% endif %}Les surfaces sont relevées sur les plans et peuvent varier légèrement à la construction.

## 3. Prix

{% if sale.hasDiscount %}Le prix de grille est de {{ sale.price }} TTC. Après une remise de {{ sale.discount }}, le prix s’établit ainsi :{% endif %}

| | Montant |
| --- | ---: |
| Prix hors taxes | {{ sale.priceBeforeVat }} |
{% for line in vatLines -%}
| TVA à {{ line.rate }} | {{ line.vat }} |
{% endfor -%}
| **Prix de vente TTC** | **{{ sale.netPrice }}** |

Ce prix est ferme, sauf changement du taux de TVA. Il ne comprend ni les frais d’acte ni ceux d’un prêt. Il est payé au fil de l’avancement des travaux{% if document.frenchLaw %}. Le total des paiements ne peut dépasser 35 % à l’achèvement des fondations, 70 % à la mise hors d’eau et 95 % à l’achèvement. Le solde est dû à la livraison, et rien d’autre que le dépôt de garantie ne peut être demandé avant l’acte{% endif %}.

## 4. Financement

{% if sale.usesLoan %}Le Réservataire financera son achat à l’aide d’un prêt{% if sale.loanAmount %} de **{{ sale.loanAmount }}**{% endif %}. Le contrat est conclu sous la condition qu’il en obtienne l’offre dans les {{ sale.loanDays }} jours de la signature. Il déposera sa demande sans tarder et transmettra au Réservant toute offre et tout refus.
{% else %}Le Réservataire déclare payer le prix sans recourir à un prêt.{% if document.frenchLaw %} S’il est consommateur, il écrit de sa main, au-dessus de sa signature, qu’il sait perdre la protection du code de la consommation s’il emprunte néanmoins (article L313-42).{% endif %}
{% endif %}
## 5. Dépôt de garantie

{% if sale.hasDeposit %}Le Réservataire verse un dépôt de garantie de **{{ sale.deposit }}**, qui s’imputera sur le prix.{% if project.escrowHolder or document.frenchLaw %} Il est conservé sur un compte séquestre, au nom du Réservataire, par {{ project.escrowHolder | default: "[séquestre]" }}.{% endif %} Il est restitué en totalité si la vente n’a pas lieu du fait du Réservant{% if sale.usesLoan %} ou si le prêt est refusé{% endif %}{% if document.frenchLaw %}, ainsi que dans les autres cas de l’article R261-31, dans les trois mois de la demande{% endif %}. Le Réservataire qui renonce sans un tel motif peut le perdre.
{% else %}Aucun dépôt de garantie n’est versé.
{% endif %}
## 6. Calendrier

La signature de l’acte de vente est prévue le **{{ sale.plannedDeedOn }}**{% if project.notary or document.frenchLaw %}, devant {{ project.notary | default: "[notaire]" }}{% endif %}.{% if document.frenchLaw %} Le projet d’acte sera notifié au Réservataire au moins un mois auparavant.{% endif %} L’achèvement des travaux et la livraison sont prévus au **{{ project.deliveryQuarter }}**, sauf force majeure ou autre cause légitime de suspension.{% if project.completionGuarantor or document.frenchLaw %} L’achèvement est garanti par {{ project.completionGuarantor | default: "[garant d’achèvement]" }}.{% endif %}
{% if document.frenchLaw %}
## 7. Droit de rétractation

Le Réservataire non professionnel peut se rétracter, sans motif et sans frais, pendant **dix jours** à compter du lendemain de la première présentation de la lettre qui lui notifie ce contrat (article L271-1). Chaque réservataire reçoit sa propre notification. Pour se rétracter, il adresse au Réservant une lettre recommandée avec avis de réception avant la fin de ce délai. Tout dépôt lui est alors restitué sous 21 jours.

## 8. Médiation

Si une réclamation écrite au Réservant ne règle pas un litige, le Réservataire consommateur peut saisir gratuitement ce médiateur : {{ project.mediator | default: "[médiateur de la consommation]" }}.
{% endif %}{% if annexes.size > 0 %}
## Annexes

Les documents suivants sont joints au contrat et en font partie :

{% for annex in annexes -%}
- {{ annex.name }}
{% endfor %}{% endif %}
## Signatures

Établi le {{ document.date }}, en un exemplaire pour chaque partie.

> **Le Réservant**
> {{ project.sellingCompany | default: organization.name }}
> Lieu, date et signature
{% for b in buyers %}
> **Le Réservataire**
> {{ b.name }}{% if b.signatory %}, par {{ b.signatory }}{% endif %}
> Lieu, date et signature
{% endfor %}`)

export const notice = `# Confirmation des coordonnées

{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}

À l’attention de {{ buyer.name }}

Nous aurons besoin de vous joindre à chaque étape de votre achat, parfois rapidement. Le numéro dont nous disposons est le **{{ buyer.phone }}**. Merci de nous prévenir s’il est erroné ou s’il vient à changer.

La signature de votre acte de vente est prévue le {{ sale.plannedDeedOn }}, et la livraison au {{ project.deliveryQuarter }}.

Nous vous prions d’agréer nos salutations distinguées.

{{ sale.ownerName }}
{{ organization.name }}, le {{ document.date }}
`

/** `à Nantes`, but `au Havre` and `aux Sables-d’Olonne`. */
function inTown(field: string): string {
  return `{{ ${field} | prepend: "à " | replace_first: "à Le ", "au " | replace_first: "à Les ", "aux " }}`
}

/** A line never breaks before a colon or a unit. */
export function withFrenchSpacing(text: string): string {
  return text.replace(/ (:|%(?!\})|m²)/g, '\u00A0$1')
}
