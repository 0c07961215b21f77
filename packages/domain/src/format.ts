import { type Day, parseQuarter } from './calendar.ts'
import type { Language } from './fields.ts'

/** Amounts and dates, written alike on screens and in documents. */
export const formats = { fr: formatsFor('fr'), en: formatsFor('en') } satisfies Record<Language, unknown>
export type Formats = ReturnType<typeof formatsFor>

function formatsFor(language: Language) {
  const locale = language === 'fr' ? 'fr-FR' : 'en-GB'
  const euros = (digits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    })
  const wholeEuros = euros(0)
  const exactEuros = euros(2)
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 })
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 })
  const longDay = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' })

  return {
    locale,
    money: (cents: number) => (cents % 100 === 0 ? wholeEuros : exactEuros).format(cents / 100),
    number: (value: number) => decimal.format(value),
    percent: (value: number) => percent.format(value / 100),
    area: (squareMetres: number) => `${decimal.format(squareMetres)}\u00A0m²`,
    longDay(day: Day) {
      const written = longDay.format(new Date(day))
      return language === 'fr' ? written.replace(/^1 /, '1er ') : written
    },
    quarter(quarter: string) {
      const { year, number } = parseQuarter(quarter)
      if (language === 'en') return `Q${number} ${year}`
      return `${number === 1 ? '1er' : `${number}e`} trim. ${year}`
    },
    // Phones have no Intl.ListFormat.
    list(items: readonly string[]) {
      if (items.length < 2) return items.join('')
      return `${items.slice(0, -1).join(', ')} ${language === 'fr' ? 'et' : 'and'} ${items.at(-1)}`
    },
  }
}
