import type { LineError } from '@crm/domain/spreadsheets/line-errors'
import { t } from '@lingui/core/macro'

/** The cause and the fix. The compiler asks for a sentence when a code is added. */
export function lineErrorText({ code, field, value, otherLine = 0 }: LineError): string {
  switch (code) {
    case 'column_missing':
      return t`No column was recognized for this. Choose it under Columns, or add it to the file.`
    case 'column_ambiguous':
      return t`Several columns could hold this. Under Columns, keep only one.`
    case 'quote_unclosed':
      return t`A quotation mark is never closed, so the lines after it cannot be read. Remove it, or save the file as .xlsx.`
    case 'too_many_cells':
      return t`There are more cells than headings, often because a value holds a comma. Save the file as .xlsx.`
    case 'card_unreadable':
      return t`This card is damaged. Export the contact again.`
    case 'required':
      return t`This value is needed. Fill in the cell.`
    case 'invalid':
      if (field === 'type' && value === '')
        return t`An import cannot turn a home into a parking or a cellar. Edit the unit itself.`
      return `${t`This value is not accepted.`} ${acceptedText(field)}`
    case 'too_long':
      return t`This text is too long. Shorten it.`
    case 'out_of_range':
      return ['discount', 'deposit', 'loanAmount'].includes(field ?? '')
        ? t`This is more than the unit’s price allows. Check the amount.`
        : t`This number is too small or too large. Check it, and its unit.`
    case 'repeated':
      return t`This lot is already on line ${otherLine}. Remove one line, or give each its own number.`
    case 'differs_from_other_line':
      return t`Line ${otherLine} gives another value for the same person. Keep only one.`
    case 'number_ambiguous':
      return t`Three digits after the separator could be thousands or decimals. Write two decimals at most.`
    case 'changed_by_excel':
      return t`Excel has turned this into a date or a number. Format the column as Text, then type it again.`
    case 'date_order_unclear':
      return t`The day and the month could be either way round. Answer the question above.`
    case 'date_in_future':
      return t`This day is still to come, yet the status says that it is done. Correct the date or the status.`
    case 'dates_out_of_order':
      return t`The dates are out of order. The reservation comes first, then the deed, then the handover.`
    case 'price_too_low':
      return t`This price seems to be in thousands. Write it in full, or add K€ to the heading.`
    case 'vat_rate_missing':
      return t`A price before VAT needs its rate. Add a VAT column, or give the price with VAT.`
    case 'email_or_phone_required':
      return t`This person has neither an e-mail nor a phone. Add one of them.`
    case 'other_project':
      return t`This line names another project. Import it from that project, or correct the name.`
    case 'home_unknown':
      return t`No home has this lot number, in the file or in the project. Correct it, or empty the cell.`
    case 'unit_has_history':
      return t`This unit has had an option or a sale, so its type is fixed. Put its type back.`
    case 'seems_taken':
      return t`The file suggests that this unit is taken, yet it would go on sale. Give it, or its home, a status.`
    case 'contact_of_partner':
      return t`This is a partner’s contact, and the file changes it. Edit the contact itself.`
    case 'unit_held':
      return t`An option or a sale holds this unit, and the file says otherwise. Correct the line, or update the deal in Sales.`
    case 'held_unit_repriced':
      return t`An option or a sale holds this unit, and the file gives it a new price. Accept it above, or put the price back.`
    case 'sale_cancelled':
      return t`This buyer’s sale of this unit was cancelled. Correct the line, or reserve the unit again.`
    case 'buyer_email_changed':
      return t`An import never changes a buyer’s e-mail. Empty the cell, or have the team change it on the contact.`
  }
}

function acceptedText(field: string | null): string {
  switch (field ?? '') {
    case 'type':
      return t`Write Studio, T1 to T6, House, Parking or Cellar.`
    case 'floor':
      return t`Write one floor, such as 0, 2, -1, RDC or R+1.`
    case 'surfaceM2':
    case 'outdoorM2':
      return t`Write one surface in m², such as 62.35.`
    case 'price':
    case 'priceBeforeVat':
    case 'budget':
    case 'discount':
    case 'deposit':
    case 'loanAmount':
      return t`Write one amount in euros, such as 245000.`
    case 'vatRate':
      return t`Write a percentage, such as 20 or 5.5.`
    case 'status':
      return t`Write Available, Option, Reserved, Sold, Delivered or Withheld.`
    case 'statusOn':
    case 'reservedOn':
    case 'deedOn':
    case 'deliveredOn':
    case 'birthDate':
      return t`Write a whole date, such as 25/03/2026.`
    case 'financing':
      return t`Write Cash or Loan.`
    case 'email':
      return t`Write one address, such as name@example.com.`
    case 'phone':
      return t`Write one number, such as 06 39 98 00 01. A foreign one starts with + and its country code.`
    case 'language':
      return t`Write French or English.`
    case 'maritalStatus':
      return t`Write Single, Married, Civil union, Divorced or Widowed.`
    case 'siren':
      return t`Write the nine digits of the SIREN.`
    case 'home':
    case 'homeId':
      return t`Only a parking or a cellar can be sold with a home.`
    default:
      return t`Write it as plain text, on one line.`
  }
}
