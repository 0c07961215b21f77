import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { Statement } from '@crm/domain/payments/contract'
import type { Row } from '../../platform/database/tables.ts'
import type { Source } from '../documents/produce-document.ts'
import { withFrenchSpacing } from '../documents/specimens/french.ts'

export const certificateName = { en: 'Architect’s certificate', fr: 'Attestation de l’architecte' }

const HEAD = `{{ project.sellingCompany | default: organization.name }} · {{ document.date }}

**{% for b in buyers %}{{ b.name }}{% unless forloop.last %}, {% endunless %}{% endfor %}** {% if buyer.address %}
{{ buyer.address }}
{% if buyer.postcode %}{{ buyer.postcode }} {% endif %}{% if buyer.city %}{{ buyer.city }}{% endif %}{% endif %}

## {{ project.name }}, {{ project.city }} · Lot {{ unit.lot }}`

const CALL = {
  en: {
    name: 'Fund call no.',
    body: `# {{ letter.name }}

${HEAD}

Dear Sir or Madam,

The works reached this stage on {{ letter.reachedOn }}: {{ letter.stage }}.{% if letter.certified %} The architect’s certificate is in your own space.{% endif %} Under your deed, this brings the total called to {{ letter.percent }} of the price of {{ sale.netPrice }}.

| | Amount |
| --- | ---: |
| This call | {{ letter.amount }} |
{% if letter.credit %}| Deposit and payments set against it | – {{ letter.credit }} |
{% endif %}| **To pay {% if letter.dueOn %}by {{ letter.dueOn }}{% else %}with the keys{% endif %}** | {{ letter.due }} |

Please pay by bank transfer, with the reference {{ unit.lot }}-{{ letter.number }}. If you have a loan, pass this letter on to your bank.{% if letter.arrears %} This does not include {{ letter.arrears }} still due on earlier calls, which keep their own due dates.{% endif %}{% if letter.interest %} A late payment bears interest of {{ letter.interest }} a month.{% endif %}

**The bank details are shown only in your own space, once you have signed in.** We never send them by e-mail or in a letter: if you receive any, call us before you pay.

Yours faithfully,

{{ organization.name }}
`,
  },
  fr: {
    name: 'Appel de fonds n°',
    body: withFrenchSpacing(`# {{ letter.name }}

${HEAD}

Madame, Monsieur,

Le {{ letter.reachedOn }}, les travaux ont atteint ce stade : {{ letter.stage }}.{% if letter.certified %} L’attestation de l’architecte est dans votre espace.{% endif %} Conformément à votre acte, le total appelé est porté à {{ letter.percent }} du prix de {{ sale.netPrice }}.

| | Montant |
| --- | ---: |
| Présent appel | {{ letter.amount }} |
{% if letter.credit %}| Dépôt de garantie et versements imputés | – {{ letter.credit }} |
{% endif %}| **À régler {% if letter.dueOn %}au plus tard le {{ letter.dueOn }}{% else %}à la remise des clés{% endif %}** | {{ letter.due }} |

Merci de régler par virement, avec la référence {{ unit.lot }}-{{ letter.number }}. Si vous avez un prêt, transmettez cette lettre à votre banque.{% if letter.arrears %} Ce montant ne comprend pas {{ letter.arrears }} restant dus sur les appels précédents, qui conservent leur échéance.{% endif %}{% if letter.interest %} Tout retard porte intérêt à {{ letter.interest }} par mois.{% endif %}

**Les coordonnées bancaires figurent uniquement dans votre espace, après connexion.** Nous ne les envoyons jamais par e-mail ni par courrier : si vous en recevez, appelez-nous avant de payer.

Veuillez agréer, Madame, Monsieur, nos salutations distinguées.

{{ organization.name }}
`),
  },
}

type Call = Row<'fundCalls'> &
  Pick<Row<'reaches'>, 'reachedOn' | 'certificateId'> & {
    due: number
    arrears: number
    lateInterestPercent: number | null
  }

/** A letter asks for its own call alone, so a bank that pays every letter pays nothing twice. */
export function callLetter(language: Language, call: Call): Source {
  const { money, longDay, percent } = formats[language]
  const { number, amount, due, arrears } = call
  const name = `${CALL[language].name} ${number}`
  const letter = {
    name,
    number,
    stage: call.stageName,
    reachedOn: longDay(call.reachedOn),
    certified: call.certificateId !== null,
    percent: percent(call.cumulativePercent),
    amount: money(amount),
    credit: due < amount && money(amount - due),
    arrears: arrears > 0 && money(arrears),
    due: money(due),
    dueOn: call.dueOn && longDay(call.dueOn),
    interest: call.lateInterestPercent && percent(call.lateInterestPercent),
  }
  return { id: null, kind: 'notice', purpose: 'fundCall', language, name, body: CALL[language].body, letter }
}

const STATEMENT = {
  en: {
    name: 'Statement',
    headings: 'Date | Entry | Called | Paid',
    deposit: 'Deposit',
    payment: 'Payment',
    reversal: 'Reversal',
    total: 'Total',
    price: 'Price',
    due: 'Due',
    inEscrow: 'In escrow',
    interest: 'Late interest',
  },
  fr: {
    name: 'Relevé de compte',
    headings: 'Date | Libellé | Appelé | Réglé',
    deposit: 'Dépôt de garantie',
    payment: 'Règlement',
    reversal: 'Extourne',
    total: 'Total',
    price: 'Prix',
    due: 'Reste dû',
    inEscrow: 'Consigné',
    interest: 'Intérêts de retard',
  },
}

export function statementLetter(language: Language, { calls, payments, deposit, totals }: Statement): Source {
  const [words, { money, longDay }] = [STATEMENT[language], formats[language]]
  const entries = [
    ...calls
      .filter(({ voided }) => !voided)
      .map((call) => [call.issuedOn, `${call.number} · ${call.stageName}`, money(call.amount), '']),
    ...payments.map(({ paidOn, amount }) => [
      paidOn,
      amount > 0 ? words.payment : words.reversal,
      '',
      money(amount),
    ]),
  ].sort(([a = ''], [b = '']) => a.localeCompare(b))
  const rows = [
    ...(deposit > 0 ? [['', words.deposit, '', money(deposit)]] : []),
    ...entries.map(([day = '', ...cells]) => [longDay(day), ...cells]),
    ['', words.total, money(totals.called), money(totals.paid)],
  ]
  const sums = (['price', 'due', 'inEscrow', 'interest'] as const).filter(
    (key) => key === 'due' || totals[key] > 0,
  )
  const body = `# ${words.name}

${HEAD}

| ${words.headings} |
| --- | --- | ---: | ---: |
{% for row in letter.rows %}|{% for cell in row %} {{ cell }} |{% endfor %}
{% endfor %}
${sums.map((key) => `**${words[key]}** ${money(totals[key])}`).join(' · ')}`
  return { id: null, kind: 'notice', language, name: words.name, body, letter: { rows } }
}
