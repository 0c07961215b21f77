import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { cents, id, ids, instant, text } from '../fields.ts'
import { anyOf, defineRoute, pageOf, pageQuery } from '../route.ts'

const discountStatuses = ['pending', 'approved', 'refused', 'used'] as const
export type DiscountStatus = (typeof discountStatuses)[number]

/** An approval is for one unit, one buyer and one amount, and serves once. */
const discountRequest = z.object({
  id,
  unitId: id,
  lot: z.string(),
  projectId: id,
  projectName: z.string(),
  contactId: id,
  contactName: z.string(),
  userId: id,
  userName: z.string(),
  /** The list price of the lots when the discount was asked for. */
  price: cents,
  amount: cents,
  comment: z.string(),
  status: z.enum(discountStatuses),
  createdAt: instant,
  actions: z.array(z.literal('decide')),
})
export type DiscountRequest = z.output<typeof discountRequest>

export const requestDiscount = defineRoute({
  method: 'POST',
  path: '/discount-requests',
  summary: 'Ask an admin to approve a discount above 10%. It replaces the user’s pending one for that buyer',
  access: ['staff', 'partner'],
  body: z.object({
    unitId: id,
    contactId: id,
    amount: cents.min(1),
    annexUnitIds: ids(20).optional(),
    comment: text(1000).optional(),
    /** The pending sale that is being corrected, if any. */
    saleId: id.optional(),
  }),
  output: discountRequest,
  creates: true,
  errors: ['unit_just_taken', 'discount_over_price'],
})

export const listDiscountRequests = defineRoute({
  method: 'GET',
  path: '/discount-requests',
  summary: 'List discount requests, newest first',
  access: SELLERS,
  query: pageQuery.extend({ unitId: id.optional(), status: anyOf(z.enum(discountStatuses)).optional() }),
  output: pageOf(discountRequest),
})

export const decideDiscount = defineRoute({
  method: 'POST',
  path: '/discount-requests/:id/decision',
  summary: 'Approve or refuse a discount',
  access: ADMINS,
  body: z.object({ approved: z.boolean() }),
  output: discountRequest,
  errors: ['discount_already_decided'],
})
