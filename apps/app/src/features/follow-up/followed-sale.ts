import type { FollowUp } from '@crm/domain/follow-up/contract'
import type { Sale } from '@crm/domain/sales/contract'

export interface FollowedSale {
  sale: Sale
  followUp: FollowUp
}

export interface FollowUpDialogProps extends FollowedSale {
  onClose: () => void
}
