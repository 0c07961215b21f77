import { z } from 'zod'
import { TEAM } from '../accounts/roles.ts'
import { id } from '../fields.ts'
import { defineRoute } from '../route.ts'
import { contact, contactSummary } from './contract.ts'

export const PAIRS_AT_ONCE = 50

const twin = contactSummary.extend({ isBuyer: z.boolean() })

const pair = z.object({
  /** The one to keep comes first: a buyer, or else the older. */
  contacts: z.tuple([twin, twin]),
  same: z.enum(['email', 'phone', 'name']),
})
export type DuplicatePair = z.output<typeof pair>

export const listDuplicatePairs = defineRoute({
  method: 'GET',
  path: '/contacts/duplicate-pairs',
  summary: `List up to ${PAIRS_AT_ONCE} pairs of likely duplicates: two of the team’s contacts, or two of one partner’s`,
  access: TEAM,
  output: z.object({ pairs: z.array(pair), more: z.boolean() }),
})

export const mergeContacts = defineRoute({
  method: 'POST',
  path: '/contacts/:id/merge',
  summary:
    'Merge another contact into this one, which takes all its history and fills its own blanks from it',
  access: TEAM,
  body: z.object({ contactId: id }),
  output: contact,
  errors: ['contacts_not_mergeable'],
})

export const keepContactsApart = defineRoute({
  method: 'POST',
  path: '/contacts/:id/keep-apart',
  summary: 'Say that another contact is a different person, so that the pair is no longer listed',
  access: TEAM,
  body: z.object({ contactId: id }),
})
