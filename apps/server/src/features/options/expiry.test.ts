import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { inboxEvents, LEGAL_RULES, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock, runExpiryJob, testServer } from '../../../test/server.ts'
import { optionEndJob } from './expire-options.ts'

test.each(LEGAL_RULES)(
  'acceptance check 6: the expiry job ends a lapsed option and frees the unit, once (%s)',
  async (legalRules) => {
    const { admin, staff, unit, contact } = await newSalesOffice({ legalRules })
    const option = await staff.post('/options', optionOn(unit, contact))
    clock.advance({ days: 8 })
    await Promise.all([runExpiryJob(), runExpiryJob()])

    expect((await staff.get(`/options/${option.id}`)).status).toBe('expired')
    expect(await admin.get(`/units/${unit.id}`)).toMatchObject({
      status: 'available',
      history: [{ kind: 'optionExpired', byName: null }, { kind: 'optionPlaced' }],
    })
    expect(await inboxEvents(staff)).toEqual(['optionPlaced', 'optionExpired'])
  },
)

test('an option is over from its very end, before any job has run', async () => {
  const { admin, staff, unit, contact, statusOf } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  clock.set(new Date(Date.parse(option.expiresAt) - 1))
  expect((await refusal(admin.try.post('/options', optionOn(unit, contact)))).code).toBe('unit_just_taken')

  clock.set(option.expiresAt)
  expect((await staff.get(`/options/${option.id}`)).status).toBe('expired')
  expect((await refusal(admin.try.post(`/options/${option.id}/extend`, { days: 3 }))).code).toBe(
    'option_ended',
  )
  await admin.post('/options', optionOn(unit, contact))
  await runExpiryJob()

  expect(await statusOf(unit)).toBe('optioned')
  expect(await inboxEvents(staff)).toEqual(['optionPlaced', 'optionExpired', 'optionPlaced'])
})

test('a job is set for an option’s end, and the first one leaves an extended option alone', async () => {
  const { admin, staff, unit, contact, statusOf } = await newSalesOffice()
  const { runtime, db } = await testServer()
  const { id: optionId } = await staff.post('/options', optionOn(unit, contact))
  expect((await refusal(staff.try.post(`/options/${optionId}/extend`, { days: 3 }))).status).toBe(403)
  const extended = await admin.post(`/options/${optionId}/extend`, { days: 3 })
  expect(extended.expiresAt).toBe('2027-01-16T09:00:00.000Z')

  const jobs = await sql`select round(extract(epoch from start_after - created_on) / 86400)::int as days
    from pgboss.job where name = ${optionEndJob.name} and data ->> 'optionId' = ${optionId} order by 1`.execute(
    db,
  )
  expect(jobs.rows).toEqual([{ days: 7 }, { days: 10 }])

  clock.advance({ days: 7 })
  await optionEndJob.run(runtime.newWork(), { optionId })
  expect(await statusOf(unit)).toBe('optioned')
  clock.advance({ days: 3 })
  await optionEndJob.run(runtime.newWork(), { optionId })
  expect(await inboxEvents(staff)).toEqual(['optionPlaced', 'optionExtended', 'optionExpired'])
})

test('a pending reservation outlives the option that it came from', async () => {
  const { staff, unit, contact, submit } = await newSalesOffice()
  const option = await staff.post('/options', optionOn(unit, contact))
  await submit()
  clock.advance({ days: 10 })
  await runExpiryJob()

  expect((await staff.get(`/options/${option.id}`)).status).toBe('converted')
  expect(await staff.get(`/units/${unit.id}`)).toMatchObject({ status: 'optioned', reservationPending: true })
})
