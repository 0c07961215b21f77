import { z } from 'zod'
import { ADMINS } from '../accounts/roles.ts'
import { cents, day, id, ids, named } from '../fields.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'
import { exportQuery } from '../spreadsheets/export-query.ts'
import { commissionBases, commissionStates } from './commission.ts'

const ADMINS_AND_PARTNERS = ['admin', 'partner'] as const
const rate = z.object({ percent: z.number().min(0).max(50).multipleOf(0.01), base: z.enum(commissionBases) })

export const allotUnits = defineRoute({
  method: 'POST',
  path: '/units/allotment',
  summary:
    'Keep units for some partners until a day, in place of any allotment. With no partner it ends theirs',
  access: ADMINS,
  body: z.object({ unitIds: ids(1000).min(1), partnerIds: ids(50), until: day }),
  errors: ['units_held', 'unit_attached_to_home'],
})

export const listProjectPartners = defineRoute({
  method: 'GET',
  path: '/projects/:id/partners',
  summary:
    'List the partners that a project is shared with, and their commission rates. A partner gets their own',
  access: ADMINS_AND_PARTNERS,
  output: z.object({ partners: z.array(named.extend({ rate: rate.nullable(), allotted: z.int() })) }),
})

export const setCommissionRate = defineRoute({
  method: 'POST',
  path: '/projects/:id/commission-rates',
  summary:
    'Set partners’ rate on a project. A sale keeps the rate that it has, and takes this one if it has none',
  access: ADMINS,
  body: rate.extend({ partnerIds: ids(1000).min(1) }),
})

const commission = rate.extend({
  saleId: id,
  lot: z.string(),
  projectName: z.string(),
  buyers: z.array(z.string()),
  partnerId: id,
  partnerName: z.string(),
  amount: cents,
  state: z.enum(commissionStates),
  deedOn: day.nullable(),
  paidOn: day.nullable(),
})
export type Commission = z.output<typeof commission>

const filters = z.object({
  partnerId: id.optional(),
  projectId: id.optional(),
  saleId: id.optional(),
  state: z.enum(commissionStates).optional(),
})
export type CommissionFilters = z.output<typeof filters>

export const listCommissions = defineRoute({
  method: 'GET',
  path: '/commissions',
  summary: 'List commissions, newest first. A partner gets their own',
  access: ADMINS_AND_PARTNERS,
  query: pageQuery.omit({ q: true }).extend(filters.shape),
  output: pageOf(commission),
})

export const getCommissionTotals = defineRoute({
  method: 'GET',
  path: '/commissions/totals',
  summary: 'Add them up in each state',
  access: ADMINS_AND_PARTNERS,
  query: filters,
  output: z.record(z.enum(commissionStates), z.int()),
})

export const exportCommissions = defineRoute({
  method: 'GET',
  path: '/commissions/export',
  summary: 'Export them as a statement',
  access: ADMINS_AND_PARTNERS,
  query: filters.extend(exportQuery.shape),
  output: 'file',
  errors: ['too_many_rows'],
})

export const payCommission = defineRoute({
  method: 'POST',
  path: '/sales/:id/commission',
  summary: 'Record the day on which an earned commission was paid. Null takes back a mistake',
  access: ADMINS,
  body: z.object({ paidOn: day.nullable() }),
  errors: ['sale_not_deeded'],
})
