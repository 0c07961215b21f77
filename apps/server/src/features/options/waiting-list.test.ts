import { expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import { inboxEvents, moveSale, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { clock, runExpiryJob } from '../../../test/server.ts'

async function heldUnit() {
  const office = await newSalesOffice()
  const { admin, staff, unit, contact } = office
  return {
    ...office,
    option: await staff.post('/options', optionOn(unit, contact)),
    queue: (user, client = user.contact) =>
      user.try.post(`/units/${unit.id}/waiting-list`, { contactId: client.id }),
    holders: async () =>
      (await admin.get('/options?status=active')).items
        .filter(({ unitId }) => unitId === unit.id)
        .map(({ userId }) => userId),
  }
}

test('each sees their rank and nobody else, and moves up when someone leaves', async () => {
  const { queue, addPartner } = await heldUnit()
  const [first, second] = [await addPartner(), await addPartner()]
  const { body: entry } = await queue(first)
  expect([entry.rank, (await queue(second)).body.rank]).toEqual([1, 2])
  await first.delete(`/waiting-list/${entry.id}`)
  expect((await second.get('/waiting-list')).items).toMatchObject([{ contactId: second.contact.id, rank: 1 }])
})

const waysToComeFree = {
  release: ({ staff, option }) => staff.post(`/options/${option.id}/release`),
  async expiry() {
    clock.advance({ days: 9 })
    await runExpiryJob()
  },
  rejection: async ({ admin, submit }) =>
    moveSale(admin, await submit(), 'cancelled', { reason: 'sellerDecision' }),
  async cancellation({ admin, submit }) {
    await moveSale(admin, await moveSale(admin, await submit(), 'approved'), 'cancelled', { reason: 'other' })
  },
  async swap({ admin, submit, addUnit, project }) {
    const sale = await moveSale(admin, await submit(), 'approved')
    await admin.post(`/sales/${sale.id}/changes`, { unitId: (await addUnit(project)).id })
  },
}

test.each(Object.keys(waysToComeFree))('after a %s the first in line has a short option', async (way) => {
  const office = await heldUnit()
  const { queue, addPartner, holders } = office
  const [first, second] = [await addPartner(), await addPartner()]
  for (const partner of [first, second]) await queue(partner)
  await waysToComeFree[way](office)

  expect(await holders()).toEqual([first.id])
  const [{ expiresAt }] = (await first.get('/options')).items
  expect(new Date(expiresAt) - clock.now()).toBe(2 * 86_400_000)
  expect(await inboxEvents(first)).toContain('optionGranted')
  expect((await second.get('/waiting-list')).items).toMatchObject([{ rank: 1 }])
})

test('a lapsed option with a queue never reads as available, and nobody slips in before the sweep', async () => {
  const { admin, unit, contact, queue, addPartner, statusOf, holders } = await heldUnit()
  const waiting = await addPartner()
  await queue(waiting)
  clock.advance({ days: 9 })
  expect(await statusOf(unit)).toBe('optioned')
  expect((await admin.get('/units?status=available')).items).toEqual([])
  expect((await admin.try.post('/options', optionOn(unit, contact))).status).toBe(409)
  expect((await admin.try.post('/sales', reservation(unit, contact))).status).toBe(409)
  await runExpiryJob()
  expect(await holders()).toEqual([waiting.id])
})

test('a partner at their quota, or whose client another has registered, is passed over and keeps their place', async () => {
  const { staff, option, project, queue, addPartner, addUnit, holders } = await heldUnit()
  const [full, outrun, next] = [await addPartner({ optionQuota: 1 }), await addPartner(), await addPartner()]
  for (const partner of [full, outrun, next]) await queue(partner)
  await full.post('/options', optionOn(await addUnit(project), full.contact))
  const sameClient = await addContact(next, { email: outrun.contact.email })
  await next.post('/registrations', { contactId: sameClient.id, projectId: project.id })

  await staff.post(`/options/${option.id}/release`)
  expect(await holders()).toEqual([next.id])
  expect(await inboxEvents(outrun)).toContain('turnMissed')
  expect((await full.get('/waiting-list')).items).toMatchObject([{ rank: 1 }])
})

test('with nobody eligible the unit is available, and its queue ends', async () => {
  const { admin, staff, option, unit, queue, addPartner, statusOf } = await heldUnit()
  const partner = await addPartner()
  await queue(partner)
  await admin.patch(`/users/${partner.id}`, { projectIds: [] })
  await staff.post(`/options/${option.id}/release`)
  expect(await statusOf(unit)).toBe('available')
})

test('nobody queues behind themselves, for a free unit, or where the list is turned off', async () => {
  const { admin, staff, contact, project, queue, addPartner, addUnit } = await heldUnit()
  const partner = await addPartner()
  await queue(partner)
  expect((await queue(staff, contact)).body.code).toBe('already_in_line')
  expect((await queue(partner, await addContact(partner))).body.code).toBe('already_in_line')
  const free = await addUnit(project)
  expect(
    await refusal(staff.try.post(`/units/${free.id}/waiting-list`, { contactId: contact.id })),
  ).toMatchObject({ code: 'waiting_list_closed' })

  await admin.patch(`/projects/${project.id}`, { hasWaitingList: false })
  expect((await partner.get('/waiting-list')).items).toEqual([])
  expect((await queue(partner)).body.code).toBe('waiting_list_closed')
})

// As in the other races, only PostgreSQL runs these side by side.
test('a release among 30 attempts to take or retake the unit leaves it to the first in line', async () => {
  const { admin, staff, unit, contact, option, queue, addPartner, holders } = await heldUnit()
  const waiting = await addPartner()
  await queue(waiting)
  const attempts = Array.from({ length: 31 }, (_, index) =>
    index === 10
      ? staff.try.post(`/options/${option.id}/release`)
      : [admin, staff][index % 2].try.post('/options', optionOn(unit, contact)),
  )
  const statuses = (await Promise.all(attempts)).map(({ status }) => status)
  expect(statuses.filter((status) => status !== 409)).toEqual([200])
  expect(await holders()).toEqual([waiting.id])
})

test('whoever joins as the unit is released gets it, waits or is refused, and nobody waits for a free unit', async () => {
  const { admin, staff, option, queue, holders } = await heldUnit()
  const clients = await Promise.all(Array.from({ length: 8 }, () => addContact(admin)))
  const joining = clients.map((client) => queue(admin, client))
  await staff.post(`/options/${option.id}/release`)
  const joined = (await Promise.all(joining)).filter(({ status }) => status === 201).length
  expect([(await holders()).length, (await admin.get('/waiting-list')).total]).toEqual(
    joined > 0 ? [1, joined - 1] : [0, 0],
  )
})

test('five units freed at once give a partner no more than their quota', async () => {
  const { staff, contact, project, addUnit, addPartner } = await newSalesOffice()
  const partner = await addPartner({ optionQuota: 2 })
  const options = []
  for (let count = 0; count < 5; count++) {
    options.push(await staff.post('/options', optionOn(await addUnit(project), contact)))
    await partner.post(`/units/${options.at(-1).unitId}/waiting-list`, { contactId: partner.contact.id })
  }
  await Promise.all(options.map(({ id }) => staff.post(`/options/${id}/release`)))
  expect((await partner.get('/options?status=active')).total).toBe(2)
})
