export const contract = `# Reservation contract

{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}{% if document.frenchLaw %}
Preliminary contract for an off-plan sale, under articles L261-15 and R261-25 to R261-31 of the French construction code.{% endif %}

## The parties

**The Seller:** {{ project.sellingCompany | default: organization.name }}.

{% for b in buyers %}
**{% if buyers.size > 1 %}Buyer {{ forloop.index }}{% else %}The Buyer{% endif %}:** {{ b.name }}
{%- if b.companyName %}{% if b.siren %}, registered under SIREN {{ b.siren }}{% endif %}
{%- else %}{% if b.birthDate or b.birthPlace %}, born{% endif %}{% if b.birthDate %} on {{ b.birthDate }}{% endif %}{% if b.birthPlace %} in {{ b.birthPlace }}{% endif %}{% if b.maritalStatus %}, {{ b.maritalStatus }}{% endif %}{% endif %}
{%- if b.address %}, of {{ b.address }}{% if b.postcode or b.city %},{% endif %}{% if b.postcode %} {{ b.postcode }}{% endif %}{% if b.city %} {{ b.city }}{% endif %}
{%- elsif b.city %}, of {{ b.city }}{% endif %}
{%- if b.companyName and b.signatory %}, represented by {{ b.signatory }}{% endif %}.
{% if b.email %}E-mail: {{ b.email }}{% if b.phone %} · {% endif %}{% endif %}{% if b.phone %}Phone: {{ b.phone }}{% endif %}
{% endfor %}
{% if buyers.size > 1 %}They are together called the Buyer, and are jointly and severally bound.{% endif %}

## 1. Purpose

The Seller is building {{ project.name }}{% if project.address %}, at {{ project.address }}{% endif %}, in {% if project.postcode %}{{ project.postcode }} {% endif %}{{ project.city }}. It reserves for the Buyer the right to buy the property below before its completion, and will offer it to nobody else while this contract runs.

## 2. The property

| Lot | Type | Building | Floor | Area | With VAT |
| --- | --- | --- | --- | ---: | ---: |
{% for u in units -%}
| {{ u.lot }} | {{ u.type }} | {{ u.building | default: "–" }} | {{ u.floor | default: "–" }} | {% if u.surfaceM2 == "0" %}–{% else %}{{ u.surfaceM2 }} m²{% endif %} | {{ u.price }} |
{% endfor %}
{% if unit.mainRooms %}Lot {{ unit.lot }} has {{ unit.mainRooms }} main room{% if unit.mainRooms != "1" %}s{% endif %} and a living area of about {{ unit.surfaceM2 }} m². {% endif %}{% if unit.outdoorM2 and unit.outdoorM2 != "0" %}The home has {{ unit.outdoorM2 }} m² of outdoor space. {% endif %}{% if unit.orientation %}Orientation: {{ unit.orientation }}. {% endif %}Areas are taken from the plans and may vary slightly once built.

## 3. Price

{% if sale.hasDiscount %}The list price is {{ sale.price }} with VAT. After a discount of {{ sale.discount }}, the price is:{% endif %}

| | Amount |
| --- | ---: |
| Price before VAT | {{ sale.priceBeforeVat }} |
{% for line in vatLines -%}
| VAT at {{ line.rate }} | {{ line.vat }} |
{% endfor -%}
| **Price with VAT** | **{{ sale.netPrice }}** |

The price is firm, save for a change in the rate of VAT. It leaves out the costs of the deed and of any loan. It is paid in stages as the works advance{% if document.frenchLaw %}. In total, payments may not pass 35% when the foundations are finished, 70% when the building is watertight and 95% at completion. The rest is due at handover, and nothing but the deposit may be asked before the deed{% endif %}.

## 4. Financing

{% if sale.usesLoan %}The Buyer will pay with the help of a loan{% if sale.loanAmount %} of **{{ sale.loanAmount }}**{% endif %}. This contract depends on the Buyer obtaining an offer of that loan within {{ sale.loanDays }} days of signature. The Buyer will apply without delay, and pass each offer or refusal to the Seller.
{% else %}The Buyer will pay without a loan.{% if document.frenchLaw %} A Buyer who is a consumer must write by hand, above their signature, that they know they lose the protection of the French consumer code if they borrow all the same (article L313-42).{% endif %}
{% endif %}
## 5. Deposit

{% if sale.hasDeposit %}The Buyer pays a deposit of **{{ sale.deposit }}**, which counts towards the price.{% if project.escrowHolder or document.frenchLaw %} It is held in escrow, in the Buyer’s name, by {{ project.escrowHolder | default: "[escrow holder]" }}.{% endif %} It is refunded in full if the sale does not go ahead through the Seller’s doing{% if sale.usesLoan %}, or because the loan is refused{% endif %}{% if document.frenchLaw %}, and in the other cases of article R261-31, within three months of the Buyer’s claim{% endif %}. A Buyer who leaves with no such ground may forfeit it.
{% else %}No deposit is paid.
{% endif %}
## 6. Timetable

The deed of sale is planned for **{{ sale.plannedDeedOn }}**{% if project.notary or document.frenchLaw %}, before {{ project.notary | default: "[notary]" }}{% endif %}.{% if document.frenchLaw %} The draft deed will be notified to the Buyer at least one month earlier.{% endif %} The works are to be finished, and the property handed over, in **{{ project.deliveryQuarter }}**, unless force majeure or another legitimate cause suspends them.{% if project.completionGuarantor or document.frenchLaw %} Completion is guaranteed by {{ project.completionGuarantor | default: "[completion guarantor]" }}.{% endif %}
{% if document.frenchLaw %}
## 7. Right of withdrawal

A Buyer who is not a professional may withdraw, with no reason and at no cost, within **ten days** from the day after the letter notifying this contract is first presented to them (article L271-1). Each buyer is notified separately. To withdraw, send the Seller a registered letter with acknowledgement of receipt before that period ends. Any deposit is then refunded within 21 days.

## 8. Mediation

If a written complaint to the Seller does not settle a dispute, a Buyer who is a consumer may turn, free of charge, to this mediator: {{ project.mediator | default: "[consumer mediator]" }}.
{% endif %}{% if annexes.size > 0 %}
## Annexes

These documents follow, and are part of the contract:

{% for annex in annexes -%}
- {{ annex.name }}
{% endfor %}{% endif %}
## Signatures

Drawn up on {{ document.date }}, in one copy for each party.

> **The Seller**
> {{ project.sellingCompany | default: organization.name }}
> Place, date and signature
{% for b in buyers %}
> **The Buyer**
> {{ b.name }}{% if b.signatory %}, by {{ b.signatory }}{% endif %}
> Place, date and signature
{% endfor %}`

export const notice = `# Confirmation of contact details

{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}

Dear {{ buyer.name }},

We will need to reach you at each step of your purchase, sometimes at short notice. The number that we have for you is **{{ buyer.phone }}**. Please tell us if it is wrong, or when it changes.

Your deed of sale is planned for {{ sale.plannedDeedOn }}, and the handover for {{ project.deliveryQuarter }}.

Yours sincerely,

{{ sale.ownerName }}
{{ organization.name }}, {{ document.date }}
`
