import { z } from 'zod'
import { TEAM } from '../accounts/roles.ts'
import { cents, version } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { reservation, sale, saleLine } from './contract.ts'

const change = reservation.partial().extend({
  /** For every lot. Their amounts before VAT stay as they are. */
  vatRate: z.number().min(0).max(100).multipleOf(0.01).optional(),
  version,
})

const errors = [
  'step_not_allowed',
  'stale_version',
  'sale_changed',
  'unit_just_taken',
  'unit_withheld',
  'unit_attached_to_home',
  'option_contact_not_buyer',
  'discount_over_price',
  'discount_needs_approval',
  'loan_over_net_price',
  'deposit_over_net_price',
  'deposit_over_legal_cap',
  'deposit_already_received',
] as const

export const previewSaleChange = defineRoute({
  method: 'POST',
  path: '/sales/:id/changes/preview',
  summary: 'Work out the lots and the price that a change would give. Stores nothing',
  access: TEAM,
  body: change,
  output: z.object({ lines: z.array(saleLine), price: cents, discount: cents }),
  errors,
})

export const changeSale = defineRoute({
  method: 'POST',
  path: '/sales/:id/changes',
  summary:
    'Between approval and deed, swap to another unit of the project, or change annexes, buyers, financing, VAT or dates',
  access: TEAM,
  body: change,
  output: sale,
  errors,
})
