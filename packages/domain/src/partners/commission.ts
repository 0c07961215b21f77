export const commissionBases = ['beforeVat', 'withVat'] as const
export type CommissionBase = (typeof commissionBases)[number]

/** Forecast at the reservation, earned at the deed, and void if the sale falls before it. */
export const commissionStates = ['forecast', 'earned', 'paid', 'void'] as const
export type CommissionState = (typeof commissionStates)[number]
