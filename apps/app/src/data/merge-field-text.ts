import type { mergeFields } from '@crm/domain/documents/merge-fields'
import { t } from '@lingui/core/macro'

type Field = (typeof mergeFields)[keyof typeof mergeFields][number]

/** What a path such as `buyers[1].phone` holds, in words. */
export function mergeFieldLabel(path: string): string {
  const labels: Record<Field, string> = {
    date: t`Date`,
    frenchLaw: t`French law applies`,
    name: t`Name`,
    address: t`Address`,
    postcode: t`Postcode`,
    city: t`City`,
    deliveryQuarter: t`Delivery`,
    sellingCompany: t`Selling company`,
    notary: t`Notary`,
    escrowHolder: t`Escrow holder`,
    completionGuarantor: t`Completion guarantor`,
    mediator: t`Consumer mediator`,
    price: t`List price`,
    discount: t`Discount`,
    hasDiscount: t`There is a discount`,
    netPrice: t`Net price`,
    priceBeforeVat: t`Price before VAT`,
    vat: t`VAT`,
    financing: t`Financing`,
    usesLoan: t`There is a loan`,
    loanAmount: t`Loan amount`,
    deposit: t`Deposit`,
    hasDeposit: t`There is a deposit`,
    plannedDeedOn: t`Planned deed date`,
    ownerName: t`In charge of the sale`,
    firstName: t`First name`,
    lastName: t`Last name`,
    companyName: t`Company name`,
    siren: t`SIREN`,
    signatory: t`Signatory`,
    email: t`E-mail`,
    phone: t`Phone`,
    birthDate: t`Birth date`,
    birthPlace: t`Birth place`,
    maritalStatus: t`Marital status`,
    lot: t`Lot number`,
    type: t`Type`,
    mainRooms: t`Main rooms`,
    building: t`Building`,
    floor: t`Floor`,
    surfaceM2: t`Surface`,
    outdoorM2: t`Outdoor surface`,
    orientation: t`Orientation`,
    vatRate: t`VAT rate`,
    rate: t`VAT rate`,
    beforeVat: t`Price before VAT`,
    withVat: t`Price with VAT`,
  }
  return (labels as Record<string, string | undefined>)[path.split('.').at(-1) ?? ''] ?? path
}
