import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { QUARTER } from '../calendar.ts'
import { day, id, instant, optional, requiredText, text, version } from '../fields.ts'
import { legalDetails } from '../french-law/contract-details.ts'
import { defineRoute, pageOf, pageQuery } from '../route.ts'

const projectStatuses = ['launched', 'draft', 'delivered'] as const
export type ProjectStatus = (typeof projectStatuses)[number]

/** The papers that are requested of the buyers at approval. */
const papers = z
  .array(z.object({ name: requiredText(80), of: z.enum(['sale', 'eachBuyer', 'loan']) }))
  .max(30)
export type Papers = z.output<typeof papers>

export const projectFields = z.object({
  name: requiredText(120),
  city: requiredText(120),
  deliveryQuarter: z.string().regex(QUARTER),
  status: z.enum(projectStatuses),
  address: optional(text(200)),
  postcode: optional(text(12)),
  sellingCompany: optional(text(400)),
  notary: optional(text(400)),
  escrowHolder: optional(text(400)),
  completionGuarantor: optional(text(400)),
  mediator: optional(text(400)),
  plannedDeedOn: optional(day),
  papers: papers.optional(),
  /** The developer's acceptance of the works, from which the warranties run. */
  worksAcceptedOn: optional(day),
  hasWaitingList: z.boolean().optional(),
  /** The share of its value that its lender wants sold. */
  presaleThreshold: z.int().min(1).max(100).nullable().optional(),
})

/** Homes only: parkings and cellars are left out, and delivered counts under sold. */
const unitCounts = z.object({
  available: z.int(),
  optioned: z.int(),
  reserved: z.int(),
  sold: z.int(),
})
export type UnitCounts = z.output<typeof unitCounts>

export const projectSummary = z.object({
  id,
  orgId: id,
  name: z.string(),
  city: z.string(),
  deliveryQuarter: z.string(),
  status: z.enum(projectStatuses),
  counts: unitCounts,
  /** Homes kept off the market. Always 0 for a partner, who does not see them. */
  withheldCount: z.int(),
  createdAt: instant,
})
export type ProjectSummary = z.output<typeof projectSummary>

const annex = z.object({ id, name: z.string(), bytes: z.int() })
export type Annex = z.output<typeof annex>

const projectActions = ['edit', 'addUnit'] as const

export const project = projectSummary.extend({
  address: z.string().nullable(),
  postcode: z.string().nullable(),
  sellingCompany: z.string().nullable(),
  notary: z.string().nullable(),
  escrowHolder: z.string().nullable(),
  completionGuarantor: z.string().nullable(),
  mediator: z.string().nullable(),
  plannedDeedOn: day.nullable(),
  annexes: z.array(annex),
  papers,
  worksAcceptedOn: day.nullable(),
  hasWaitingList: z.boolean(),
  /** Given to the team only. */
  presaleThreshold: z.int().nullable(),
  /** While anything is listed here, the project's contracts are marked as drafts. */
  missingLegalDetails: z.array(z.enum(legalDetails)),
  /** The floors and buildings that its units are on, for filters and forms. */
  floors: z.array(z.int()),
  buildings: z.array(z.string()),
  version: z.int(),
  actions: z.array(z.enum(projectActions)),
})
export type Project = z.output<typeof project>

export const listProjects = defineRoute({
  method: 'GET',
  path: '/projects',
  summary: 'List projects by name, with their counts',
  access: SELLERS,
  query: pageQuery,
  output: pageOf(projectSummary),
})

export const createProject = defineRoute({
  method: 'POST',
  path: '/projects',
  summary: 'Create a project',
  access: ADMINS,
  body: projectFields,
  output: project,
  creates: true,
})

export const getProject = defineRoute({
  method: 'GET',
  path: '/projects/:id',
  summary: 'Read a project',
  access: SELLERS,
  output: project,
})

export const editProject = defineRoute({
  method: 'PATCH',
  path: '/projects/:id',
  summary: 'Edit a project',
  access: ADMINS,
  body: projectFields.partial().extend({
    version,
    /** Required to move the delivery of a project that has buyers, who are told it. */
    deliveryReason: optional(text(2000)),
  }),
  output: project,
  errors: ['stale_version'],
})

export const addAnnex = defineRoute({
  method: 'POST',
  path: '/projects/:id/annexes',
  summary: 'Add a PDF that is appended to the project’s contracts',
  access: ADMINS,
  upload: true,
  output: annex,
  creates: true,
  errors: ['file_type_not_accepted', 'file_unreadable'],
})

export const getAnnexFile = defineRoute({
  method: 'GET',
  path: '/annexes/:id/file',
  summary: 'Download an annex',
  access: SELLERS,
  output: 'file',
})

export const removeAnnex = defineRoute({
  method: 'DELETE',
  path: '/annexes/:id',
  summary: 'Remove an annex from future contracts',
  access: ADMINS,
})
