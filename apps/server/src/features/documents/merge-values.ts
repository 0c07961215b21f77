import { daysBetween } from '@crm/domain/calendar'
import { contactName } from '@crm/domain/contacts/names'
import { formatPhone } from '@crm/domain/contacts/phone'
import { mergeFields, type MergeRecord, type MergeValues } from '@crm/domain/documents/merge-fields'
import type { Language } from '@crm/domain/fields'
import { loanConditionFrom } from '@crm/domain/follow-up/check-records'
import { formats } from '@crm/domain/format'
import { sum } from '@crm/domain/money'
import { vatBreakdown } from '@crm/domain/sales/terms'
import { compassPoints, isAnnex } from '@crm/domain/stock/units'
import type { PrintedFacts } from './facts.ts'
import { words } from './words.ts'

/** A sale's facts as a template sees them: worded and formatted in its language. */
export function mergeValuesOf(facts: PrintedFacts, language: Language): MergeValues {
  const format = formats[language]
  const { project, terms } = facts
  const buyers = facts.buyers.map((buyer) => buyerValues(buyer, language))
  const units = facts.lines.map((line) => unitValues(line, language))
  const [buyer] = buyers
  const [unit] = units
  if (!buyer || !unit) throw new Error('A sale has at least one buyer and one lot')
  const vatLines = vatBreakdown(facts.lines, terms.discount)

  return {
    document: { date: format.longDay(facts.today), frenchLaw: facts.org.legalRules === 'france' },
    organization: { name: facts.org.name },
    project: {
      ...(Object.fromEntries(
        mergeFields.project.map((field) => [field, project[field]]),
      ) as MergeRecord<'project'>),
      deliveryQuarter: format.quarter(project.deliveryQuarter).replace('trim.', 'trimestre'),
    },
    sale: {
      price: format.money(terms.price),
      discount: format.money(terms.discount),
      hasDiscount: terms.discount > 0,
      netPrice: format.money(terms.price - terms.discount),
      priceBeforeVat: format.money(sum(vatLines.map((line) => line.beforeVat))),
      vat: format.money(sum(vatLines.map((line) => line.vat))),
      financing: words[language].financing[terms.financing],
      usesLoan: terms.financing === 'loan',
      loanAmount: terms.loanAmount === null ? null : format.money(terms.loanAmount),
      loanDays: String(daysBetween(facts.today, loanConditionFrom(facts.today, facts.org))),
      deposit: format.money(terms.deposit),
      hasDeposit: terms.deposit > 0,
      plannedDeedOn: format.longDay(terms.plannedDeedOn),
      ownerName: facts.ownerName,
    },
    buyer,
    buyers,
    unit,
    units,
    vatLines: vatLines.map((line) => ({
      rate: format.percent(line.vatRate),
      beforeVat: format.money(line.beforeVat),
      vat: format.money(line.vat),
      withVat: format.money(line.withVat),
    })),
    annexes: facts.annexes.map((annex) => ({ name: annex.name.replace(/\.pdf$/, '') })),
  }
}

function buyerValues(contact: PrintedFacts['buyers'][number], language: Language): MergeRecord<'buyer'> {
  const { companyName, signatory, email, address, postcode, city, birthPlace } = contact
  return {
    name: contactName(contact),
    firstName: contact.firstName || null,
    lastName: contact.lastName || null,
    companyName,
    signatory,
    email,
    address,
    postcode,
    city,
    birthPlace,
    siren: contact.siren?.replace(/\d{3}(?=\d)/g, '$&\u00A0') ?? null,
    phone: contact.phone && formatPhone(contact.phone).replaceAll(' ', '\u00A0'),
    birthDate: contact.birthDate && formats[language].longDay(contact.birthDate),
    maritalStatus: contact.maritalStatus && words[language].marital[contact.maritalStatus],
  }
}

function unitValues(line: PrintedFacts['lines'][number], language: Language): MergeRecord<'unit'> {
  const format = formats[language]
  const { types, compass, groundFloor, included } = words[language]
  const point = compassPoints.find((known) => known === line.orientation)
  return {
    lot: line.lot,
    type: types[line.type] ?? line.type,
    mainRooms: line.type === 'studio' ? '1' : (/^T(\d)$/.exec(line.type)?.[1] ?? null),
    building: line.building,
    floor: line.floor === 0 ? groundFloor : (line.floor?.toString() ?? null),
    surfaceM2: format.number(line.surfaceM2),
    outdoorM2: line.outdoorM2 === null ? null : format.number(line.outdoorM2),
    orientation: point ? compass[point] : line.orientation,
    price: line.price === 0 && isAnnex(line.type) ? included : format.money(line.price),
    vatRate: format.percent(line.vatRate),
  }
}
