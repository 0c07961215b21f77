import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { roles } from '../accounts/roles.ts'
import { addToDay } from '../calendar.ts'
import { USUAL_DELAYS } from '../deadlines/delays.ts'
import { Refusal } from '../errors.ts'
import { planStep } from './plan-step.ts'
import { financings, milestonesOf, saleSteps, stepDueOn } from './steps.ts'
import { reachedMilestones, timelineOf } from './timeline.ts'

const START = '2027-01-06'
const TODAY = '2027-03-01'

const submitted = (financing) => ({
  financing,
  userId: 'owner',
  step: 'submitted',
  stepOn: START,
  approvedOn: null,
  events: [{ toStep: 'submitted', on: START }],
})

/** The sale after the step, or the problem. */
function take(sale, role, request, today = TODAY) {
  try {
    const { after, on } = planStep({ id: 'owner', role }, { buyers: [], deposit: 0, ...sale }, request, {
      today,
      legalRules: 'none',
    })
    return { ...sale, ...after, events: [...sale.events, { toStep: after.step, on }] }
  } catch (error) {
    if (error instanceof Refusal) return error.problem
    throw error
  }
}

function saleAt(step, financing = 'loan') {
  const path = milestonesOf(financing)
  return path
    .slice(1, path.indexOf(step) + 1)
    .reduce(
      (sale, to, days) => take(sale, 'admin', { to, on: addToDay(START, { days: days + 1 }) }),
      submitted(financing),
    )
}

const reachable = (sale, role) =>
  saleSteps.filter((to) => !take(sale, role, { to, reason: 'other', confirm: true }).code)

test.each([
  ['submitted', 'loan', ['approved', 'cancelled'], []],
  ['approved', 'loan', ['submitted', 'signed', 'cancelled'], ['signed', 'cancelled']],
  ['signed', 'cash', ['approved', 'notaryDeed', 'cancelled'], ['notaryDeed', 'cancelled']],
  [
    'signed',
    'loan',
    ['approved', 'loanOffer', 'notaryDeed', 'cancelled'],
    ['loanOffer', 'notaryDeed', 'cancelled'],
  ],
  ['loanOffer', 'loan', ['signed', 'notaryDeed', 'cancelled'], ['notaryDeed', 'cancelled']],
  ['notaryDeed', 'loan', ['loanOffer', 'delivered', 'cancelled'], ['delivered']],
  ['delivered', 'cash', ['notaryDeed'], []],
])('where a sale at %s (%s) may go', (step, financing, byAdmin, byStaff) => {
  const sale = saleAt(step, financing)
  expect(reachable(sale, 'admin')).toEqual(byAdmin)
  expect(reachable(sale, 'staff')).toEqual(byStaff)
  expect([...reachable(sale, 'partner'), ...reachable(sale, 'client')]).toEqual([])
})

test('a step that exists but is another role’s is told apart from one that does not exist', () => {
  expect(take(saleAt('submitted'), 'staff', { to: 'approved' }).code).toBe('not_allowed')
  expect(take(saleAt('submitted'), 'admin', { to: 'signed' }).code).toBe('step_not_allowed')
})

test('a deed without a loan offer asks for confirmation, and stepping back skips the offer again', () => {
  const signed = saleAt('signed')
  expect(take(signed, 'staff', { to: 'notaryDeed' }).outstanding).toEqual(['loanOfferMissing'])
  const sold = take(signed, 'staff', { to: 'notaryDeed', confirm: true })
  expect(timelineOf(sold)).toContainEqual({ step: 'loanOffer', on: null })
  expect(take(sold, 'admin', { to: 'loanOffer' }).code).toBe('step_not_allowed')
  expect(take(sold, 'admin', { to: 'signed' })).toMatchObject({ step: 'signed', stepOn: signed.stepOn })
})

test('a step’s day lies between the previous step’s and today', () => {
  const sale = saleAt('approved')
  const outOfRange = { code: 'step_date_out_of_range', earliest: '2027-01-07', latest: TODAY }
  expect(take(sale, 'staff', { to: 'signed', on: '2027-01-06' })).toEqual(outOfRange)
  expect(take(sale, 'staff', { to: 'signed', on: '2027-03-02' })).toEqual(outOfRange)
  expect(take(sale, 'staff', { to: 'signed', on: '2027-01-07' }).stepOn).toBe('2027-01-07')
  expect(take(sale, 'staff', { to: 'signed' }).stepOn).toBe(TODAY)
})

test('whatever is tried, the sale agrees with its history, and a cancelled one never moves', async () => {
  const attempt = fc.record({
    role: fc.constantFrom(...roles, 'admin', 'admin', 'admin'),
    to: fc.constantFrom(...saleSteps, ...milestonesOf('loan')),
    daysAgo: fc.nat(3),
    confirm: fc.boolean(),
  })
  const anyAttempts = fc.array(attempt, { maxLength: 60, size: 'max' })
  await fc.assert(
    fc.property(fc.constantFrom(...financings), anyAttempts, (financing, attempts) => {
      let sale = submitted(financing)
      for (const [days, { role, daysAgo, ...request }] of attempts.entries()) {
        const today = addToDay(START, { days })
        const on = addToDay(today, { days: -daysAgo })
        const next = take(sale, role, { ...request, on, reason: 'other' }, today)
        if (next.code) continue
        expect(sale.step).not.toBe('cancelled')
        sale = next
        const reached = reachedMilestones(sale)
        expect(reached.map((each) => each.on)).toEqual(reached.map((each) => each.on).toSorted())
        expect(sale.approvedOn).toBe(reached[1]?.on ?? null)
        if (sale.step === 'cancelled') continue
        expect(reached.at(-1)).toEqual({ step: sale.step, on: sale.stepOn })
      }
    }),
    { seed: 1 },
  )
})

test.each([
  ['submitted', 'loan', '2027-01-08'],
  ['approved', 'loan', '2027-01-13'],
  ['signed', 'loan', '2027-03-07'],
  ['signed', 'cash', '2027-07-06'],
  ['notaryDeed', 'cash', '2028-09-30'],
  ['delivered', 'cash', null],
  ['cancelled', 'cash', null],
])('after %s (%s) the next step is due on %s', (step, financing, dueOn) => {
  const plans = { plannedDeedOn: '2027-07-06', deliveryQuarter: '2028-Q3' }
  expect(stepDueOn({ step, financing, stepOn: START, ...plans }, USUAL_DELAYS)).toBe(dueOn)
})
