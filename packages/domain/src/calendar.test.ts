import { expect, test } from 'vitest'
import { addToDay, dayOf, lastDayOfQuarter } from './calendar.ts'
import { addCalendarDays, endOfDay } from './wall-clock.ts'

const PARIS = 'Europe/Paris'

test('a day is the organization’s, not UTC’s', () => {
  expect(dayOf(new Date('2027-03-31T22:30:00Z'), PARIS)).toBe('2027-04-01')
  expect(endOfDay('2027-03-28', PARIS).toISOString()).toBe('2027-03-28T21:59:59.999Z')
})

test('calendar days keep the time on the wall across the change to summer time', () => {
  expect(addCalendarDays(new Date('2027-03-25T09:00:00Z'), 7, PARIS).toISOString()).toBe(
    '2027-04-01T08:00:00.000Z',
  )
})

test('months, years and quarters end on a day that exists', () => {
  expect(addToDay('2027-08-31', { months: 6 })).toBe('2028-02-29')
  expect(addToDay('2028-02-29', { years: 1 })).toBe('2029-02-28')
  expect(['2028-Q1', '2028-Q3'].map(lastDayOfQuarter)).toEqual(['2028-03-31', '2028-09-30'])
})
