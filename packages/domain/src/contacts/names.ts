export interface ContactName {
  firstName: string
  lastName: string
  companyName: string | null
}

export function contactName({ firstName, lastName, companyName }: ContactName): string {
  return companyName ?? `${firstName} ${lastName}`.trim()
}

/** The names to list for a sale: a couple reads "Hélène and Marc Lefèvre". */
export function buyerNames(buyers: readonly ContactName[]): string[] {
  const lastName = buyers[0]?.lastName
  const oneFamily = buyers.every(
    (buyer) => !buyer.companyName && buyer.firstName && buyer.lastName === lastName,
  )
  return buyers.map((buyer, index) =>
    oneFamily && index < buyers.length - 1 ? buyer.firstName : contactName(buyer),
  )
}
