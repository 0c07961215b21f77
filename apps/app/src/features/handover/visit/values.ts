import { parseOptions, toFieldError } from '@crm/domain/fields'
import type { Sale } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import type { z } from 'zod'
import { fieldErrorText } from '../../../data/field-error-text'
import { changeVisit, type Visit } from '../../../data/visits/kept'
import { buyersLabel } from '../../sales/labels'

export function blankVisit(sale: Sale, balance: number): Visit {
  const { id: saleId, lot, projectName, netPrice } = sale
  const keys = [t`Front door`, t`Building badge`, t`Letterbox`, t`Parking remote`]
  const meters = [t`Electricity`, t`Cold water`, t`Hot water`, t`Heating`]
  return {
    saleId,
    lot,
    projectName,
    netPrice,
    balance,
    buyers: buyersLabel(sale),
    step: 0,
    settlement: null,
    keys: keys.map((name) => ({ name, count: 0 })),
    meters: meters.map((name) => ({ name, reading: '' })),
    snags: [],
    signedBy: sale.buyers[0]?.name ?? '',
    signature: [],
    uploads: {},
  }
}

/** A signature stands for what was read, so it goes with any change to that. */
export function amend({ saleId }: Visit, change: (before: Visit) => Partial<Visit>): void {
  changeVisit(saleId, (before) => ({ ...change(before), signature: [] }))
}

/** Checks with the route's own schema, since the server will only speak once the buyer has left. */
export function faultOf(schema: z.ZodType, value: unknown): string | undefined {
  const issue = schema.safeParse(value, parseOptions).error?.issues[0]
  return issue && fieldErrorText(toFieldError(issue))
}
