import { z } from 'zod'
import { requiredText } from '../fields.ts'

export const organizationName = requiredText(120)

/** `france` adds French off-plan law to the product's own rules. */
export const legalRules = z.enum(['france', 'none'])
export type LegalRules = z.output<typeof legalRules>
