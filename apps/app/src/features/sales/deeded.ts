import type { Sale } from '@crm/domain/sales/contract'

export function isDeeded({ step }: Pick<Sale, 'step'>): boolean {
  return step === 'notaryDeed' || step === 'delivered'
}
