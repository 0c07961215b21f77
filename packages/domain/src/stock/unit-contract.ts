import { z } from 'zod'
import { ADMINS, EVERYONE, SELLERS } from '../accounts/roles.ts'
import { cents, day, id, instant, named, optional, requiredText, text, version } from '../fields.ts'
import { option } from '../options/contract.ts'
import { anyOf, defineRoute, pageOf, pageQuery, sortOrder } from '../route.ts'
import { saleSteps } from '../sales/step-names.ts'
import { isAnnex, type UnitType, unitStatuses, unitTypes } from './units.ts'

const area = z.number().min(0).max(100_000).multipleOf(0.01)
const floor = z.int().min(-10).max(200)

export const unitFields = z.object({
  lot: requiredText(30),
  type: z.enum(unitTypes),
  floor: floor.nullable().optional(),
  surfaceM2: area,
  /** Cents, VAT included. */
  price: cents,
  building: optional(text(40)),
  vatRate: z.number().min(0).max(100).multipleOf(0.01).optional(),
  outdoorM2: area.nullable().optional(),
  /** A compass point such as `south-west` is translated; other text is shown as it is. */
  orientation: optional(text(40)),
  /** The home that a parking or cellar is held and sold with. */
  homeId: id.nullable().optional(),
  withheld: z.boolean().optional(),
  withheldReason: optional(text(200)),
})

/** The rules that depend on the unit's type. An edit is checked against them once merged with the unit. */
function checkUnit(
  unit: { type: UnitType; floor?: number | null; surfaceM2: number; price: number; homeId?: string | null },
  context: z.RefinementCtx,
): void {
  const fault = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message })
  if (isAnnex(unit.type)) return
  if (unit.type !== 'house' && typeof unit.floor !== 'number') fault('floor', 'required')
  if (unit.surfaceM2 === 0) fault('surfaceM2', 'invalid')
  if (unit.price === 0) fault('price', 'invalid')
  if (unit.homeId) fault('homeId', 'invalid')
}

export const newUnit = unitFields.superRefine(checkUnit)

export const unitSummary = z.object({
  id,
  projectId: id,
  projectName: z.string(),
  lot: z.string(),
  building: z.string().nullable(),
  type: z.enum(unitTypes),
  floor: z.int().nullable(),
  surfaceM2: z.number(),
  outdoorM2: z.number().nullable(),
  orientation: z.string().nullable(),
  price: cents,
  vatRate: z.number(),
  status: z.enum(unitStatuses),
  /** Optioned by a reservation that awaits approval. A partner is told of their own only. */
  reservationPending: z.boolean(),
  /** Kept for some partners. Other partners do not see it. */
  allotted: z.boolean(),
  homeId: id.nullable(),
  planUrl: z.string().nullable(),
  updatedAt: instant,
})
export type UnitSummary = z.output<typeof unitSummary>

const unitEventKinds = [
  'edited',
  'priceChanged',
  'planChanged',
  'withheld',
  'putOnSale',
  'optionPlaced',
  'optionGranted',
  'optionExtended',
  'optionHandedOver',
  'optionReleased',
  'optionExpired',
  'saleStep',
  'leftSale',
] as const
export type UnitEventKind = (typeof unitEventKinds)[number]

const unitEventDetails = z.object({
  fromPrice: cents.optional(),
  toPrice: cents.optional(),
  fields: z.array(z.string()).optional(),
  step: z.enum(saleSteps).optional(),
})
export type UnitEventDetails = z.output<typeof unitEventDetails>

const unitEvent = unitEventDetails.extend({
  id,
  kind: z.enum(unitEventKinds),
  byName: z.string().nullable(),
  saleId: id.nullable(),
  at: instant,
})
export type UnitEvent = z.output<typeof unitEvent>

export const unitActions = ['placeOption', 'reserve', 'queue', 'edit', 'delete'] as const
export type UnitAction = (typeof unitActions)[number]

const linkedLot = z.object({ id, lot: z.string(), type: z.enum(unitTypes), price: cents })

const unit = unitSummary.extend({
  planContentType: z.string().nullable(),
  withheld: z.boolean(),
  /** Given to the team only. */
  withheldReason: z.string().nullable(),
  /** Set while only some partners may take it. A partner is given no name but their own. */
  allotment: z.object({ until: day, partners: z.array(named) }).nullable(),
  home: linkedLot.nullable(),
  annexes: z.array(linkedLot),
  /** The option or sale that holds the unit, when the reader may see it. */
  option: option.nullable(),
  sale: z.object({ id, step: z.enum(saleSteps), buyers: z.array(named) }).nullable(),
  /** Once it has had an option or a sale, its lot number and type are fixed and it cannot be deleted. */
  hasHistory: z.boolean(),
  /** The latest 100 entries, newest first. A partner sees their own only. */
  history: z.array(unitEvent),
  version: z.int(),
  actions: z.array(z.enum(unitActions)),
})
export type Unit = z.output<typeof unit>

const unitSorts = ['lot', 'type', 'floor', 'surfaceM2', 'price'] as const
export type UnitSort = (typeof unitSorts)[number]

export const listUnits = defineRoute({
  method: 'GET',
  path: '/units',
  summary: 'Search the stock. `q` looks in lot numbers',
  access: SELLERS,
  query: pageQuery.extend({
    projectId: id.optional(),
    type: anyOf(z.enum(unitTypes)).optional(),
    floor: anyOf(z.coerce.number<number>().pipe(floor)).optional(),
    status: anyOf(z.enum(unitStatuses)).optional(),
    minPrice: z.coerce.number<number>().pipe(cents).optional(),
    maxPrice: z.coerce.number<number>().pipe(cents).optional(),
    sort: z.enum(unitSorts).default('lot'),
    order: sortOrder.default('asc'),
  }),
  output: pageOf(unitSummary),
})

export const createUnit = defineRoute({
  method: 'POST',
  path: '/projects/:id/units',
  summary: 'Add a unit to a project',
  access: ADMINS,
  body: newUnit,
  output: unit,
  creates: true,
  errors: ['lot_number_in_use', 'unit_held'],
})

export const getUnit = defineRoute({
  method: 'GET',
  path: '/units/:id',
  summary: 'Read a unit, with its holder and history',
  access: SELLERS,
  output: unit,
})

export const editUnit = defineRoute({
  method: 'PATCH',
  path: '/units/:id',
  summary: 'Edit a unit. Running options and sales keep their prices',
  access: ADMINS,
  body: unitFields.partial().extend({ version }),
  output: unit,
  errors: ['lot_number_in_use', 'unit_has_history', 'unit_held', 'stale_version'],
})

export const deleteUnit = defineRoute({
  method: 'DELETE',
  path: '/units/:id',
  summary: 'Delete a unit that has never had an option or a sale',
  access: ADMINS,
  errors: ['unit_has_history'],
})

export const setPlan = defineRoute({
  method: 'POST',
  path: '/units/:id/plan',
  summary: 'Set a unit’s plan: a PDF, PNG, JPEG or WebP',
  access: ADMINS,
  upload: true,
  output: unit,
  errors: ['file_type_not_accepted', 'file_unreadable'],
})

export const getPlan = defineRoute({
  method: 'GET',
  path: '/units/:id/plan',
  summary: 'Download a unit’s plan. A client gets the plans of what they are buying',
  access: EVERYONE,
  output: 'file',
})
