import { type Day, laterDay } from '../calendar.ts'
import { endOfPeriod } from './periods.ts'

export const warrantyKinds = ['visibleDefects', 'completion', 'equipment', 'structure'] as const
export type WarrantyKind = (typeof warrantyKinds)[number]

/** Civil code, 1642-1, 1792 and following. The last three run from the developer's acceptance of the works. */
export function warrantiesOf(
  deliveredOn: Day,
  worksAcceptedOn: Day | null,
): { kind: WarrantyKind; endsOn: Day | null }[] {
  const after = (years: number) => worksAcceptedOn && endOfPeriod(worksAcceptedOn, { years })
  return [
    {
      kind: 'visibleDefects',
      endsOn: worksAcceptedOn && laterDay(worksAcceptedOn, endOfPeriod(deliveredOn, { months: 1 })),
    },
    { kind: 'completion', endsOn: after(1) },
    { kind: 'equipment', endsOn: after(2) },
    { kind: 'structure', endsOn: after(10) },
  ]
}
