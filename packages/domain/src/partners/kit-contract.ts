import { z } from 'zod'
import { ADMINS, SELLERS } from '../accounts/roles.ts'
import { id } from '../fields.ts'
import { defineRoute } from '../route.ts'

const kitFile = z.object({ id, name: z.string(), bytes: z.int() })

export const getKit = defineRoute({
  method: 'GET',
  path: '/projects/:id/kit',
  summary: 'List a project’s sales kit: its brochures, and how many plans it has',
  access: SELLERS,
  output: z.object({ files: z.array(kitFile), plans: z.int() }),
})

export const addKitFile = defineRoute({
  method: 'POST',
  path: '/projects/:id/kit',
  summary: 'Add a PDF or a picture to the kit',
  access: ADMINS,
  upload: true,
  output: kitFile,
  creates: true,
  errors: ['file_type_not_accepted'],
})

export const getKitFile = defineRoute({
  method: 'GET',
  path: '/kit/:id/file',
  summary: 'Download a file of a kit',
  access: SELLERS,
  output: 'file',
})

export const removeKitFile = defineRoute({
  method: 'DELETE',
  path: '/kit/:id',
  summary: 'Take a file out of its kit',
  access: ADMINS,
})

export const getPlans = defineRoute({
  method: 'GET',
  path: '/projects/:id/plans',
  summary: 'Download the plans of the available units as a zip',
  access: SELLERS,
  output: 'file',
})
