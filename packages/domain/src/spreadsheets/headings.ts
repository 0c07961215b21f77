import { plainWords } from '../typed/words.ts'
import type { ContactColumn, GridColumn } from './columns.ts'

/** Patterns for the plain words of each column's heading. Where a file has several, the earlier pattern wins. */
export type Headings<Column extends string> = Record<Column, string[]>

const BUYER = '(acquereurs?|acheteurs?|clients?|reservataires?|buyers?|purchasers?)'
const ofBuyer = (what: string) => `(${what}) ${BUYER}|${BUYER} (${what})`
const [LAST_NAME, FIRST_NAME] = [
  'nom|nom famille|last ?name|surname|family name',
  'prenom|first ?name|given name',
]
const [EMAIL, PHONE] = [
  '(adresse )?(e ?mail|mail|courriel|mel)( address)?',
  '(n |numero )?(tel|telephone|phone)( number)?',
]
const MOBILE = '((tel|telephone) )?(portable|mobile|gsm|cell)( phone)?'
const OUTDOOR = '(balcon|terrasse|jardin|loggia|balcony|terrace|garden)s?'
const PRICE =
  '(prix|price|tarif|pv)( vente| catalogue| public| total| lot| logement)?|(list|sale|selling) price'

export const gridHeadings: Headings<GridColumn> = {
  lot: [
    '((n|no|num|numero|ref|code) )?(lots?|unit)( (n|no|number|numero|ref))?',
    '((n|no|numero) )?(logement|appartement|appt)|ref|reference|plot',
    'n|no|numero',
  ],
  building: ['bat|batiment|building|immeuble|bloc|block', 'cage|ilot'],
  type: [
    'typologie|typo',
    '(unit )?type( bien| lot| logement)?',
    '((nb|nbre|nombre) )?pieces|rooms',
    'nature',
  ],
  nature: ['nature( bien| lot)?', '(unit )?type( bien| lot| logement)?'],
  floor: ['etage|niveau|niv|etg|floor|level|storey'],
  surfaceM2: [
    'shab|sh|(surface|surf|s) (habitable|hab)|living area',
    'surface|surf|superficie|area|size|surfacem2|floor area',
  ],
  outdoorM2: [
    '((surface|surf) )?(exterieure?s?|ext)|outdoor( area| surface|m2)?',
    // Beside `Surface balcon`, a bare `Balcon` counts them.
    `(surface|surf) ${OUTDOOR}( ${OUTDOOR})*`,
    `${OUTDOOR}( ${OUTDOOR})*`,
  ],
  orientation: ['orientation|exposition|expo|facing|aspect|exposure'],
  price: [
    `((${PRICE}) )?(ttc|(incl|inc|including|with) vat|vat (incl|included))( (tva )?20)?|(${PRICE}) tva 20`,
    PRICE,
    `(${PRICE})( ttc)?( (tva )?(5 5|10))?( (parking|pk|stationnement) (inclus|compris))?`,
  ],
  priceBeforeVat: [`((${PRICE}) )?(ht|hors taxes?|(excl|ex|excluding|before) vat)`],
  vatRate: ['(taux )?tva|vat( ?rate)?'],
  home: ['rattachee? (a|au lot)|lot principal|attached to|main lot'],
  project: ['programme|project|residence|operation'],
  status: ['statut|etat|status|disponibilite|dispo|availability|(statut|etat) commercial'],
  withheldReason: ['motif( retrait)?|(withheld )?reason'],
  name: [`((nom (et )?prenom|prenom (et )?nom) )?${BUYER}( name| 1)?|vendu a|sold to`],
  lastName: [ofBuyer(LAST_NAME), LAST_NAME],
  firstName: [ofBuyer(FIRST_NAME), FIRST_NAME],
  email: [ofBuyer(EMAIL), EMAIL],
  phone: [ofBuyer(`${MOBILE}|${PHONE}`), MOBILE, PHONE],
  statusOn: ['date|date statut|status date'],
  reservedOn: [
    '(date )?(resa|reservation|contrat|signature)|reserve le|reservation date|reserved on|signed on',
  ],
  deedOn: ['(date )?(signature )?acte( authentique| vente| le)?|deed( date| on)?|sold on'],
  deliveredOn: ['(date )?remise cles|livre le|delivered on|handover date'],
  discount: ['remise|discount'],
  deposit: ['depot( garantie)?|dg|deposit'],
  financing: ['financement|financing'],
  loanAmount: ['montant pret|loan amount'],
}

export const contactHeadings: Headings<ContactColumn> = {
  lastName: [LAST_NAME],
  firstName: [FIRST_NAME],
  name: ['nom complet|nom (et )?prenom|prenom (et )?nom|(full |display )?name|contact|client|prospect'],
  companyName: ['societe|raison sociale|entreprise|company( ?name)?|organization name'],
  email: [`${EMAIL}|adresse messagerie|e mail 1 value`],
  phone: [`${MOBILE}|phone 1 value`, PHONE],
  otherPhone: [
    `${PHONE}|phone 2 value`,
    '((tel|telephone) )?(fixe|domicile)|home phone',
    '(tel|telephone) (bureau|pro)|(business|work) phone',
  ],
  address: ['adresse( postale)?|address|rue|(home |address 1 )?street'],
  postcode: ['cp|code postal|post ?code|(home |address 1 )?postal code|zip( code)?'],
  city: ['ville|commune|(home |address 1 )?city|town'],
  budget: ['budget( max| maximum)?'],
  source: ['source|origine|provenance'],
  notes: ['notes?|commentaires?|remarques?|observations?|comments?'],
  language: ['langue|language'],
  birthDate: ['date naissance|nee? (e )?le|birth ?date|date birth|birthday'],
  birthPlace: ['lieu naissance|birth ?place|place birth'],
  maritalStatus: ['situation (familiale|matrimoniale|famille)|marital ?status'],
  siren: ['(n )?siren'],
  signatory: ['signataire|signatory'],
  owner: ['suivi par|owner'],
}

const FILLERS = /\b(de|du|des|d|l|la|en|of|in|s|k|keur|eur|euros?)\b(?! hab)/g
const MONEY = /prix|price|tarif|ttc|\bht\b|vat|€/i

/** `Surface (m²)` is a surface, but `Prix/m²` is not a price. */
function wordsOfHeading(heading: string): string {
  const words = plainWords(heading.slice(0, 80)).replace(FILLERS, '')
  return plainWords(MONEY.test(heading) ? words : words.replace(/\b(m2|sqm)\b/g, ''))
}

/** For each column, the positions of the headings that name it best. More than one is for the user to settle. */
export function matchHeadings<Column extends string>(headings: string[], known: Headings<Column>) {
  const words = headings.map(wordsOfHeading)
  const matches = new Map<Column, number[]>()
  const taken = new Set<number>()
  for (const [column, patterns] of Object.entries<string[]>(known)) {
    for (const source of patterns) {
      const pattern = new RegExp(`^(${source})$`)
      const found = words.flatMap((text, index) => (!taken.has(index) && pattern.test(text) ? [index] : []))
      if (found.length === 0) continue
      matches.set(column as Column, found)
      for (const index of found) taken.add(index)
      break
    }
  }
  return matches
}
