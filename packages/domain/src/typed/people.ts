import type { MaritalStatus } from '../contacts/contract.ts'
import type { ContactName } from '../contacts/names.ts'
import type { Language } from '../fields.ts'
import type { Financing } from '../sales/steps.ts'
import { choiceParser } from './words.ts'

const COMPANY = /^(SCI|SARL|SASU?|EURL|SNC|SCCV) | (SCI|SARL|SASU?|Ltd)$/
const TITLES = /^((M|MM|Mr|Mrs|Ms|Mme|Mlle|Monsieur|Madame)\.? +((et|and|&) +)?)+/i
const inCapitals = (word: string) => word.length > 1 && word === word.toUpperCase()

/**
 * A whole name from one cell. The last name is what precedes a comma, or else the words in capitals,
 * or else all but one word.
 */
export function splitName(typed: string, { lastNameFirst = false } = {}): Partial<ContactName> {
  if (COMPANY.test(typed)) return { companyName: typed }
  const name = typed.replace(TITLES, '')
  const [, lastName, firstName] = /^([^,]+), *([^,]+)$/.exec(name) ?? []
  if (lastName) return { firstName, lastName: lastName.trim() }
  const words = name.split(/\s+/)
  const others = words.filter((word) => !inCapitals(word))
  if (words.length === 1 || others.length === 0) return { lastName: words.join(' ') }
  if (others.length < words.length)
    return { firstName: others.join(' '), lastName: words.filter(inCapitals).join(' ') }
  if (lastNameFirst) return { firstName: words.at(-1), lastName: words.slice(0, -1).join(' ') }
  return { firstName: words[0], lastName: words.slice(1).join(' ') }
}

export const parseLanguage = choiceParser<Language>({ fr: 'fr|francais|french', en: 'en|anglais|english' })

export const parseFinancing = choiceParser<Financing>({
  cash: 'comptant|sans pret|cash',
  loan: '(avec )?(pret|credit|emprunt)( bancaire| immobilier)?|loan|mortgage',
})

export const parseMaritalStatus = choiceParser<MaritalStatus>({
  single: 'celibataire|single',
  married: 'marie ?e?s?|married',
  civilUnion: 'pacs(e ?e?s?)?|(in a )?civil union',
  divorced: 'divorce ?e?|divorced',
  widowed: 'veuf|veuve|veuf ou veuve|widowed',
})
