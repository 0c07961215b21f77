const buyer = [
  'name',
  'firstName',
  'lastName',
  'companyName',
  'siren',
  'signatory',
  'email',
  'phone',
  'address',
  'postcode',
  'city',
  'birthDate',
  'birthPlace',
  'maritalStatus',
] as const

const unit = [
  'lot',
  'type',
  'mainRooms',
  'building',
  'floor',
  'surfaceM2',
  'outdoorM2',
  'orientation',
  'price',
  'vatRate',
] as const

/** Every field that a template may use. The plural groups are lists, for `{% for %}`. */
export const mergeFields = {
  document: ['date', 'frenchLaw'],
  organization: ['name'],
  project: [
    'name',
    'address',
    'postcode',
    'city',
    'deliveryQuarter',
    'sellingCompany',
    'notary',
    'escrowHolder',
    'completionGuarantor',
    'mediator',
  ],
  sale: [
    'price',
    'discount',
    'hasDiscount',
    'netPrice',
    'priceBeforeVat',
    'vat',
    'financing',
    'usesLoan',
    'loanAmount',
    'loanDays',
    'deposit',
    'hasDeposit',
    'plannedDeedOn',
    'ownerName',
  ],
  buyer,
  unit,
  buyers: buyer,
  units: unit,
  vatLines: ['rate', 'beforeVat', 'vat', 'withVat'],
  annexes: ['name'],
} as const

export const mergeLists = ['buyers', 'units', 'vatLines', 'annexes'] as const

/** These say yes or no, for `{% if %}`. */
export const mergeConditions = ['frenchLaw', 'hasDiscount', 'usesLoan', 'hasDeposit']

type Group = keyof typeof mergeFields

/** Text as it is printed, a yes or no for conditions, or null where nothing is known. */
type MergeValue = string | boolean | null
export type MergeRecord<Name extends Group> = Record<(typeof mergeFields)[Name][number], MergeValue>

export type MergeValues = {
  [Name in Group]: Name extends (typeof mergeLists)[number] ? MergeRecord<Name>[] : MergeRecord<Name>
}
