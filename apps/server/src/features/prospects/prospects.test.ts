import { expect, test } from 'vitest'
import { addContact } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn } from '../../../test/sales-office.ts'
import { clock } from '../../../test/server.ts'

test('the stage follows from the facts, and the timeline tells them', async () => {
  const { admin, staff, unit, contact, submit } = await newSalesOffice()
  const path = `/contacts/${contact.id}`
  async function expectStage(stage) {
    clock.advance({ minutes: 1 })
    expect((await staff.get(`${path}/prospect`)).stage).toBe(stage)
    expect((await staff.get(`/contacts?stage=${stage}`)).total).toBe(1)
    expect((await staff.get(`/contacts?stage=${stage === 'new' ? 'lost' : 'new'}`)).total).toBe(0)
  }

  await expectStage('new')
  await staff.post(`${path}/notes`, { kind: 'call', text: 'Wants a balcony' })
  await expectStage('inTouch')
  await staff.post('/options', optionOn(unit, contact))
  await expectStage('option')
  const sale = await submit()
  await expectStage('buyer')
  await moveSale(admin, sale, 'cancelled', { reason: 'other' })
  await expectStage('inTouch')
  await staff.patch(`${path}/prospect`, { lostReason: 'Bought elsewhere' })
  await expectStage('lost')

  expect((await staff.get(`${path}/timeline`)).entries.map(({ kind }) => kind)).toEqual([
    'saleStep',
    'saleStep',
    'option',
    'call',
  ])
})

test('a call-back is its owner’s deadline until they call', async () => {
  const { staff, contact, addPartner } = await newSalesOffice()
  await staff.patch(`/contacts/${contact.id}/prospect`, { callBackOn: '2027-01-08' })
  expect((await staff.get('/deadlines?owner=mine')).items).toMatchObject([
    {
      kind: 'callBack',
      dueOn: '2027-01-08',
      targetType: 'contact',
      targetId: contact.id,
      contactName: 'Hélène Lefèvre',
    },
  ])
  expect((await (await addPartner()).get('/deadlines')).items).toEqual([])
  clock.advance({ days: 2 })
  await staff.post(`/contacts/${contact.id}/notes`, { kind: 'call', text: 'Thinking' })
  expect((await staff.get('/deadlines?owner=mine')).items).toEqual([])
})

test('a call made from To do settles that line, whoever’s it is, unless it has been given another day', async () => {
  const { admin, staff, contact } = await newSalesOffice()
  const lines = async () => (await admin.get('/deadlines')).items
  const plan = (callBackOn) => staff.patch(`/contacts/${contact.id}/prospect`, { callBackOn })
  const call = ({ id, dueOn }) =>
    admin.post(`/contacts/${contact.id}/notes`, { kind: 'call', text: 'Thinking', settles: { id, dueOn } })
  await plan('2027-01-08')
  const [first] = await lines()
  await plan('2027-01-15')
  await call(first)
  expect(await lines()).toMatchObject([{ dueOn: '2027-01-15' }])
  await call((await lines())[0])
  expect(await lines()).toEqual([])
})

test('a leaver’s call-back is not put off by their colleague’s later one', async () => {
  const { admin, staff, contact } = await newSalesOffice()
  const path = `/contacts/${contact.id}/prospect`
  await staff.patch(path, { callBackOn: '2027-01-08' })
  await admin.patch(path, { callBackOn: '2027-03-01' })
  await admin.post(`/users/${staff.id}/hand-over`, { userId: admin.id, deactivate: true })
  expect((await admin.get(path)).callBackOn).toBe('2027-01-08')
})

test('units and contacts fit by the same rule, in which a home costs its parking too', async () => {
  const { admin, staff, project, unit, addUnit, addParking, addProject } = await newSalesOffice()
  const seeker = await addContact(staff, { budget: 310_000_00 })
  await addContact(admin, { budget: 900_000_00 })
  await staff.patch(`/contacts/${seeker.id}/prospect`, { types: ['T3'], projectIds: [project.id] })
  const misfits = [
    await addUnit(project),
    await addUnit(project, { type: 'T2' }),
    await addUnit(await addProject({ name: 'Côté Canal' })),
  ]
  await addParking({ homeId: misfits[0].id })

  expect((await staff.get(`/contacts/${seeker.id}/units`)).items).toMatchObject([{ id: unit.id }])
  expect((await staff.get(`/units/${unit.id}/contacts`)).items).toMatchObject([{ id: seeker.id }])
  for (const { id } of misfits) expect((await staff.get(`/units/${id}/contacts`)).items).toEqual([])
})
