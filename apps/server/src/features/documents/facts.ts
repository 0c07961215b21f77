import type { Day } from '@crm/domain/calendar'
import type { mergeFields } from '@crm/domain/documents/merge-fields'
import type { Language } from '@crm/domain/fields'
import type { Actor } from '../../access/actor.ts'
import type { Row } from '../../platform/database/tables.ts'

type Unit = Row<'units'>

/** All that a sale's documents print. The sale hands it over, so this feature knows nothing of sales. */
export interface SaleFacts {
  today: Day
  org: Pick<Actor['org'], 'name' | 'language' | 'legalRules' | 'delays'>
  project: Row<'projects'>
  annexes: Row<'files'>[]
  /** The main lot comes first, and prices are the sale's. */
  lines: Pick<
    Unit,
    'lot' | 'type' | 'building' | 'floor' | 'surfaceM2' | 'outdoorM2' | 'orientation' | 'price' | 'vatRate'
  >[]
  /** `entered` is what one of them gave in the portal, which their row then shows. */
  buyers: (Row<'contacts'> & { entered: object | null })[]
  terms: Pick<Row<'sales'>, 'price' | 'discount' | 'financing' | 'loanAmount' | 'deposit' | 'plannedDeedOn'>
  ownerName: string
}

/** The same, less what makes them stored records. */
export interface PrintedFacts extends Omit<SaleFacts, 'project' | 'annexes' | 'buyers'> {
  project: Pick<Row<'projects'>, (typeof mergeFields.project)[number]>
  annexes: { name: string }[]
  buyers: Pick<Row<'contacts'>, Exclude<(typeof mergeFields.buyer)[number], 'name'>>[]
}

export function languageOfBuyers({ buyers, org }: Pick<SaleFacts, 'buyers' | 'org'>): Language {
  return buyers[0]?.language ?? org.language
}
