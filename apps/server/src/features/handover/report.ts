import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { Unsettled } from '@crm/domain/handover/settlement'
import type { Source } from '../documents/produce-document.ts'
import { withFrenchSpacing } from '../documents/specimens/french.ts'
import type { Visit } from './record-handover.ts'

const WORDS = {
  en: {
    name: 'Handover report',
    opening: (seller: string, buyers: string, lots: string) =>
      `On {{ letter.on }}, ${seller} handed over to ${buyers} these lots, after a visit together: ${lots}.`,
    headings: {
      balance: 'Balance of the price',
      inventory: 'Keys and meters',
      keys: 'Keys | Number',
      meters: 'Meter | Reading',
      snags: 'Snags',
    },
    paid: 'The price is paid in full.',
    escrow: 'Placed in escrow',
    owed: 'Still owed',
    signedFor: 'A payment was recorded after the signature. The balance shown to the buyer was',
    noSnag: 'The buyer reports no snag.',
    photos: 'photos in the buyer’s space',
    rights:
      'The buyer may still report visible defects until the later of the acceptance of the works and one month after today (civil code, article 1642-1).',
    signed: 'Signed on screen by',
  },
  fr: {
    name: 'Procès-verbal de livraison',
    opening: (seller: string, buyers: string, lots: string) =>
      `Le {{ letter.on }}, après une visite contradictoire, ${seller} a livré à ${buyers} les lots suivants : ${lots}.`,
    headings: {
      balance: 'Solde du prix',
      inventory: 'Clés et compteurs',
      keys: 'Clés | Nombre',
      meters: 'Compteur | Relevé',
      snags: 'Réserves',
    },
    paid: 'Le prix est intégralement réglé.',
    escrow: 'Somme consignée',
    owed: 'Reste dû',
    signedFor: 'Un règlement a été enregistré après la signature. Le solde présenté à l’acquéreur était de',
    noSnag: 'L’acquéreur ne formule aucune réserve.',
    photos: 'photos dans l’espace acquéreur',
    rights:
      'L’acquéreur peut encore signaler les vices apparents jusqu’à la plus tardive de ces dates : la réception des travaux, ou un mois après ce jour (code civil, article 1642-1).',
    signed: 'Signé à l’écran par',
  },
}

export function handoverReport(language: Language, visit: Visit, { escrowed, owed }: Unsettled): Source {
  const [words, { money, longDay }] = [WORDS[language], formats[language]]
  const listOf = (item: string, list: string) =>
    `{% for each in ${list} %}{{ each.${item} }}{% unless forloop.last %}, {% endunless %}{% endfor %}`
  const table = (
    list: 'keys' | 'meters',
    value: string,
  ) => `{% if letter.${list}.size > 0 %}| ${words.headings[list]} |
| --- | ---: |
{% for each in letter.${list} %}| {{ each.name }} | {{ each.${value} }} |
{% endfor %}{% endif %}`
  const unsettled = [
    escrowed > 0 && `${words.escrow} · ${money(escrowed)}`,
    owed > 0 && `${words.owed} · ${money(owed)}`,
  ]

  const body = `# ${words.name}

{{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}

${words.opening('{{ project.sellingCompany | default: organization.name }}', listOf('name', 'buyers'), listOf('lot', 'units'))}

## ${words.headings.balance}

${unsettled.filter(Boolean).join('\n') || words.paid}

${visit.signedBalance ? `${words.signedFor} ${money(visit.signedBalance)}.` : ''}

## ${words.headings.inventory}

${table('keys', 'count')}
${table('meters', 'reading')}
## ${words.headings.snags}
{% for room in letter.rooms %}
| {{ room.name }} |
| --- |
{% for snag in room.snags %}| {{ snag.text }}{% if snag.photoIds.size > 0 %} (${words.photos}){% endif %} |
{% endfor %}{% else %}
${words.noSnag}
{% endfor %}
{% if document.frenchLaw %}${words.rights}{% endif %}`
  const rooms = Array.from(
    Map.groupBy(visit.snags, ({ room }) => room),
    ([name, snags]) => ({ name, snags }),
  )
  return {
    id: null,
    kind: 'notice',
    purpose: 'handoverReport',
    language,
    name: words.name,
    body: language === 'fr' ? withFrenchSpacing(body) : body,
    letter: { keys: visit.keys, meters: visit.meters, rooms, on: longDay(visit.on) },
    signature: { caption: `${words.signed} ${visit.signedBy}`, strokes: visit.signature },
  }
}
