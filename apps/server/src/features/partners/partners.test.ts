import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn, refusal } from '../../../test/sales-office.ts'
import { pagesOf, pdfSaying, png } from '../../../test/samples.ts'
import { clock } from '../../../test/server.ts'

test('an allotted unit is its partners’ alone until the end of its last day', async () => {
  const { admin, staff, unit, contact, project, addPartner } = await newSalesOffice()
  const [chosen, alsoChosen, other] = [await addPartner(), await addPartner(), await addPartner()]
  await admin.post('/units/allotment', {
    unitIds: [unit.id],
    partnerIds: [chosen.id, alsoChosen.id],
    until: '2027-01-10',
  })

  clock.set('2027-01-10T22:59Z')
  expect((await chosen.get(`/units/${unit.id}`)).allotment).toMatchObject({
    until: '2027-01-10',
    partners: [{ id: chosen.id }],
  })
  expect((await other.get('/units')).items).toEqual([])
  expect((await other.get(`/projects/${project.id}/snapshot`)).units).toEqual([])
  expect((await other.try.post('/options', optionOn(unit, other.contact))).status).toBe(404)
  expect((await refusal(staff.try.post('/options', optionOn(unit, contact)))).code).toBe('unit_allotted')
  expect((await refusal(staff.try.post('/sales', reservation(unit, contact)))).code).toBe('unit_allotted')

  clock.advance({ minutes: 2 })
  expect((await other.try.post('/options', optionOn(unit, other.contact))).status).toBe(201)
})

test('a commission keeps its rate, and is forecast, earned at the deed, then paid, or void', async () => {
  const { admin, project, unit, addUnit, addPartner } = await newSalesOffice({ legalRules: 'none' })
  const [partner, rival] = [await addPartner(), await addPartner()]
  const setRate = (percent, base) =>
    admin.post(`/projects/${project.id}/commission-rates`, { partnerIds: [partner.id], percent, base })
  const totals = () => partner.get('/commissions/totals')
  const pay = (sale, paidOn = '2027-01-06') => admin.try.post(`/sales/${sale.id}/commission`, { paidOn })

  await setRate(4.5, 'beforeVat')
  // 294,000 with VAT is 245,000 before.
  const first = await partner.post('/sales', reservation(unit, partner.contact, { discount: 6000_00 }))
  await setRate(3, 'withVat')
  const second = await partner.post('/sales', reservation(await addUnit(project), partner.contact))
  for (const sale of [first, second]) await moveSale(admin, sale, 'approved')
  expect(await totals()).toEqual({ forecast: 11_025_00 + 9000_00, earned: 0, paid: 0, void: 0 })
  expect((await pay(first)).body.code).toBe('sale_not_deeded')

  for (const step of ['signed', 'notaryDeed']) await moveSale(admin, first, step, { confirm: true })
  await moveSale(admin, second, 'cancelled', { reason: 'other' })
  expect(await totals()).toEqual({ forecast: 0, earned: 11_025_00, paid: 0, void: 9000_00 })
  expect((await pay(first, '2027-01-05')).status).toBe(422)
  await pay(first)
  expect(await totals()).toMatchObject({ earned: 0, paid: 11_025_00 })
  expect(String(await partner.get('/commissions/export?format=csv&language=en'))).toContain('11025')
  expect((await rival.get(`/commissions?partnerId=${partner.id}`)).items).toEqual([])
  expect((await rival.get(`/projects/${project.id}/partners`)).partners).toMatchObject([
    { id: rival.id, rate: null },
  ])
})

test('a partner downloads the kit’s brochure, and the plans of the units that they can sell', async () => {
  const { admin, project, unit, addUnit, addPartner } = await newSalesOffice()
  const partner = await addPartner()
  for (const { id } of [unit, await addUnit(project, { withheld: true })])
    await admin.post(`/units/${id}/plan`, file('plan.png', png()))
  const { id } = await admin.post(
    `/projects/${project.id}/kit`,
    file('Plaquette.pdf', await pdfSaying('Bienvenue')),
  )

  expect(await partner.get(`/projects/${project.id}/kit`)).toMatchObject({
    files: [{ name: 'Plaquette.pdf' }],
    plans: 1,
  })
  expect(await pagesOf(await partner.get(`/kit/${id}/file`))).toEqual(['Bienvenue'])
  expect(Object.keys(unzipSync(await partner.get(`/projects/${project.id}/plans`)))).toEqual(['Lot A1.png'])
})
