import type { ContactColumn, GridColumn } from '@crm/domain/spreadsheets/columns'
import { t } from '@lingui/core/macro'

export function gridColumnLabels(): Record<GridColumn, string> {
  return {
    lot: t`Lot`,
    building: t`Building`,
    type: t`Type`,
    nature: t`Kind (house, parking…)`,
    floor: t`Floor`,
    surfaceM2: t`Surface`,
    outdoorM2: t`Outdoor surface`,
    orientation: t`Orientation`,
    price: t`Price with VAT`,
    priceBeforeVat: t`Price before VAT`,
    vatRate: t`VAT rate`,
    home: t`Sold with`,
    project: t`Project`,
    status: t`Status`,
    withheldReason: t`Reason for withholding`,
    name: t`Buyer`,
    lastName: t`Buyer’s last name`,
    firstName: t`Buyer’s first name`,
    email: t`Buyer’s e-mail`,
    phone: t`Buyer’s phone`,
    statusOn: t`Status date`,
    reservedOn: t`Reservation date`,
    deedOn: t`Deed date`,
    deliveredOn: t`Handover date`,
    discount: t`Discount`,
    deposit: t`Deposit`,
    financing: t`Financing`,
    loanAmount: t`Loan amount`,
  }
}

export function contactColumnLabels(): Record<ContactColumn, string> {
  return {
    lastName: t`Last name`,
    firstName: t`First name`,
    name: t`Full name`,
    companyName: t`Company name`,
    email: t`E-mail`,
    phone: t`Phone`,
    otherPhone: t`Phone, if the first is blank`,
    address: t`Address`,
    postcode: t`Postcode`,
    city: t`City`,
    budget: t`Budget`,
    source: t`Source`,
    notes: t`Notes`,
    language: t`Language of documents`,
    birthDate: t`Birth date`,
    birthPlace: t`Birth place`,
    maritalStatus: t`Marital status`,
    siren: t`SIREN`,
    signatory: t`Signatory`,
    owner: t`Partner who already has them`,
  }
}
