import { parseUnitStatus } from '@crm/domain/typed/stock'
import { plainWords } from '@crm/domain/typed/words'
import type { RowReader } from './row-reader.ts'

const TAKEN = '(vendu|reserv|act|optionn|bloqu)(ee?)?e?s?|sold|reserved|optioned|withheld'
const TITLE = new RegExp(
  `^((lots?|logements?|units?|deja) )?(${TAKEN}|ventes|reservations|options)( units)?$`,
)
const HEADING = new RegExp(
  `^(${TAKEN})( (a|par|le|pour|to|by|on|o n))?$|^(date (d |de )?)?(option|vente)$|\\b(acquereur|acheteur|reservataire|buyer|purchaser)s?\\b`,
)
const FREE_HEADING = /^(libre|dispo|disponible|available)( o n)?$/
const REMARK = /^((vendue?|reservee?|actee?) (a|par|le|m|mme|\d+)|(sold|reserved) (to|by|on))\b/
const NO = /^(non?|n|0|faux|false|)$/

/** Whether a line says that its unit is taken anywhere but in the columns that are read: a tick, a remark, a title. */
export function seemsTaken(row: Pick<RowReader<'status'>, 'place' | 'heading' | 'text'>): boolean {
  if (row.text('status')) return false
  // Above a column of statuses, such a title is its legend.
  const titles = row.heading('status') ? [] : row.place.titles
  return (
    titles.some((title) => TITLE.test(plainWords(title))) ||
    row.place.unread.some(({ heading, cell }) => {
      const [name, words] = [plainWords(heading), plainWords(String(cell))]
      if (FREE_HEADING.test(name)) return NO.test(words)
      const status = parseUnitStatus(words)
      if (status) return status !== 'available'
      return (HEADING.test(name) && !NO.test(words)) || REMARK.test(words)
    })
  )
}
