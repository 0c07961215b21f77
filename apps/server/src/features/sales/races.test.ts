// The embedded database runs one transaction at a time, so these prove the locks only on PostgreSQL.
import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import { inboxEvents, LEGAL_RULES, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock, runExpiryJob } from '../../../test/server.ts'

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))

function tally(answers) {
  const groups = Map.groupBy(answers, ({ status, body }) => (status < 400 ? 'ok' : body.code))
  return Object.fromEntries(Array.from(groups, ([outcome, group]) => [outcome, group.length]))
}

test.each(LEGAL_RULES)(
  'acceptance check 3: of two users who place an option at once, one hears "Unit just taken" (%s)',
  async (legalRules) => {
    const { admin, staff, unit, contact } = await newSalesOffice({ legalRules })
    const answers = await Promise.all(
      [admin, staff].map((user) => user.try.post('/options', optionOn(unit, contact))),
    )
    expect(tally(answers)).toEqual({ ok: 1, unit_just_taken: 1 })
  },
)

test('50 simultaneous options and reservations on one unit leave exactly one holder', async () => {
  const { admin, unit, contact, addUser } = await newSalesOffice()
  // Two groups, because whoever wins an option may rightly go on to reserve.
  const [optioning, reserving] = [
    await times(2, () => addUser('staff')),
    await times(2, () => addUser('staff')),
  ]
  const answers = await times(50, (index) =>
    index < 25
      ? reserving[index % 2].try.post('/sales', reservation(unit, contact))
      : optioning[index % 2].try.post('/options', optionOn(unit, contact)),
  )

  expect(tally(answers)).toEqual({ ok: 1, unit_just_taken: 49 })
  expect((await admin.get('/options')).total + (await admin.get('/sales')).total).toBe(1)
  expect(await inboxEvents(admin)).toHaveLength(1)
})

test('50 simultaneous reservations of one unit make one sale', async () => {
  const { admin, staff, unit, contact } = await newSalesOffice()
  const answers = await times(50, (index) =>
    [admin, staff][index % 2].try.post('/sales', reservation(unit, contact)),
  )
  expect(tally(answers)).toEqual({ ok: 1, unit_just_taken: 49 })
})

test('homes that race for the same parkings, named in either order, leave one sale', async () => {
  const { admin, staff, project, contact, addUnit, addParking } = await newSalesOffice()
  const parkings = [(await addParking()).id, (await addParking()).id]
  const homes = await times(6, () => addUnit(project))
  const answers = await times(6, (index) => {
    const annexUnitIds = index % 2 ? parkings : parkings.toReversed()
    return staff.try.post('/sales', reservation(homes[index], contact, { annexUnitIds }))
  })

  expect(tally(answers)).toEqual({ ok: 1, unit_just_taken: 5 })
  expect((await admin.get('/units?status=optioned')).total).toBe(3)
})

test('a partner’s simultaneous options stop at the quota', async () => {
  const { project, addUnit, addPartner } = await newSalesOffice()
  const partner = await addPartner({ optionQuota: 2 })
  const units = await times(10, () => addUnit(project))
  const answers = await times(10, (index) =>
    partner.try.post('/options', optionOn(units[index], partner.contact)),
  )
  expect(tally(answers)).toEqual({ ok: 2, quota_reached: 8 })
})

test('a lapsed option that many race for, with the sweep, expires once and has one successor', async () => {
  const { admin, staff, unit, contact, statusOf } = await newSalesOffice()
  await staff.post('/options', optionOn(unit, contact))
  clock.advance({ days: 7 })
  await admin.get('/me')
  const racing = times(10, () => admin.try.post('/options', optionOn(unit, contact)))
  await runExpiryJob()

  expect(tally(await racing)).toEqual({ ok: 1, unit_just_taken: 9 })
  expect(await statusOf(unit)).toBe('optioned')
  expect(await inboxEvents(staff)).toEqual(['optionPlaced', 'optionExpired', 'optionPlaced'])
})

test('simultaneous approvals record one step', async () => {
  const { admin, submit } = await newSalesOffice()
  const { id } = await submit()
  const answers = await times(8, () => admin.try.post(`/sales/${id}/steps`, { to: 'approved' }))
  expect(tally(answers)).toEqual({ ok: 1, step_not_allowed: 7 })
  expect((await admin.get(`/sales/${id}`)).events).toHaveLength(2)
})

test('a contact deleted while an option is placed for them loses one of the two, cleanly', async () => {
  const { staff, project, addUnit } = await newSalesOffice()
  await times(8, async () => {
    const [unit, contact] = [await addUnit(project), await addContact(staff)]
    const answers = await Promise.all([
      staff.try.post('/options', optionOn(unit, contact)),
      staff.try.delete(`/contacts/${contact.id}`),
    ])
    expect(answers.map(({ status }) => status).join()).toMatch(/^(201,409|404,204)$/)
  })
})

test.each([
  ['/options', optionOn],
  ['/sales', reservation],
])('retries of POST %s, overlapping or late, all get the record first made', async (path, bodyOf) => {
  const { staff, unit, contact } = await newSalesOffice()
  const send = (key) => staff.try.post(path, bodyOf(unit, contact), { 'idempotency-key': key })
  const answers = [...(await times(5, () => send('first'))), await send('first')]

  expect(tally(answers)).toEqual({ ok: 6 })
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1)
  expect(await inboxEvents(staff)).toHaveLength(1)
  expect((await refusal(send('second'))).code).toBe('unit_just_taken')
})
