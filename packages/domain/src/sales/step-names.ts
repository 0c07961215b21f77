/** A sale's step names the last milestone that it reached. */
export const milestones = ['submitted', 'approved', 'signed', 'loanOffer', 'notaryDeed', 'delivered'] as const
export type Milestone = (typeof milestones)[number]

export const saleSteps = [...milestones, 'cancelled'] as const
export type SaleStep = (typeof saleSteps)[number]
